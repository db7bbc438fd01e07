import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@voiela/mobile/src/services/queryClient';
import { AccessibilityInfo } from 'react-native';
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

  test('announces its error to a screen reader', async () => {
    await submitSignInForm({ ...subscriber, password: 'incorrect' });
    await screen.findByText(/mot de passe incorrect/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/mot de passe incorrect/)
    );
  });

  test('shows the error for a locked account', async () => {
    subscriber.isLocked = true;
    await submitSignInForm(subscriber);
    expect(await screen.findByText(/Compte verrouillé/)).toBeVisible();
  });

  test("ignores the keyboard's return key during the request", async () => {
    app.server.switches.delayMs = 60_000;
    await submitSignInForm(subscriber);
    await screen.findByRole('button', { busy: true });
    await fireEventAsync(
      screen.getByLabelText('Mot de passe'),
      'submitEditing'
    );
    expect(queryClient.isMutating()).toBe(1);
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

  test("removes the user's files when another signs in after a failed keychain read", async () => {
    app.device.files.entries.set('invoice.pdf', new Uint8Array());
    app.device.secureStorage.getItem.mockRejectedValue(new Error('Keystore'));
    await app.restart();
    await app.signIn(app.server.auth.createSubscriber());
    expect(app.device.files.entries.size).toBe(0);
  });

  test('signs out on the server even if a file cannot be deleted', async () => {
    app.device.files.deleteAllFiles.mockRejectedValue(new Error('I/O error'));
    await openTab('Menu');
    await pressButton('Se déconnecter');
    await waitFor(() =>
      expect(app.server.requestLog).toContain('POST /auth/logout')
    );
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
