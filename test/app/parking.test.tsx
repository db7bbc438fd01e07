import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUnconfirmedSession, HOUR_MS, MINUTE_MS } from '@voiela/shared';
import { CAR_PARK, getPositionAt } from '../fixtures/carPark';
import {
  openTab,
  pressButton,
  pressByRole,
  setUpApp,
  submitSignInForm,
} from './support/setUpApp';

const SUMMARY_TEXT = 'Ajouté à votre facture mensuelle';
const QUEUED_TEXT = /Sortie en attente de réseau/;
const INTERCOM_URL = `tel:${CAR_PARK.details.intercomPhone}`;

const app = setUpApp();
let subscriber;
let parking;

beforeEach(async () => {
  parking = app.server.parking;
  subscriber = app.server.auth.createSubscriber(2);
  app.server.places.addPlace('car_park', CAR_PARK);
  await app.storeSession(subscriber);
});

function countPosts(pathSuffix: string) {
  return app.server.requestLog.filter(
    entry => entry.startsWith('POST') && entry.endsWith(pathSuffix)
  ).length;
}

function setDistance(distanceM: number, accuracyM = 10) {
  app.device.getPosition.mockResolvedValue({
    status: 'available',
    position: getPositionAt(distanceM),
    accuracyM,
  });
}

describe('Enter', () => {
  beforeEach(async () => {
    await app.launch();
    await openTab('Carte');
    await pressByRole('radio', 'Parkings badge');
    fireEvent.press(await screen.findByTestId('place-row'));
  });

  const openEntryScreen = () => pressButton('Démarrer un stationnement');

  async function expectDisabledEntry(reason: RegExp) {
    await screen.findByText(reason);
    expect(screen.getByRole('button', { name: 'Entrer' })).toBeDisabled();
  }

  test('is disabled when location is denied', async () => {
    app.device.getPosition.mockResolvedValue({ status: 'denied' });
    await openEntryScreen();
    await expectDisabledEntry(/Autorisez la localisation/);
  });

  test('explains an approximate position instead of giving a distance', async () => {
    setDistance(1400, 2000);
    await openEntryScreen();
    await expectDisabledEntry(/connue qu’à 2\skm près/);
  });

  test('is disabled for a suspended subscription', async () => {
    subscriber.subscription.status = 'suspended';
    await openEntryScreen();
    await expectDisabledEntry(/abonnement n’est pas actif/);
  });

  test('uses the chosen tag', async () => {
    const [, tag] = subscriber.tags;
    await openEntryScreen();
    await pressByRole('radio', new RegExp(tag.plate));
    await pressButton('Entrer');
    await screen.findByText('Sortir');
    expect(parking.sessions).toMatchObject([{ tagId: tag.id }]);
  });

  test('asks the driver to move up when the barrier refuses', async () => {
    parking.switches.barrierFailure = 'refused';
    await openEntryScreen();
    await pressButton('Entrer');
    expect(await screen.findByText(/Avancez jusqu’à elle/)).toBeVisible();
  });

  test('leaves no card on Home for a failure that it has shown', async () => {
    parking.switches.barrierFailure = 'refused';
    await openEntryScreen();
    await pressButton('Entrer');
    await screen.findByText(/Avancez jusqu’à elle/);
    await app.restart();
    expect(screen.queryByText('Entrée non effectuée')).toBeNull();
  });

  test('recovers a lost answer without sending the entry again', async () => {
    parking.switches.isResponseLost = true;
    await openEntryScreen();
    await pressButton('Entrer');
    await screen.findByText('Sortir');
    expect(countPosts('/parking/sessions')).toBe(1);
  });

  test('is not sent later if it did not reach the server', async () => {
    await openEntryScreen();
    await screen.findByText(/puis appuyez sur Entrer/);
    app.server.switches.isOffline = true;
    await pressButton('Entrer');
    await screen.findByText(/Réponse non reçue/);
    app.setOffline(false);
    await screen.findByText(/La barrière n’a pas répondu/);
    expect(countPosts('/parking/sessions')).toBe(0);
  });
});

describe('a stay that another phone started 90 minutes ago', () => {
  let session;

  const openSession = () => pressButton(new RegExp(CAR_PARK.name));

  async function launchOnSession() {
    await app.launch();
    await openSession();
  }

  async function queueOfflineExit() {
    await launchOnSession();
    app.setOffline(true);
    await pressButton('Sortir');
    await screen.findByText(QUEUED_TEXT);
  }

  async function queueExitThenExpireSignIn() {
    await queueOfflineExit();
    app.server.auth.expireSessions();
    app.setOffline(false);
    await screen.findByText(/Reconnectez-vous pour l’envoyer/);
  }

  beforeEach(() => {
    // The phone's clock is five hours behind the server's.
    parking.switches.clockOffsetMs = 5 * HOUR_MS;
    session = {
      ...buildUnconfirmedSession(
        { id: randomUUID(), tag: subscriber.tags[0], carPark: CAR_PARK },
        new Date(Date.now() + 3.5 * HOUR_MS - 5000).toISOString()
      ),
      state: 'active',
      revision: 2,
    };
    parking.sessions.push(session);
  });

  test("shows on Home, timed by the server's clock", async () => {
    await app.launch();
    expect(await screen.findByText(/^01:3\d:\d\d$/)).toBeVisible();
    expect(screen.getByText('3,80 €')).toBeVisible();
  });

  test('is mentioned in the confirmation of a sign-out', async () => {
    app.device.requestConfirmation.mockResolvedValue(false);
    await app.launch();
    await screen.findByText('Stationnement en cours');
    await openTab('Menu');
    await pressButton('Se déconnecter');
    await waitFor(() =>
      expect(app.device.requestConfirmation).toHaveBeenCalledWith(
        expect.objectContaining({
          message: expect.stringContaining('Un stationnement est en cours'),
        })
      )
    );
  });

  test('shows its summary once it is closed elsewhere', async () => {
    await launchOnSession();
    parking.closeSession(session);
    await app.restart();
    await openSession();
    expect(await screen.findByText(SUMMARY_TEXT)).toBeVisible();
  });

  test('stays on Home as a failed entry if the gateway has no record of it', async () => {
    await launchOnSession();
    Object.assign(session, {
      state: 'failed',
      failedStep: 'entry',
      failureReason: 'not_entered',
      revision: 3,
    });
    await app.restart();
    await pressButton(/Entrée non effectuée/);
    expect(await screen.findByText(/Si vous y êtes/)).toBeVisible();
  });

  test('asks before an exit from far away', async () => {
    setDistance(2000);
    app.device.requestConfirmation.mockResolvedValue(false);
    await launchOnSession();
    await pressButton('Sortir');
    await waitFor(() => expect(app.device.requestConfirmation).toBeCalled());
    await screen.findByRole('button', { name: 'Sortir', disabled: false });
    expect(countPosts('/exit')).toBe(0);
  });

  test('exits without asking when a distant position is imprecise', async () => {
    setDistance(2000, 1500);
    await launchOnSession();
    await pressButton('Sortir');
    await screen.findByText(SUMMARY_TEXT);
    expect(app.device.requestConfirmation).not.toBeCalled();
  });

  test('exits when no position ever arrives', async () => {
    app.device.getPosition.mockReturnValue(new Promise(() => {}));
    await launchOnSession();
    await pressButton('Sortir');
    expect(await screen.findByText(SUMMARY_TEXT)).toBeVisible();
  });

  test('exits when the disk is full', async () => {
    await launchOnSession();
    app.device.storage.setItem.mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Sortir');
    expect(await screen.findByText(SUMMARY_TEXT)).toBeVisible();
  });

  test('exits on a new press after a failure', async () => {
    parking.switches.barrierFailure = 'no_response';
    await launchOnSession();
    await pressButton('Sortir');
    await screen.findByText(/La barrière n’a pas répondu/);
    parking.switches.barrierFailure = null;
    await pressButton('Sortir');
    expect(await screen.findByText(SUMMARY_TEXT)).toBeVisible();
  });

  test('retries a queued exit while the phone still reports no network', async () => {
    await queueOfflineExit();
    app.server.switches.isOffline = false;
    expect(await screen.findByText(SUMMARY_TEXT)).toBeVisible();
  });

  test("asks for a new press when only the server's clock shows the delay", async () => {
    await queueOfflineExit();
    parking.switches.clockOffsetMs += 10 * MINUTE_MS;
    app.setOffline(false);
    await screen.findByText(/Appuyez de nouveau sur Sortir/);
    expect(session.state).toBe('active');
  });

  test('offers the intercom offline, after a restart and an expired sign-in', async () => {
    await queueExitThenExpireSignIn();
    app.setOffline(true);
    await app.restart();
    await openSession();
    await pressButton('Appeler l’interphone');
    expect(app.device.openUrl).toBeCalledWith(INTERCOM_URL);
  });

  test('sends a queued exit when its user signs in again', async () => {
    await queueExitThenExpireSignIn();
    await pressButton('Se reconnecter');
    await submitSignInForm(subscriber);
    expect(await screen.findByText(SUMMARY_TEXT)).toBeVisible();
  });

  test('does not send a queued exit as another user', async () => {
    await queueExitThenExpireSignIn();
    await pressButton('Se reconnecter');
    app.server.requestLog.length = 0;
    await submitSignInForm(app.server.auth.createSubscriber());
    await screen.findByText('Voir ma consommation');
    expect(countPosts('/exit')).toBe(0);
  });
});
