import { randomInt } from 'node:crypto';
import { addDays, toParisDate } from '@voiela/shared';
import { SIMULATED_REFUSAL_MESSAGE } from '../dev/simulators/partner/partnerModes';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const CAR_PARK_NAME = 'Lyon Hôtel de Ville';

/** Picks a random day, so that repeated runs do not fill the car park. */
async function openForm(app: AppDriver) {
  await app.openTab('Trajets');
  await app.pressButton('Réserver une place');
  await app.page
    .getByTestId('place-row')
    .filter({ hasText: CAR_PARK_NAME })
    .click();
  await app.pressButton(/^Réserver$/);
  await app.pressButton('Arrivée');
  const date = addDays(toParisDate(new Date()), randomInt(2, 300));
  await app.page.getByRole('dialog').locator('input').fill(`${date}T10:00`);
  await app.pressDialogButton('Valider');
  await expect(app.getButton('Départ')).toContainText('13:00');
  await expect(app.getText(/d’économie \(−\d+\s%\)/)).toBeVisible();
}

async function fillVisitorForm(app: AppDriver) {
  const plate = `T${randomInt(1e8, 1e9)}`;
  const email = `${plate.toLowerCase()}@example.org`;
  await app.launch();
  await openForm(app);
  await app.fillField('Immatriculation', plate);
  await app.fillField('Adresse e-mail', email);
  return { plate, email };
}

async function confirmAndReadCode(app: AppDriver) {
  await app.pressButton('Confirmer');
  return app.page.getByTestId('access-code').textContent();
}

test('acceptance check 9: a reservation cancelled before its start is cancelled and leaves the upcoming list', async ({
  app,
}) => {
  const { email } = await app.createSubscriber();
  await app.launchSignedIn(email);
  await openForm(app);
  await confirmAndReadCode(app);
  await app.pressButton('Retour');
  await app.pressButton('Retour');
  await app.openTab('Trajets');
  await expect(app.getButton(CAR_PARK_NAME)).toContainText('Confirmée');

  await app.pressButton(CAR_PARK_NAME);
  await app.pressButton('Annuler la réservation');
  await app.pressDialogButton('Annuler la réservation');
  await expect(app.getText(/^Annulée$/)).toBeVisible();
  await app.pressButton('Retour');
  await expect(app.getText('Aucune réservation à venir')).toBeVisible();
  await expect(app.getButton(CAR_PARK_NAME)).toContainText('Annulée');
});

test("a visitor's booking is mailed, and readable offline after a restart", async ({
  app,
}) => {
  const { email } = await fillVisitorForm(app);
  const accessCode = await confirmAndReadCode(app);
  expect((await app.waitForMail(email)).text).toContain(accessCode);

  await app.setOffline(true);
  await app.launch();
  await app.openTab('Trajets');
  await app.pressButton(CAR_PARK_NAME);
  await expect(app.getText(accessCode)).toBeVisible();
  await expect(app.getText(/place de l’Hôtel de Ville/)).toBeVisible();
});

test("the partner's refusal is shown verbatim", async ({ app }) => {
  const { plate } = await fillVisitorForm(app);
  await app.postControl('/partner-mode', { plate, mode: 'refusing' });
  await app.pressButton('Confirmer');
  await expect(app.getText(SIMULATED_REFUSAL_MESSAGE)).toBeVisible();
});

test('swiping an upcoming reservation asks, then cancels it', async ({
  app,
  page,
}) => {
  await fillVisitorForm(app);
  await confirmAndReadCode(app);
  await app.launch();
  await app.openTab('Trajets');

  const { x, y, width } = await app.getButton(CAR_PARK_NAME).boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 10 });
  await page.mouse.up();
  await app.pressDialogButton('Annuler la réservation');
  await expect(app.getButton(CAR_PARK_NAME)).toContainText('Annulée');
});
