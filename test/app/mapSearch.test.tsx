import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@voiela/shared';
import {
  fillField,
  openTab,
  pressButton,
  pressByRole,
  setUpApp,
} from './support/setUpApp';

const app = setUpApp();
const MARSEILLE = { lat: 43.297, lng: 5.3811 };

function addStation(
  name,
  priceMilliEuro,
  { ageMs = 0, grade = 'diesel', ...overrides } = {}
) {
  const updatedAt = new Date(Date.now() - ageMs).toISOString();
  const fuelPrices = [{ grade, priceMilliEuro, updatedAt }];
  app.server.places.addPlace('fuel', {
    name,
    details: { fuelPrices },
    ...overrides,
  });
}

async function storePetrolVehicle() {
  const vehicle = {
    id: randomUUID(),
    name: 'Clio',
    vehicleClass: 1,
    fuel: 'petrol',
    consumptionPer100: 6,
    isDefault: true,
  };
  await app.device.storage.setItem(
    'vehicles',
    JSON.stringify({ state: { vehicles: [vehicle] } })
  );
}

async function openFuelMap() {
  await app.launch();
  await openTab('Carte');
  await pressByRole('radio', 'Carburant');
}

async function selectMarseille() {
  await pressButton('Ville ou adresse');
  await fillField('Ville ou adresse', 'mars');
  await pressButton(/Marseille/);
}

describe('results', () => {
  test('"cheapest first" lists the lowest price before the nearest station', async () => {
    addStation('Proche', 1899);
    addStation('Économe', 1659, { lat: 45.78 });
    await openFuelMap();
    await pressByRole('checkbox', 'Moins cher d’abord');
    const [firstRow] = await screen.findAllByTestId('place-row');
    expect(firstRow).toHaveTextContent(/Économe.*1,659/);
  });

  test('"cheapest first" lists an outdated price last', async () => {
    addStation('Ancienne', 1500, { ageMs: 8 * DAY_MS });
    addStation('Récente', 1800, { lat: 45.78 });
    await openFuelMap();
    await pressByRole('checkbox', 'Moins cher d’abord');
    const [firstRow] = await screen.findAllByTestId('place-row');
    expect(firstRow).toHaveTextContent(/Récente/);
  });

  test('a petrol vehicle sees SP95 at a station without E10', async () => {
    await storePetrolVehicle();
    addStation('Village', 1850, { grade: 'sp95' });
    addStation('Ville', 1750, { grade: 'e10', lat: 45.78 });
    await openFuelMap();
    const [firstRow] = await screen.findAllByTestId('place-row');
    expect(firstRow).toHaveTextContent(/Village.*1,850.*SP95/);
  });

  test('"cheapest first" sorts by SP95 where no station sells E10', async () => {
    await storePetrolVehicle();
    addStation('Village', 1850, { grade: 'sp95' });
    await openFuelMap();
    await screen.findByTestId('place-row');
    await pressByRole('checkbox', 'Moins cher d’abord');
    expect(screen.getByRole('checkbox', { name: 'SP95' })).toBeChecked();
  });

  test('a price over 7 days old is marked', async () => {
    addStation('Ancienne', 1700, { ageMs: 8 * DAY_MS });
    await openFuelMap();
    expect(await screen.findByText('Prix peut-être dépassé')).toBeVisible();
  });

  test('a cluster shows a fresh price before a cheaper outdated one', async () => {
    addStation('Ancienne', 1500, { ageMs: 8 * DAY_MS });
    addStation('Récente', 1800);
    await openFuelMap();
    expect(
      await screen.findByLabelText(/^Récente, 1,80\s€, \+1 autre lieu/)
    ).toBeVisible();
  });

  test('a cluster at one spot lists its places', async () => {
    addStation('Nord', 1700);
    addStation('Sud', 1800);
    await openFuelMap();
    fireEvent.press(await screen.findByLabelText(/1 autre lieu/));
    expect(await screen.findByText('2 lieux à cet endroit')).toBeVisible();
  });

  test('an empty area can be widened up to 50 km', async () => {
    addStation('Lointaine', 1700, { lat: 46.1 });
    await openFuelMap();
    for (const radiusKm of [10, 25, 50])
      await pressButton(new RegExp(`Élargir à ${radiusKm}`));
    expect(await screen.findByText('Lointaine')).toBeVisible();
  });

  test('a truncated result says so', async () => {
    for (let index = 0; index <= 500; index++) addStation('Station', 1700);
    await openFuelMap();
    expect(await screen.findByText(/500 premiers résultats/)).toBeVisible();
  });

  test('"search this area" searches the bounds that the user moved to', async () => {
    addStation('Vieux-Port', 1700, MARSEILLE);
    await openFuelMap();
    await screen.findByText(/Rien à moins de/);
    const bounds = { north: 43.32, south: 43.28, east: 5.4, west: 5.36 };
    fireEvent(screen.getByTestId('map'), 'boundsChange', bounds, true);
    await pressButton('Chercher dans cette zone');
    expect(await screen.findByText('Vieux-Port')).toBeVisible();
  });
});

describe('position', () => {
  test('"Near me" asks for an address when location is denied', async () => {
    app.device.getPosition.mockResolvedValue({ status: 'denied' });
    await openFuelMap();
    await screen.findByText('Saisir une adresse');
    await pressButton('Autour de moi');
    expect(await screen.findByLabelText('Ville ou adresse')).toBeVisible();
  });

  test('the search starts once location is allowed in the system settings', async () => {
    addStation('Proche', 1899);
    const availableResult = await app.device.getPosition();
    app.device.getPosition.mockResolvedValue({ status: 'denied' });
    await openFuelMap();
    await screen.findByText('Saisir une adresse');
    app.device.getPosition.mockResolvedValue(availableResult);
    app.returnToForeground();
    expect(await screen.findByText('Proche')).toBeVisible();
  });

  test('a late position does not replace the chosen destination', async () => {
    let resolvePosition;
    app.device.getPosition.mockReturnValue(
      new Promise(resolve => (resolvePosition = resolve))
    );
    await openFuelMap();
    await selectMarseille();
    await act(async () =>
      resolvePosition({
        status: 'available',
        position: { lat: 45.764, lng: 4.8357 },
        accuracyM: 10,
      })
    );
    await screen.findByLabelText('Votre position');
    expect(screen.getByRole('button', { name: /Marseille/ })).toBeVisible();
  });
});

describe('offline', () => {
  test('the destination search is disabled', async () => {
    app.setOffline(true);
    await openFuelMap();
    await screen.findByText('Vous êtes hors ligne');
    expect(
      screen.getByRole('button', { name: 'Ville ou adresse' })
    ).toBeDisabled();
  });

  test('the search runs when the network returns', async () => {
    addStation('Proche', 1899);
    app.setOffline(true);
    await openFuelMap();
    await screen.findByText('Vous êtes hors ligne');
    app.setOffline(false);
    expect(await screen.findByText('Proche')).toBeVisible();
  });
});

describe('destination search', () => {
  test('submitting the text selects its best result', async () => {
    addStation('Vieux-Port', 1700, MARSEILLE);
    await openFuelMap();
    await pressButton('Ville ou adresse');
    await fillField('Ville ou adresse', 'marseille');
    fireEvent(screen.getByLabelText('Ville ou adresse'), 'submitEditing');
    expect(await screen.findByText('Vieux-Port')).toBeVisible();
  });

  test('a recent search outlasts a restart', async () => {
    await openFuelMap();
    await selectMarseille();
    await app.restart();
    await openTab('Carte');
    await pressButton('Ville ou adresse');
    expect(await screen.findByText('Marseille')).toBeVisible();
  });

  test('signing out removes the searched destinations', async () => {
    await app.storeSession(app.server.auth.createSubscriber());
    await openFuelMap();
    await selectMarseille();
    await openTab('Menu');
    await pressButton('Se déconnecter');
    await waitFor(() =>
      expect(screen.queryAllByText('Se déconnecter').length).toBe(0)
    );
    await openTab('Carte');
    await pressButton('Ville ou adresse');
    expect(await screen.findByText(/Une ville, un code postal/)).toBeVisible();
  });
});
