import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@voiela/shared';
import { STAND_IN_CONFIRMATION } from '../../dev/standInServer/reservations';
import {
  fillField,
  openTab,
  pressButton,
  setUpApp,
  submitSignInForm,
} from './support/setUpApp';

const app = setUpApp();
const { accessCode } = STAND_IN_CONFIRMATION;

async function openForm() {
  app.server.places.addPlace('partner_parking');
  await openTab('Trajets');
  await pressButton(/^Réserver une place/);
  fireEvent.press(await screen.findByTestId('place-row'));
  await pressButton('Réserver');
  await screen.findByText(/4,80\s€ d’économie \(−40\s%\)/);
}

async function fillVisitorForm() {
  await app.launch();
  await openForm();
  await fillField('Immatriculation', 'ab123cd');
  await fillField('Adresse e-mail', 'visitor@example.org');
}

const pressConfirm = () => pressButton(/^Confirmer/);

async function bookAsSubscriber() {
  await app.storeSession(app.server.auth.createSubscriber());
  await app.launch();
  await openForm();
  await screen.findByText('Autre véhicule');
  await pressConfirm();
  await screen.findByText(accessCode);
}

async function restartAndOpenReservation() {
  await app.restart();
  await openTab('Trajets');
  await pressButton(/Cordeliers/);
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeVisible();
}

test('a double tap books once', async () => {
  await fillVisitorForm();
  const button = screen.getByRole('button', { name: /^Confirmer/ });
  fireEvent.press(button);
  fireEvent.press(button);
  await expectText(accessCode);
  expect(
    app.server.requestLog.filter(line => line === 'POST /reservations')
  ).toHaveLength(1);
});

test('booking is disabled offline', async () => {
  await fillVisitorForm();
  app.setOffline(true);
  expect(screen.getByRole('button', { name: /^Confirmer/ })).toBeDisabled();
});

test('a changed price is booked only after a second confirmation', async () => {
  await fillVisitorForm();
  app.server.reservations.switches.priceCents = 900;
  await pressConfirm();
  await expectText(/passé de 7,20\s€ à 9,00\s€/);
  expect(app.server.reservations.reservations).toEqual([]);
  await pressButton(/^Confirmer · 9,00/);
  await expectText(accessCode);
});

test('an expired quote is renewed when its price is unchanged', async () => {
  await fillVisitorForm();
  app.server.reservations.quotes.clear();
  await pressConfirm();
  await expectText(accessCode);
});

test('nothing is booked if the keychain cannot store the secret', async () => {
  await fillVisitorForm();
  app.device.secureStorage.setItem.mockRejectedValue(new Error('Locked.'));
  await pressConfirm();
  await expectText(/Une erreur est survenue/);
  expect(app.server.reservations.reservations).toEqual([]);
});

test('a booking whose response was lost is recovered once after a restart', async () => {
  await fillVisitorForm();
  app.server.reservations.switches.isResponseLost = true;
  await pressConfirm();
  await expectText(/Nous vérifions votre demande/);
  app.server.reservations.switches.isResponseLost = false;
  await restartAndOpenReservation();
  await expectText(accessCode);
  expect(app.server.reservations.reservations).toHaveLength(1);
});

test('a booking that is not delivered before its quote expires is shown as failed', async () => {
  await fillVisitorForm();
  app.server.switches.isOffline = true;
  await pressConfirm();
  await expectText(/Nous vérifions votre demande/);
  app.server.reservations.quotes.clear();
  app.server.switches.isOffline = false;
  await expectText('La demande n’a pas pu être confirmée.');
});

test('a pending reservation shows its code once it is settled', async () => {
  await fillVisitorForm();
  app.server.reservations.switches.isPartnerSilent = true;
  await pressConfirm();
  await expectText(/n’a pas encore répondu/);
  Object.assign(app.server.reservations.reservations[0], STAND_IN_CONFIRMATION);
  await expectText(accessCode);
});

test('a cancellation whose response was lost is shown as done', async () => {
  await bookAsSubscriber();
  app.server.reservations.switches.isResponseLost = true;
  await pressButton('Annuler la réservation');
  await expectText('Réservation annulée.');
});

test('a cancellation made offline keeps the code and says that it failed', async () => {
  await bookAsSubscriber();
  app.setOffline(true);
  await pressButton('Annuler la réservation');
  await expectText(/L’annulation n’a pas pu être confirmée/);
  await expectText(accessCode);
});

test('a reservation that ends while offline is shown as completed', async () => {
  await bookAsSubscriber();
  app.setOffline(true);
  app.advanceClock(2 * DAY_MS);
  await restartAndOpenReservation();
  await expectText('Terminée');
});

test('a typed plate is kept when the tags load later', async () => {
  const subscriber = app.server.auth.createSubscriber();
  await app.storeSession(subscriber);
  app.server.auth.expireSessions();
  await app.launch();
  await openForm();
  fireEvent(await screen.findByLabelText('Immatriculation'), 'focus');
  await fillField('Immatriculation', 'ZZ-999-ZZ');
  await pressButton('Se connecter');
  await submitSignInForm(subscriber);
  await screen.findByText('Autre véhicule');
  expect(screen.getByLabelText('Immatriculation')).toHaveDisplayValue(
    'ZZ-999-ZZ'
  );
});

test('the code stays readable after the sign-in expires', async () => {
  await bookAsSubscriber();
  app.server.auth.expireSessions();
  await restartAndOpenReservation();
  await expectText(/Reconnectez-vous pour actualiser/);
  await expectText(accessCode);
});

test("signing out removes the subscriber's reservations from the phone", async () => {
  await bookAsSubscriber();
  await app.restart();
  await openTab('Menu');
  await pressButton(/Se déconnecter/);
  await waitFor(() =>
    expect([...app.device.storage.entries.values()].join()).not.toContain(
      accessCode
    )
  );
});

test('a past reservation deleted from the list stays deleted after a refresh', async () => {
  await bookAsSubscriber();
  await pressButton('Annuler la réservation');
  await pressButton('Supprimer de la liste');
  await app.restart();
  await openTab('Trajets');
  await expectText('Aucune réservation à venir');
  expect(screen.queryAllByText('Cordeliers').length).toBe(0);
});
