import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@voiela/shared';
import {
  openTab,
  pressButton,
  pressByRole,
  setUpApp,
} from './support/setUpApp';

const app = setUpApp();
const CHIP_BY_KIND = {
  car_park: 'Parkings badge',
  partner_parking: 'À réserver',
  ev: 'Recharge',
  fuel: 'Carburant',
  car_wash: 'Lavage',
};
const EV_TARIFF = {
  currency: 'CHF',
  perKwhMilli: 595,
  perChargingHourMilli: null,
  perIdleHourMilli: null,
  perSessionMilli: null,
  includesVat: true,
  isStartingPrice: false,
};

async function findPlaceRow(kind, overrides = {}) {
  app.server.places.addPlace(kind, overrides);
  await app.launch();
  await openTab('Carte');
  await pressByRole('radio', CHIP_BY_KIND[kind]);
  return screen.findByTestId('place-row');
}

async function openPlace(kind, overrides = {}) {
  fireEvent.press(await findPlaceRow(kind, overrides));
  await screen.findByText('Y aller');
}

function buildAvailability(ageMinutes: number) {
  const updatedAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
  return { availablePoints: 1, reportingPoints: 2, updatedAt };
}

test('a station without prices says that none is published', async () => {
  await openPlace('fuel');
  expect(screen.getByText('Prix non publié')).toBeVisible();
});

test('a grade that is out of stock is marked', async () => {
  await openPlace('fuel', { details: { outOfStockGrades: ['sp98'] } });
  expect(screen.getByText('En rupture de stock')).toBeVisible();
});

test('an idle fee states its delay', async () => {
  const evTariff = {
    ...EV_TARIFF,
    perIdleHourMilli: 6000,
    idleFeeDelayMin: 15,
  };
  await openPlace('ev', { details: { evTariff } });
  expect(screen.getByText(/^Au-delà de 15\smin de session$/)).toBeVisible();
});

test('a charging tariff keeps its currency', async () => {
  await openPlace('ev', { details: { evTariff: EV_TARIFF } });
  expect(screen.getByText(/^0,595\sCHF$/)).toBeVisible();
});

test('a charger status under an hour old is shown', async () => {
  await openPlace('ev', { availability: buildAvailability(30) });
  expect(screen.getByText(/1 point libre sur 2, à/)).toBeVisible();
});

test('a partly reported station gives a minimum of free points', async () => {
  await openPlace('ev', {
    details: { evPoints: 5 },
    availability: buildAvailability(30),
  });
  expect(screen.getByText(/^Au moins 1 point libre, à/)).toBeVisible();
});

test('a partly reported station is not shown as full', async () => {
  await openPlace('ev', {
    details: { evPoints: 5 },
    availability: { ...buildAvailability(30), availablePoints: 0 },
  });
  expect(screen.queryByText(/point libre/)).toBeNull();
});

test('a charger status over an hour old is hidden', async () => {
  await openPlace('ev', { availability: buildAvailability(61) });
  expect(screen.queryByText(/point libre/)).toBeNull();
});

test('a car park shows its height limit', async () => {
  await openPlace('car_park', { details: { maxHeightCm: 190 } });
  expect(screen.getByText(/^1,90\sm$/)).toBeVisible();
});

test('restricted access is marked in the list', async () => {
  const row = await findPlaceRow('ev', {
    details: { isAccessRestricted: true },
  });
  expect(row).toHaveTextContent(/Accès réservé/);
});

test('restricted access is explained in the detail', async () => {
  await openPlace('car_park', { details: { isAccessRestricted: true } });
  expect(screen.getByText(/Accès réservé aux clients/)).toBeVisible();
});

test('a car wash of unknown type says so', async () => {
  await openPlace('car_wash');
  expect(screen.getByText('Non publié')).toBeVisible();
});

test('a place that was already listed opens offline', async () => {
  const row = await findPlaceRow('partner_parking');
  app.setOffline(true);
  fireEvent.press(row);
  expect(await screen.findByText('Parking partenaire')).toBeVisible();
});

test('Navigate says when no app opens the link', async () => {
  app.device.openUrl.mockRejectedValue(new Error('No activity found.'));
  await openPlace('fuel');
  await pressButton('Y aller');
  expect(await screen.findByText(/Aucune application/)).toBeOnTheScreen();
});
