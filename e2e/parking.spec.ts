import { DEMO_TAG_CAR_PARK } from '../dev/demo/places/tagCarPark';
import { getPositionAt } from '../test/fixtures/carPark';
import { expect, test } from './support/fixtures';

const SUMMARY_TEXT = 'Ajouté à votre facture mensuelle';

/** Returns the signed-in subscriber. */
async function openEntryScreen(app, distanceM) {
  const subscriber = await app.createSubscriber();
  await app.launchSignedIn(subscriber.email);
  await app.openTab('Carte');
  await app.page.getByRole('radio', { name: 'Parkings badge' }).click();
  await app.page
    .getByTestId('place-row')
    .filter({ hasText: DEMO_TAG_CAR_PARK.name })
    .click();
  await app.setPosition(getPositionAt(distanceM, DEMO_TAG_CAR_PARK));
  await app.pressButton('Démarrer un stationnement');
  return subscriber;
}

async function enterCarPark(app) {
  await app.pressButton('Entrer');
  await expect(app.getButton('Sortir')).toBeVisible();
}

async function expectRunningTimer(page) {
  const timer = page.getByRole('timer');
  await expect(timer).toHaveText(/^00:\d\d:\d\d$/);
  await expect(timer).not.toHaveText(await timer.textContent());
}

test('acceptance check 5: Enter starts a timer, and Exit shows an amount that Consumption lists', async ({
  app,
  page,
}) => {
  await openEntryScreen(app, 100);
  await expect(app.getText('24,00 €')).toBeVisible();
  await expect(app.getText('1,90 m')).toBeVisible();
  await expect(app.getButton('Interphone')).toBeVisible();
  await enterCarPark(app);
  await expectRunningTimer(page);

  await app.pressButton('Sortir');
  await expect(app.getText(SUMMARY_TEXT)).toBeVisible();
  await expect(app.getText('2,40 €')).toBeVisible();

  await app.pressButton('Terminé');
  await app.pressButton('Voir ma consommation');
  await expect(app.getButton(DEMO_TAG_CAR_PARK.name)).toContainText('2,40 €');
});

test('acceptance check 6: Enter is disabled 2 km away, with the distance', async ({
  app,
}) => {
  await openEntryScreen(app, 2000);
  await expect(app.getText('Vous êtes à 2 km du parking')).toBeVisible();
  await expect(app.getButton('Entrer')).toBeDisabled();

  await app.setPosition(getPositionAt(50, DEMO_TAG_CAR_PARK));
  await expect(app.getButton('Entrer')).toBeEnabled();
});

test('an offline exit survives a restart and is sent by itself', async ({
  app,
  page,
}) => {
  await openEntryScreen(app, 100);
  await enterCarPark(app);
  await app.setOffline(true);
  await app.pressButton('Sortir');
  await expect(app.getText('Sortie en attente de réseau')).toBeVisible();

  await app.launch();
  await app.pressButton('Sortie en attente');
  await expect(app.getText('Sortie en attente de réseau')).toBeVisible();
  await expectRunningTimer(page);

  await app.setOffline(false);
  await expect(app.getText(SUMMARY_TEXT)).toBeVisible();
});

test('a silent barrier fails the entry and offers the intercom', async ({
  app,
  page,
}) => {
  const { id } = await openEntryScreen(app, 100);
  await app.postControl(`/users/${id}/barrier-mode`, { mode: 'silent' });
  await app.pressButton('Entrer');
  await expect(app.getButton('Ouverture de la barrière')).toBeDisabled();
  await expect(
    app.getText('La barrière n’a pas répondu, utilisez l’interphone')
  ).toBeVisible({ timeout: 60_000 });

  await app.pressButton('Appeler l’interphone');
  await expect(page.getByRole('dialog')).toContainText(
    `tel:${DEMO_TAG_CAR_PARK.intercomPhone}`
  );
});
