import { readFile } from 'node:fs/promises';
import { DEMO_PASSWORD } from '../dev/demo/logins';
import { DEMO_CONTACTS } from '../dev/demo/operator';
import { DEMO_TAG_CAR_PARK } from '../dev/demo/places/tagCarPark';
import { getPositionAt } from '../test/fixtures/carPark';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

/** Returns the signed-in subscriber. */
async function openAccountItem(app: AppDriver, name: string) {
  const subscriber = await app.createSubscriber();
  await app.launchSignedIn(subscriber.email);
  await app.openTab('Compte');
  await app.pressButton(name);
  return subscriber;
}

async function openParkingEntry(app: AppDriver) {
  await app.openTab('Carte');
  await app.page.getByRole('radio', { name: 'Parkings badge' }).click();
  await app.page
    .getByTestId('place-row')
    .filter({ hasText: DEMO_TAG_CAR_PARK.name })
    .click();
  await app.setPosition(getPositionAt(100, DEMO_TAG_CAR_PARK));
  await app.pressButton('Démarrer un stationnement');
}

test('acceptance check 4: phone "123" blocks the save, and a valid number saves and reloads', async ({
  app,
  page,
}) => {
  await openAccountItem(app, 'Modifier mon profil');
  const sentPhones = [];
  page.on('request', request => {
    if (request.method() === 'PUT')
      sentPhones.push(request.postDataJSON().phone);
  });
  await app.fillField('Téléphone', '123');
  await app.pressButton('Enregistrer');
  await expect(page.getByRole('alert')).toContainText('Format attendu');

  await app.fillField('Téléphone', '06 12 34 56 78');
  await app.pressButton('Enregistrer');
  await expect(app.getText('+33 6 12 34 56 78')).toBeVisible();
  expect(sentPhones).toEqual(['+33612345678']);

  await app.launch();
  await app.openTab('Compte');
  await expect(app.getText('+33 6 12 34 56 78')).toBeVisible();
});

test('a lost tag is reported to customer service, and Enter is then refused', async ({
  app,
}) => {
  const { tagNumber } = await openAccountItem(app, 'Badge n°');
  await app.pressButton('Déclarer perdu ou volé');
  await app.pressDialogButton('Bloquer');
  await expect(app.getText('Blocage en cours')).toBeVisible();
  await app.waitForMail(
    DEMO_CONTACTS.supportEmail,
    new RegExp(`tag block ${tagNumber}`)
  );

  await app.pressButton('Retour');
  await openParkingEntry(app);
  await expect(app.getText('Badge inactif')).toBeVisible();
  await expect(app.getButton('Entrer')).toBeDisabled();
});

test("a tag's new nickname and plate show at the car park", async ({ app }) => {
  await openAccountItem(app, 'Badge n°');
  await app.pressButton('Nom du badge');
  await app.fillField('Nom du badge', 'Le break');
  await app.fillField('Immatriculation', 'xy987zz');
  await app.pressButton('Enregistrer');
  await expect(app.getButton('XY-987-ZZ')).toBeVisible();
  await app.pressButton('Retour');
  await openParkingEntry(app);
  await expect(app.getText('Le break · XY-987-ZZ')).toBeVisible();
});

test('the email changes through the link sent to the new address', async ({
  app,
  context,
}) => {
  const { email } = await openAccountItem(app, 'Changer d’adresse e-mail');
  const newEmail = `new.${email}`;
  await app.fillField('Nouvelle adresse e-mail', newEmail);
  await app.fillField('Mot de passe actuel', DEMO_PASSWORD);
  await app.pressButton('Recevoir le lien');
  await app.pressButton('Terminé');
  await expect(app.getText('Camille Berthier')).toBeVisible();

  const mail = await app.waitForMail(newEmail);
  const hostedPage = await context.newPage();
  await hostedPage.goto(/http\S+/.exec(mail.text)[0]);
  await hostedPage.getByRole('button').click();
  await expect(hostedPage.getByRole('heading')).toHaveText('Adresse modifiée');
  await hostedPage.close();
  await app.waitForMail(email, /a été modifiée/);

  await app.launch();
  await app.openTab('Compte');
  await expect(app.getText(newEmail)).toBeVisible();
});

test('a changed password signs in', async ({ app }) => {
  const { email } = await openAccountItem(app, 'Changer de mot de passe');
  await app.fillField('Mot de passe actuel', DEMO_PASSWORD);
  await app.fillField('Nouveau mot de passe', 'un autre mot de passe');
  await app.pressButton('Enregistrer');
  await app.openTab('Menu');
  await app.pressButton('Se déconnecter');
  await app.pressDialogButton('Se déconnecter');
  await app.openTab('Compte');
  await app.submitSignInForm(email, 'un autre mot de passe');
  await expect(app.getText(email)).toBeVisible();
});

test('the export downloads as one JSON file', async ({ app, page }) => {
  const { email, tagNumber } = await openAccountItem(
    app,
    'Exporter mes données'
  );
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Télécharger le fichier');
  const json = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(JSON.parse(json)).toMatchObject({
    profile: { email },
    tags: [{ number: tagNumber }],
  });
});

test('an account deleted in the app can no longer sign in', async ({ app }) => {
  const { email } = await openAccountItem(app, 'Supprimer mon compte');
  await app.fillField('Mot de passe actuel', DEMO_PASSWORD);
  await app.pressButton('Supprimer définitivement');
  await app.pressDialogButton('Supprimer');
  await expect(app.getText('Votre compte a été supprimé')).toBeVisible();
  await app.waitForMail(email, /a été supprimé/);

  await app.openTab('Compte');
  await app.submitSignInForm(email);
  await expect(app.getText('mot de passe incorrect')).toBeVisible();
});

test('a deletion on the hosted page ends the session in the app', async ({
  app,
  page,
}) => {
  const { email } = await app.createSubscriber();
  await app.launchSignedIn(email);
  await page.goto('/api/account/delete?lang=fr');
  await page.getByLabel('Adresse e-mail').fill(email);
  await page.getByLabel('Mot de passe').fill(DEMO_PASSWORD);
  await page.getByRole('checkbox').check();
  await page.getByRole('button').click();
  await expect(page.getByRole('heading')).toHaveText('Compte supprimé');

  await app.launch();
  await app.openTab('Compte');
  await expect(app.getText('Votre session a expiré')).toBeVisible();
});
