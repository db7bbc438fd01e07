import { readFile } from 'node:fs/promises';
import { DEMO_LOGINS } from '../dev/demo/logins';
import { expect, test } from './support/fixtures';

const { email } = DEMO_LOGINS.regular;
const LAST_UPDATED_TEXT = /Hors ligne · dernière mise à jour/;

/** The preview labels each drawn PDF page with its text. */
const getPdfPage = (app, text: RegExp) =>
  app.page.getByRole('img', { name: text }).first();

async function openNewestInvoice(app) {
  await app.pressButton(/^Factures/);
  await app
    .getButton(/FA-\d+/)
    .first()
    .click();
}

async function openLastMonth(app) {
  await app.pressButton('Voir ma consommation');
  await app.pressButton('Mois précédent');
  await expect(app.getText(/^Facture FA-/).first()).toBeVisible();
}

test('acceptance check 1: a visitor who taps Invoices signs in, then sees the list', async ({
  app,
}) => {
  await app.launch();
  await app.pressButton('Factures');
  await expect(app.getText('Connexion')).toBeVisible();
  await app.submitSignInForm(email);
  await expect(app.getButton(/FA-\d+.*À régler/)).toBeVisible();
});

test('acceptance check 2: a subscriber with no invoices sees the empty message', async ({
  app,
  page,
}) => {
  await app.launchSignedIn(DEMO_LOGINS.withoutInvoices.email);
  await app.pressButton('Factures');
  await expect(app.getText('Aucune facture pour le moment')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('acceptance check 3: an invoice renders, and Share offers print', async ({
  app,
  page,
}) => {
  await app.launchSignedIn(email);
  await openNewestInvoice(app);
  await expect(getPdfPage(app, /Facture.*Camille Berthier/)).toBeVisible();
  await app.pressButton('Partager');
  await app.pressButton('Imprimer');
  await expect(page.getByRole('dialog')).toContainText(
    /would print.*FA-\d+\.pdf/
  );
});

test('acceptance check 10: loaded consumption shows offline with its last update', async ({
  app,
}) => {
  await app.launchSignedIn(email);
  await openLastMonth(app);
  await app.setOffline(true);
  await expect(app.getText(LAST_UPDATED_TEXT)).toBeVisible();

  await app.launch();
  await openLastMonth(app);
  await expect(app.getText(LAST_UPDATED_TEXT)).toBeVisible();
});

test('an opened invoice renders offline after a restart', async ({ app }) => {
  await app.launchSignedIn(email);
  await openNewestInvoice(app);
  await expect(getPdfPage(app, /Facture/)).toBeVisible();
  await app.setOffline(true);
  await app.launch();
  await openNewestInvoice(app);
  await expect(getPdfPage(app, /Facture/)).toBeVisible();
  await expect(app.getText(LAST_UPDATED_TEXT)).toBeVisible();
});

test('a bar of the chart picks its month', async ({ app, page }) => {
  await app.launchSignedIn(email);
  await app.pressButton('Voir ma consommation');
  const bar = page.getByRole('radio', { name: /€/ }).first();
  await bar.click();
  const [month, total] = (await bar.getAttribute('aria-label')).split(', ');
  await expect(page.getByRole('heading', { name: month })).toBeVisible();
  await expect(app.getText(total)).toBeVisible();
});

test("a month's expense claim takes three taps", async ({ app, page }) => {
  await app.launchSignedIn(email);
  await openLastMonth(app);
  await app.pressButton('Relevé de trajets');
  await page.getByRole('radio', { name: 'Professionnelles' }).click();
  await app.pressButton('Télécharger le relevé');
  await expect(
    getPdfPage(app, /Professionnelles.*pas une facture.*Péage/)
  ).toBeVisible();
});

test('the CSV report holds a passage that was marked as business', async ({
  app,
  page,
}) => {
  const subscriber = await app.createSubscriber();
  const { tagNumber } = subscriber;
  const time = new Date().toISOString();
  await app.postControl('/import/passages', {
    content: `passage_id,tag_number,occurred_at,entry_station,exit_station,vehicle_class,amount_eur
A/${tagNumber},${tagNumber},${time},Vienne,Chanas,1,2.70
B/${tagNumber},${tagNumber},${time},Beynost,Balan,1,1.10`,
  });
  await app.launchSignedIn(subscriber.email);
  await app.pressButton('Voir ma consommation');
  await app.pressButton('Chanas');
  await page.getByRole('switch').click();
  await app.pressButton('Retour');
  await expect(app.getText('· Pro')).toBeVisible();

  await app.pressButton('Relevé de trajets');
  await page.getByRole('radio', { name: 'Professionnelles' }).click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await app.pressButton('Télécharger le relevé');
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton(/^Télécharger$/);
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toContain('Vienne;Chanas;2,25;0,45;2,70;Oui');
  expect(csv).not.toContain('Balan');
});
