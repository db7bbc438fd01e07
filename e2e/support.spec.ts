import { PNG_BYTES } from '../packages/server/src/__tests__/support/ticketFixtures';
import { DEMO_CONTACTS } from '../dev/demo/operator';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openMenuItem(app: AppDriver, name: string) {
  await app.openTab('Menu');
  await app.pressButton(name);
}

async function writeTicket(app: AppDriver) {
  await openMenuItem(app, 'Nous contacter');
  await app.fillField('Objet', 'Badge muet');
  await app.fillField('Message', 'Il ne bipe plus au péage.');
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton('Galerie');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'badge.png',
    mimeType: 'image/png',
    buffer: PNG_BYTES,
  });
  await expect(app.getText('badge.png')).toBeVisible();
}

async function listStoredTickets(app: AppDriver, email: string) {
  const { output } = await app.postControl('/ops', { args: ['tickets'] });
  return output.split('\n').filter(line => line.includes(email));
}

test('acceptance check 12: a ticket sent offline stays failed with Retry, which succeeds online', async ({
  app,
}) => {
  const { email } = await app.createSubscriber();
  await app.launchSignedIn(email);
  await writeTicket(app);
  await app.setOffline(true);
  await app.pressButton('Envoyer');
  await expect(app.getText('Échec de l’envoi')).toBeVisible();

  await app.launch();
  await openMenuItem(app, '1 demande non envoyée');
  await app.pressButton('Badge muet');
  await app.setOffline(false);
  await app.pressButton('Réessayer');

  const reference = await app.getText(/^SC-\d+$/).textContent();
  const mail = await app.waitForMail(
    DEMO_CONTACTS.supportEmail,
    new RegExp(reference)
  );
  expect(mail.text).toContain('Il ne bipe plus au péage.');
  expect(await listStoredTickets(app, email)).toEqual([
    expect.stringContaining('image/png'),
  ]);
});

test("a visitor's ticket killed in mid-send is failed, and its retry stores no second one", async ({
  app,
  page,
}) => {
  const email = `${crypto.randomUUID()}@example.org`;
  await app.launch();
  await writeTicket(app);
  await app.pressButton('Retirer la pièce jointe');
  await app.fillField('E-mail pour la réponse', email);
  // The server receives the request, and the app never receives its response.
  await page.route('**/api/tickets', route => route.fetch());
  await app.pressButton('Envoyer');
  await expect.poll(() => listStoredTickets(app, email)).toHaveLength(1);

  await app.launch();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openMenuItem(app, '1 demande non envoyée');
  await app.pressButton('Badge muet');
  await app.pressButton('Réessayer');
  await expect(app.getText('Demande envoyée')).toBeVisible();
  expect(await listStoredTickets(app, email)).toHaveLength(1);
});

test("a second user on the same phone sees none of the first one's tickets", async ({
  app,
}) => {
  const firstUser = await app.createSubscriber();
  const secondUser = await app.createSubscriber();
  await app.launchSignedIn(firstUser.email);
  await writeTicket(app);
  await app.pressButton('Envoyer');
  await expect(app.getText('Demande envoyée')).toBeVisible();
  await app.pressButton('Retour');
  await app.pressButton('Se déconnecter');
  await app.pressDialogButton('Se déconnecter');

  await app.pressButton('Se connecter');
  await app.submitSignInForm(secondUser.email);
  await openMenuItem(app, 'Mes demandes');
  await expect(app.getText('Aucune demande')).toBeVisible();
});

test('help that was never opened is searchable offline, without accents', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('"help"'))
  );
  await app.setOffline(true);
  await app.launch();
  await openMenuItem(app, 'Aide');
  await page.getByRole('searchbox').fill('barriere');
  await expect(app.getButton('perdu ou volé')).toBeHidden();
  await app.pressButton('La barrière ne s’ouvre pas');
  await expect(app.getText('utilisez l’interphone')).toBeVisible();
});
