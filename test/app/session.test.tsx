import { screen, waitFor } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  setUpApp,
  submitSignInForm,
} from './support/setUpApp';

const app = setUpApp();
let subscriber;

beforeEach(async () => {
  subscriber = app.server.auth.createSubscriber();
  await app.launch();
  await openTab('Compte');
});

describe('sign-in', () => {
  test('shows the error for an incorrect password', async () => {
    await submitSignInForm({ ...subscriber, password: 'incorrect' });
    expect(await screen.findByText(/mot de passe incorrect/)).toBeVisible();
  });

  test('shows the error for a locked account', async () => {
    subscriber.isLocked = true;
    await submitSignInForm(subscriber);
    expect(await screen.findByText(/Compte verrouillé/)).toBeVisible();
  });

  test('shows the error for no network', async () => {
    app.setOffline(true);
    await submitSignInForm(subscriber);
    expect(await screen.findByText(/Pas de connexion/)).toBeVisible();
  });
});

describe('a signed-in session', () => {
  beforeEach(() => app.signIn(subscriber));

  test('refreshes an expired access token once', async () => {
    app.server.auth.expireAccessTokens();
    subscriber.user.lastName = 'Durand';
    await app.restart();
    await openTab('Compte');
    await screen.findByText('Élodie Durand');
    expect(
      app.server.requestLog.filter(entry => entry === 'POST /auth/refresh')
    ).toHaveLength(1);
  });

  test('returns to the screen after a refused refresh and a new sign-in', async () => {
    app.server.auth.expireSessions();
    await app.restart();
    await openTab('Compte');
    await screen.findByText(/Votre session a expiré/);
    await submitSignInForm(subscriber);
    expect(await screen.findByText('Élodie Martin')).toBeVisible();
  });

  test('shows cached data after an offline restart', async () => {
    app.setOffline(true);
    await app.restart();
    await openTab('Compte');
    expect(await screen.findByText('Élodie Martin')).toBeVisible();
    expect(screen.getByText(/dernière mise à jour/)).toBeVisible();
  });

  test("removes the user's data from the device at sign-out", async () => {
    await openTab('Menu');
    await pressButton('Se déconnecter');
    await screen.findByRole('button', { name: 'Se connecter' });
    const { storage, secureStorage } = app.device;
    expect(
      JSON.stringify([...storage.entries, ...secureStorage.entries])
    ).not.toContain(subscriber.user.id);
  });

  test('sends an offline sign-out when the network returns', async () => {
    app.setOffline(true);
    await openTab('Menu');
    await pressButton('Se déconnecter');
    await screen.findByRole('button', { name: 'Se connecter' });
    app.setOffline(false);
    await waitFor(() =>
      expect(app.server.requestLog).toContain('POST /auth/logout')
    );
  });
});
