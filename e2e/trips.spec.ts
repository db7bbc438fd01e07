import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function chooseTown(app: AppDriver, endpoint: RegExp, town: string) {
  await app.pressButton(endpoint);
  await app.page.getByLabel(/^Adresse d/).fill(town);
  await app
    .getButton(new RegExp(`^${town}`))
    .first()
    .click();
}

/** The demo's motorway joins these two towns in exactly 200 km. */
async function planParisToDeauville(app: AppDriver) {
  await app.pressButton('Préparer un trajet');
  await chooseTown(app, /^Départ/, 'Paris');
  await chooseTown(app, /^Arrivée/, 'Deauville');
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openTab('Trajets');
});

test('acceptance check 7: a diesel vehicle at 6 L/100 km costs 21.60 € over 200 km at 1.80 €', async ({
  app,
  page,
}) => {
  await app.pressButton('Mes véhicules');
  await app.pressButton('Ajouter un véhicule');
  await app.fillField('Nom', 'Break');
  await page.getByRole('radio', { name: 'Diesel' }).click();
  await app.fillField(/^Consommation/, '6');
  await app.pressButton('Enregistrer');
  await expect(app.getText('Par défaut')).toBeVisible();
  await app.pressButton('Retour');

  await planParisToDeauville(app);
  await expect(
    page.getByRole('radio', { name: 'Le plus rapide' })
  ).toContainText('200 km');
  await app.pressButton(/^Carburant/);
  await app.fillField(/^Prix en/, '1,80');
  await app.pressButton('Appliquer');
  await expect(app.getButton(/^Carburant/)).toContainText('21,60 €');
});

test('a plan without a vehicle compares both routes for a car', async ({
  app,
  page,
}) => {
  await planParisToDeauville(app);
  await expect(app.getText('Estimation pour une voiture')).toBeVisible();
  await expect(app.getText(/de moins pour .+ de plus/)).toBeVisible();
  await page.getByRole('radio', { name: /^Sans péage/ }).click();
  await expect(app.getText('Aucun péage')).toBeVisible();
});

test('a swipe deletes a saved trip, and Undo restores it', async ({
  app,
  page,
}) => {
  await planParisToDeauville(app);
  await app.pressButton('Enregistrer');
  await app.pressButton(/^Retour$/);

  const row = app.getButton('Paris → Deauville');
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(app.getText('Enregistrez un trajet')).toBeVisible();

  await app.pressButton('Annuler');
  await expect(row).toBeVisible();
});
