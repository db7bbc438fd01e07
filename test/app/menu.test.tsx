import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_CONTACTS } from '../../dev/demo/operator';
import { fillField, openTab, pressButton, setUpApp } from './support/setUpApp';

const app = setUpApp();

async function launchWithHelpSaved() {
  await app.launch();
  await waitFor(() => {
    const storedJson = JSON.stringify([...app.device.storage.entries]);
    expect(storedJson).toContain('lost_tag');
    expect(storedJson).toContain(DEMO_CONTACTS.supportPhone);
  });
}

async function openMenuItem(name: string) {
  await openTab('Menu');
  await pressButton(name);
}

test('help stays readable after an offline sign-out and a restart', async () => {
  await launchWithHelpSaved();
  await app.signIn(app.server.auth.createSubscriber());
  app.setOffline(true);
  await openMenuItem('Se déconnecter');
  await screen.findByRole('button', { name: 'Se connecter' });
  await app.restart();
  await openMenuItem('Aide');
  expect(await screen.findByText(/perdu ou volé/)).toBeVisible();
});

test('help that was never fetched appears when the network returns', async () => {
  app.setOffline(true);
  await app.launch();
  await openMenuItem('Aide');
  await screen.findByText('Vous êtes hors ligne');
  app.setOffline(false);
  expect(await screen.findByText(/perdu ou volé/)).toBeVisible();
});

test('the call button dials customer service while offline', async () => {
  await launchWithHelpSaved();
  app.setOffline(true);
  await app.restart();
  await openMenuItem('Nous contacter');
  await pressButton(/Appeler le service client/);
  expect(app.device.openUrl).toHaveBeenCalledWith(
    `tel:${DEMO_CONTACTS.supportPhone}`
  );
});

test('a suggestion that failed offline is kept and can be sent later', async () => {
  await app.launch();
  await openMenuItem('Proposer une amélioration');
  await fillField('Votre suggestion', 'Un widget');
  app.setOffline(true);
  await pressButton('Envoyer');
  await screen.findByText(/Pas de connexion/);
  app.setOffline(false);
  await app.restart();
  await openMenuItem('Proposer une amélioration');
  await pressButton('Envoyer');
  await screen.findByText(/suggestion a bien été envoyée/);
  expect(app.server.support.suggestions).toMatchObject([{ text: 'Un widget' }]);
});

test("About opens the operator's privacy policy", async () => {
  await app.launch();
  await openMenuItem('À propos');
  await pressButton(/Politique de confidentialité/);
  expect(app.device.openUrl).toHaveBeenCalledWith(DEMO_CONTACTS.privacyUrl);
});
