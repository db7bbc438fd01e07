// Journeys that cross several areas. parking.spec.ts leaves a car park offline.

import { randomInt } from 'node:crypto';
import { expect, test } from './support/fixtures';

test("a month's business tolls on two tags make one report", async ({
  app,
  page,
}) => {
  const { email, customerRef, tagNumber } = await app.createSubscriber();
  const secondTagNumber = `8${tagNumber.slice(1)}`;
  const time = new Date().toISOString();
  await app.postControl('/import/subscribers', {
    content: `customer_ref,email,first_name,last_name,phone,address_line1,postcode,city,country,plan_code,start_date,payment_last4,tag_number,plate,vehicle_class
${customerRef},${email},Camille,Berthier,0639984127,27 rue des Tisserands,69004,Lyon,FR,escapade,2025-01-01,4821,${secondTagNumber},WW-107-MT,5`,
  });
  await app.postControl('/import/passages', {
    content: `passage_id,tag_number,occurred_at,entry_station,exit_station,vehicle_class,amount_eur
A/${tagNumber},${tagNumber},${time},Vienne,Chanas,1,2.70
B/${tagNumber},${tagNumber},${time},Beynost,Balan,1,1.10
C/${tagNumber},${secondTagNumber},${time},Voiron,Rives,5,0.90`,
  });
  await app.launch();
  await app.pressButton('Se connecter');
  await app.submitSignInForm(email);
  await app.pressButton('Voir ma consommation');

  for (const station of ['Chanas', 'Rives']) {
    await app.pressButton(station);
    await page.getByRole('switch').click();
    await app.pressButton('Retour');
    await expect(app.getButton(station)).toContainText('· Pro');
  }
  await app.pressButton('Relevé de trajets');
  await page.getByRole('radio', { name: 'Professionnelles' }).click();
  await app.pressButton('Télécharger le relevé');

  const report = page.getByRole('img', { name: /Chanas/ });
  await expect(report).toHaveAccessibleName(/Rives.*3,60/);
  await expect(report).not.toHaveAccessibleName(/Balan/);
});

test('a visitor prices a drive with a caravan, then books parking at its end', async ({
  app,
  page,
}) => {
  const plate = `T${randomInt(1e8, 1e9)}`;
  const fastestRoute = page.getByRole('radio', { name: 'Le plus rapide' });
  const readTollEuros = async () =>
    Number(
      /Péage\D+(\d+,\d\d)/
        .exec(await fastestRoute.textContent())[1]
        .replace(',', '.')
    );
  await app.launch();
  await app.pressButton('Préparer un trajet');
  await app.pressButton('Choisir une destination');
  await page.getByRole('searchbox').fill('marseille');
  await app
    .getButton(/^Marseille/)
    .first()
    .click();
  const carTollEuros = await readTollEuros();

  await app.pressButton('Ajouter un véhicule');
  await app.fillField('Nom', 'Attelage');
  await app.fillField(/^Consommation/, '10,5');
  await page.getByRole('radio', { name: 'Caravane' }).click();
  await app.fillField(/^Immatriculation/, plate);
  await app.pressButton('Enregistrer');
  await expect(app.getText('Classe 2')).toBeVisible();
  expect(await readTollEuros()).toBeGreaterThan(carTollEuros);

  await page.getByTestId('map-sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 130, { steps: 6 });
  await page.mouse.up();
  await app.getButton('Sur réservation').first().click();
  await app.pressButton(/^Réserver$/);
  await expect(page.getByRole('radio', { name: 'Attelage' })).toBeChecked();
  await app.fillField('Adresse e-mail', `${plate}@example.org`);
  await app.pressButton('Confirmer');
  await expect(page.getByTestId('access-code')).toBeVisible();
});

test('a fast charger is found on a small phone with location denied', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch();
  await app.setPosition('denied');
  await app.openTab('Carte');
  await page.getByRole('radio', { name: 'Recharge' }).click();
  await expect(app.getButton('Saisir une adresse')).toBeInViewport({
    ratio: 1,
  });
  await app.pressButton('Saisir une adresse');
  await page.getByRole('searchbox').fill('paris');
  await app
    .getButton(/^Paris/)
    .first()
    .click();

  const results = page.getByTestId('place-row');
  await expect(results.first()).toBeVisible();
  await page.getByRole('checkbox', { name: '150 kW' }).click();
  await expect(results.filter({ hasNotText: /\d{3}\skW/ })).toHaveCount(0);
  await results.first().click();
  await expect(app.getText('Combo CCS')).toBeVisible();
  await app.pressButton('Y aller');
  await expect(page.getByRole('dialog')).toContainText(/48\.\d+(,|%2C)2\.\d+/);
});
