// Gives each test a stand-in server and a device, and renders the whole app on them.

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '@voiela/mobile/src/App';
import { queryClient } from '@voiela/mobile/src/services/queryClient';
import { hideToast } from '@voiela/mobile/src/stores/toastStore';
import { startStandInServer } from '../../../dev/standInServer/startStandInServer';
import { createTestDevice } from './createTestDevice';

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: string | RegExp) =>
  pressByRole('button', name);
export const openTab = (name: string) => pressByRole('tab', name);

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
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
  const app = {
    server: undefined as Awaited<ReturnType<typeof startStandInServer>>,
    device: undefined as ReturnType<typeof createTestDevice>,

    async launch() {
      render(<App device={app.device} apiUrl={app.server.url} />);
      await screen.findAllByRole('tab');
    },

    /** Starts the app again with only what it stored on the device. */
    async restart() {
      screen.unmount();
      discardMemoryState();
      await app.launch();
    },

    /** Signs in through the form, and ends on the Account tab. */
    async signIn(subscriber) {
      await openTab('Compte');
      await submitSignInForm(subscriber);
      await waitFor(() =>
        expect(screen.queryAllByLabelText('Mot de passe').length).toBe(0)
      );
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
    discardMemoryState();
    await app.server.stop();
  });
  return app;
}
