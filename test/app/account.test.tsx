import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_CONTACTS } from '../../dev/demo/operator';
import {
  fillField,
  openTab,
  pressButton,
  setUpApp,
  submitSignInForm,
} from './support/setUpApp';

const app = setUpApp();

async function openAccountItem(name: string | RegExp) {
  const subscriber = app.server.auth.createSubscriber();
  await app.launch();
  await app.signIn(subscriber);
  await pressButton(name);
  return subscriber;
}

async function submitDeletion() {
  const { password } = await openAccountItem('Supprimer mon compte');
  await fillField('Mot de passe actuel', password);
  await pressButton('Supprimer définitivement');
}

const waitForConfirmation = () =>
  waitFor(() => expect(app.device.requestConfirmation).toHaveBeenCalled());

test('a profile saved offline shows the failure and keeps the input', async () => {
  await openAccountItem('Modifier mon profil');
  await fillField('Ville', 'Péronnas');
  app.setOffline(true);
  await pressButton('Enregistrer');
  expect(await screen.findByText(/Pas de connexion/)).toBeVisible();
  expect(screen.getByLabelText('Ville')).toHaveDisplayValue('Péronnas');
});

test('profile edits survive an expired session, and untouched fields refresh', async () => {
  const subscriber = await openAccountItem('Modifier mon profil');
  await fillField('Ville', 'Péronnas');
  subscriber.user.lastName = 'Durand';
  app.server.auth.expireSessions();
  await pressButton('Enregistrer');
  await submitSignInForm(subscriber);
  await screen.findByDisplayValue('Durand');
  await pressButton('Enregistrer');
  await screen.findByText('Profil enregistré');
  expect(subscriber.user).toMatchObject({
    lastName: 'Durand',
    address: { city: 'Péronnas' },
  });
});

test('leaving an edited profile asks first', async () => {
  await openAccountItem('Modifier mon profil');
  await fillField('Ville', 'Péronnas');
  app.device.requestConfirmation.mockResolvedValue(false);
  await pressButton('Retour');
  await waitForConfirmation();
  expect(screen.getByLabelText('Ville')).toHaveDisplayValue('Péronnas');
});

test('a wrong current password is shown beside its field', async () => {
  await openAccountItem('Changer de mot de passe');
  await fillField('Mot de passe actuel', 'incorrect');
  await fillField('Nouveau mot de passe', 'un autre mot de passe');
  await pressButton('Enregistrer');
  await screen.findByText('Mot de passe incorrect.');
  expect(screen.getByLabelText('Mot de passe actuel')).toHaveProp(
    'accessibilityHint',
    'Mot de passe incorrect.'
  );
});

test('a cancelled confirmation declares no tag lost', async () => {
  await openAccountItem(/AB-123-CD/);
  app.device.requestConfirmation.mockResolvedValue(false);
  await pressButton('Déclarer perdu ou volé');
  await waitForConfirmation();
  await screen.findByRole('button', { name: /perdu/, disabled: false });
  expect(app.server.requestLog.join()).not.toContain('/lost');
});

test('a loss declared offline says that it failed', async () => {
  await openAccountItem(/AB-123-CD/);
  app.setOffline(true);
  await pressButton('Déclarer perdu ou volé');
  expect(await screen.findByText(/n’a pas abouti/)).toBeVisible();
  expect(screen.getByText('Actif')).toBeVisible();
});

test('a saved nickname shows after an offline restart', async () => {
  await openAccountItem(/AB-123-CD/);
  await pressButton(/Nom du badge/);
  await fillField('Nom du badge', 'Clio');
  await pressButton('Enregistrer');
  await screen.findByText('Badge enregistré');
  app.setOffline(true);
  await app.restart();
  await openTab('Compte');
  expect(await screen.findByText('Clio')).toBeVisible();
});

test('the export reaches the share sheet as JSON', async () => {
  const { user } = await openAccountItem('Exporter mes données');
  await pressButton('Partager');
  const { shareFile } = app.device.fileActions;
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const bytes = app.device.files.entries.get(shareFile.mock.calls[0][0].path);
  expect(JSON.parse(Buffer.from(bytes).toString()).profile).toEqual(user);
});

test('a deletion during a stay says to leave the car park first', async () => {
  app.server.accounts.switches.isStayInProgress = true;
  await submitDeletion();
  expect(await screen.findByText(/Sortez du parking/)).toBeVisible();
});

test("a deletion removes the account's data from the phone", async () => {
  await submitDeletion();
  await screen.findByText('Votre compte a été supprimé');
  const { storage, secureStorage } = app.device;
  expect(
    JSON.stringify([...storage.entries, ...secureStorage.entries])
  ).not.toMatch(/subscriber1@|Élodie/);
});

test("ending the contract opens the operator's page", async () => {
  await openAccountItem(/Résilier mon contrat/);
  expect(app.device.openUrl).toHaveBeenCalledWith(DEMO_CONTACTS.terminationUrl);
});
