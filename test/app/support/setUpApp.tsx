// Gives each test a stand-in server and a device, and renders the whole app on them.

import { focusManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  fireEventAsync,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import App from '@voiela/mobile/src/App';
import { queryClient } from '@voiela/mobile/src/services/queryClient';
import { hideToast } from '@voiela/mobile/src/stores/toastStore';
import { startStandInServer } from '../../../dev/standInServer/startStandInServer';
import { createTestDevice } from './createTestDevice';

// A cancelled query schedules its garbage collection, whose timer would keep Jest running.
queryClient.setQueryDefaults([], { gcTime: Infinity });

/** The async act also covers the promises that the press starts. */
export async function pressByRole(role: string, name: string | RegExp) {
  await fireEventAsync.press(
    await screen.findByRole(role, { name, disabled: false })
  );
}

export const pressButton = (name: string | RegExp) =>
  pressByRole('button', name);

export async function findTab(name: string) {
  const tabBar = await screen.findByTestId('tab-bar');
  return within(tabBar).getByRole('button', { name });
}

export async function openTab(name: string) {
  await fireEventAsync.press(await findTab(name));
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignInForm({ user, password }) {
  await fillField('Adresse e-mail', user.email);
  await fillField('Mot de passe', password);
  await pressButton('Se connecter');
}

function discardMemoryState() {
  queryClient.clear();
  hideToast();
}

export function setUpApp() {
  let clockSpy: jest.SpyInstance | undefined;
  const app = {
    server: undefined as Awaited<ReturnType<typeof startStandInServer>>,
    device: undefined as ReturnType<typeof createTestDevice>,

    async launch() {
      render(<App device={app.device} apiUrl={app.server.url} />);
      await screen.findByTestId('tab-bar');
    },

    /** Starts the app again with only what it stored on the device. */
    async restart() {
      await cleanupAsync();
      discardMemoryState();
      await app.launch();
    },

    /** Makes the next launch start signed in, which is quicker than the form. */
    async storeSession(subscriber) {
      const tokens = app.server.auth.createSession(subscriber);
      await app.device.secureStorage.setItem(
        'session',
        JSON.stringify({ state: { user: subscriber.user, tokens } })
      );
    },

    /** Signs in through the form, and ends on the Account tab. */
    async signIn(subscriber) {
      await openTab('Compte');
      await submitSignInForm(subscriber);
      await waitFor(() =>
        expect(screen.queryAllByLabelText('Mot de passe').length).toBe(0)
      );
    },

    /** Moves the phone's clock forward for the rest of the test. No timer fires early. */
    advanceClock(durationMs: number) {
      const getTime = Date.now;
      clockSpy = jest
        .spyOn(Date, 'now')
        .mockImplementation(() => getTime() + durationMs);
    },

    returnToForeground() {
      act(() => {
        focusManager.setFocused(false);
        focusManager.setFocused(true);
      });
    },

    setOffline(isOffline: boolean) {
      app.server.switches.isOffline = isOffline;
      act(() => app.device.setOnline(!isOffline));
    },
  };

  beforeEach(async () => {
    app.server = await startStandInServer();
    app.device = createTestDevice();
  });
  afterEach(async () => {
    clockSpy?.mockRestore();
    discardMemoryState();
    await app.server.stop();
  });
  return app;
}
