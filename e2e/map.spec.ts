import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openFuelMap(app: AppDriver) {
  await app.openTab('Carte');
  await app.page.getByRole('radio', { name: 'Carburant' }).click();
}

test('acceptance check 8: with location denied, a typed city shows fuel prices', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.setPosition('denied');
  await app.launch();
  await openFuelMap(app);
  await expect(app.getText('La localisation est désactivée')).toBeVisible();

  await app.pressButton('Saisir une adresse');
  await page.getByRole('searchbox').fill('bordeaux');
  await app
    .getButton(/^Bordeaux/)
    .first()
    .click();

  await expect(
    page
      .getByTestId('place-row')
      .filter({ hasText: /Bordeaux.*\d,\d{3}\s€/ })
      .first()
  ).toBeVisible();
  await expect(
    page
      .getByTestId('marker')
      .filter({ hasText: /\d,\d\d\s€/ })
      .first()
  ).toBeVisible();
});

test('acceptance check 11: Navigate opens Waze with the destination', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Menu');
  await app.pressButton('Application de navigation');
  await page.getByRole('radio', { name: 'Waze' }).click();
  await app.pressButton('Retour');

  const response = await page.request.get(
    '/api/places?kind=fuel&lat=45.764&lng=4.8357&limit=1'
  );
  const [{ lat, lng }] = (await response.json()).items;
  await openFuelMap(app);
  await page.getByTestId('place-row').first().click();
  await app.pressButton('Y aller');

  await expect(page.getByRole('dialog')).toContainText(
    `https://waze.com/ul?ll=${lat.toFixed(6)},${lng.toFixed(6)}&navigate=yes`
  );
});

test('dragging the map offers to search the new area', async ({
  app,
  page,
}) => {
  await app.launch();
  await openFuelMap(app);
  await expect(
    page.getByTestId('marker').filter({ hasText: '€' }).first()
  ).toBeVisible();

  await page.mouse.move(20, 100);
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 4 });
  await page.mouse.up();
  const request = page.waitForRequest(/\/api\/places\?/);
  await app.pressButton('Chercher dans cette zone');

  const { searchParams } = new URL((await request).url());
  expect(Number(searchParams.get('lat'))).toBeGreaterThan(45.765);
});
