import { DEMO_LOGINS } from '../dev/demo/logins';
import { expect, test } from './support/fixtures';

test('a locked account says so', async ({ app }) => {
  await app.launch();
  await app.openTab('Compte');
  await app.submitSignInForm(DEMO_LOGINS.locked.email);
  await expect(app.getText('Compte verrouillé')).toBeVisible();
});

test('an expired sign-in leads to Sign in, then back to the screen', async ({
  app,
}) => {
  const { id, email } = await app.createSubscriber();
  await app.launchSignedIn(email);
  await app.postControl(`/users/${id}/expire-session`);
  await app.launch();
  await app.openTab('Compte');
  await expect(app.getText('Votre session a expiré')).toBeVisible();
  await app.submitSignInForm(email);
  await expect(app.getText('Camille Berthier')).toBeVisible();
});

test('a forgotten password is reset through its mail', async ({
  app,
  page,
}) => {
  const { email } = await app.createSubscriber();
  await app.launch();
  await app.openTab('Compte');
  const popupPromise = page.waitForEvent('popup');
  await app.pressButton('Mot de passe oublié');
  const hostedPage = await popupPromise;
  await hostedPage.getByLabel('Adresse e-mail').fill(email);
  await hostedPage.getByRole('button').click();

  const mail = await app.waitForMail(email);
  await hostedPage.goto(/http\S+/.exec(mail.text)[0]);
  await hostedPage
    .getByLabel('Nouveau mot de passe')
    .fill('un autre mot de passe');
  await hostedPage.getByRole('button').click();
  await expect(hostedPage.getByRole('heading')).toHaveText(
    'Mot de passe enregistré'
  );
  await hostedPage.close();

  await app.submitSignInForm(email, 'un autre mot de passe');
  await expect(app.getText('Camille Berthier')).toBeVisible();
});

test("Subscribe opens the operator's sign-up page", async ({ app, page }) => {
  await app.launch();
  await app.openTab('Compte');
  await app.pressButton('Devenir client');
  await expect(app.getText('Escapade')).toBeVisible();
  await app.pressButton('S’abonner');
  await expect(page.getByRole('dialog')).toContainText(
    'https://example.org/souscrire'
  );
});
