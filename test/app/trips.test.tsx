import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressByRole,
  setUpApp,
} from './support/setUpApp';

const app = setUpApp();
const UNPRICED_SECTION = { name: 'Senlis', amountCents: null, validFrom: null };

beforeEach(async () => {
  await app.launch();
  await openTab('Trajets');
});

async function chooseTown(fieldLabel: string, town: string) {
  await fillField(fieldLabel, town);
  await pressButton(new RegExp(`^${town}`));
}

async function planTripToParis() {
  await pressButton('Préparer un trajet');
  await pressButton('Choisir une destination');
  await chooseTown('Adresse d’arrivée', 'Paris');
}

async function saveTripToParis() {
  await planTripToParis();
  await pressButton('Enregistrer');
  await screen.findByText('Enregistré');
}

async function openSavedTrip() {
  await saveTripToParis();
  await pressButton('Retour');
  await pressButton(/→ Paris/);
}

async function addVehicle(name: string, consumption = '6') {
  await pressButton('Ajouter un véhicule');
  await fillField('Nom', name);
  await fillField(/^Consommation/, consumption);
  await pressButton('Enregistrer');
}

describe('Plan a trip', () => {
  test('says what the toll buys', async () => {
    await planTripToParis();
    expect(
      await screen.findByText(/1 h 10 de moins pour 18,40 € de plus/)
    ).toBeVisible();
  });

  test('shows a partly priced toll as a minimum', async () => {
    app.server.trips.state.tollSections.push(UNPRICED_SECTION);
    await planTripToParis();
    expect(await screen.findByText('au moins 18,40 €')).toBeVisible();
  });

  test('never shows an unknown toll as 0', async () => {
    app.server.trips.state.tollSections = [UNPRICED_SECTION];
    await planTripToParis();
    await screen.findByText(/surcoût non connu/);
    expect(screen.getByText('Péage non connu')).toBeVisible();
    expect(screen.queryAllByText(/\b0,00/)).toHaveLength(0);
  });

  test('says when no toll-free route exists', async () => {
    app.server.trips.state.hasTollFreeRoute = false;
    await planTripToParis();
    expect(
      await screen.findByText('Aucun itinéraire sans péage')
    ).toBeVisible();
  });

  test('requests the way back of a return trip separately', async () => {
    await planTripToParis();
    await pressByRole('checkbox', 'Aller-retour');
    await screen.findByText(/^Retour · /);
    expect(
      app.server.trips.state.planRequests.map(({ origin }) => origin.label)
    ).toContain('Paris');
  });

  test('replans by itself when the network returns', async () => {
    await planTripToParis();
    await screen.findByText(/de plus/);
    app.setOffline(true);
    await pressButton('Inverser le sens');
    await screen.findByText('Vous êtes hors ligne');
    app.setOffline(false);
    expect(await screen.findByText('Le plus rapide')).toBeVisible();
  });

  test('asks for a starting address when location is denied', async () => {
    app.device.getPosition.mockResolvedValue({ status: 'denied' });
    await planTripToParis();
    await chooseTown('Adresse de départ', 'Lyon');
    expect(await screen.findByText('Le plus rapide')).toBeVisible();
  });
});

describe('a saved trip', () => {
  test('opens offline after a restart', async () => {
    await saveTripToParis();
    app.setOffline(true);
    await app.restart();
    await openTab('Trajets');
    await pressButton(/→ Paris/);
    expect(await screen.findByText('Nord → Sud')).toBeVisible();
  });

  test('stores its new prices on Update', async () => {
    await saveTripToParis();
    app.server.trips.state.tollSections.push(UNPRICED_SECTION);
    await app.restart();
    await openTab('Trajets');
    await pressButton(/→ Paris/);
    await pressButton('Actualiser');
    await screen.findByText('Enregistré');
    await pressButton('Retour');
    expect(
      await screen.findByRole('button', { name: /→ Paris/ })
    ).toHaveTextContent(/au moins/);
  });

  test('navigates from where the phone is', async () => {
    await openSavedTrip();
    await pressButton('Y aller');
    expect(app.device.openUrl).toHaveBeenCalledWith(
      expect.not.stringMatching(/saddr|source|origin/)
    );
  });

  test('is deleted without a swipe', async () => {
    await openSavedTrip();
    await pressButton('Supprimer ce trajet');
    expect(await screen.findByText(/^Enregistrez un trajet/)).toBeVisible();
  });

  test('is not shown as saved if the write fails', async () => {
    await planTripToParis();
    await screen.findByText(/de plus/);
    app.device.storage.setItem.mockRejectedValue(new Error('Disk full'));
    await pressButton('Enregistrer');
    await screen.findByText(/Enregistrement impossible/);
    expect(screen.queryAllByText('Enregistré')).toHaveLength(0);
  });
});

describe('vehicles', () => {
  beforeEach(() => pressButton(/^Mes véhicules/));

  test('a consumption that is not a number blocks the save', async () => {
    await addVehicle('Clio', 'six');
    expect(await screen.findByText(/Saisissez un nombre/)).toBeVisible();
  });

  test('a vehicle whose save failed is not listed', async () => {
    app.device.storage.setItem.mockRejectedValue(new Error('Disk full'));
    await addVehicle('Clio');
    await screen.findByText(/Enregistrement impossible/);
    await pressButton('Retour');
    await screen.findByText('Ajouter un véhicule');
    expect(screen.queryAllByText('Clio')).toHaveLength(0);
  });

  test('deleting the default vehicle makes another the default', async () => {
    await addVehicle('Clio');
    await addVehicle('Kangoo');
    await pressButton(/^Clio/);
    await pressButton('Supprimer ce véhicule');
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /^Kangoo/ })).toHaveTextContent(
        /Par défaut/
      )
    );
  });
});
