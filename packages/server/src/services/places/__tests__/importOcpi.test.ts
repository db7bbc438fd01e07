import { describe, expect, test } from 'vitest';
import { formatCsv, withTempFile } from '../../../__tests__/support/tempFiles';
import { buildEvse, buildIrveRow, buildLocation } from './support/feedFixtures';
import { startPlacesServer } from './support/placesServer';

const { server, searchPlaces, getOnlyPlace } = await startPlacesServer();

const DISTANT_LOCATION = buildLocation({
  id: 'L2',
  coordinates: { latitude: 47.4, longitude: 5.1 },
  evses: [buildEvse({ evse_id: 'FR*WAT*E2' })],
});

function importLocations(locations: object[], ...options: string[]) {
  return server.runImport('ocpi', JSON.stringify(locations), ...options);
}

function buildTariff(component: object, overrides: object = {}) {
  return {
    id: 'T1',
    currency: 'EUR',
    elements: [{ price_components: [{ type: 'ENERGY', ...component }] }],
    ...overrides,
  };
}

async function importPricedDetails(
  tariffs: object[],
  location = buildLocation()
) {
  await withTempFile(JSON.stringify({ data: tariffs }), file =>
    importLocations([location], '--tariffs', file)
  );
  return (await getOnlyPlace('ev')).details;
}

describe('locations', () => {
  test.each([
    ['a response', { data: [buildLocation()] }],
    ['a response with one location', { data: buildLocation() }],
    ['a bare location', buildLocation()],
  ])('reads %s', async (_, content) => {
    await server.runImport('ocpi', JSON.stringify(content));

    expect((await getOnlyPlace('ev')).name).toBe('Wattelia Gare');
  });

  test.each([
    [{}, 11],
    [{ max_voltage: 400, max_amperage: 32 }, 22.2],
    [{ power_type: 'DC', voltage: 500, amperage: 100 }, 50],
    [{ max_electric_power: 7400 }, 7.4],
  ])('computes the power of connector %o', async (connector, expectedKw) => {
    await importLocations([
      buildLocation({ evses: [buildEvse({}, connector)] }),
    ]);

    expect((await getOnlyPlace('ev')).details.maxPowerKw).toBe(expectedKw);
  });

  test.each([
    { publish: false },
    { evses: [buildEvse({ status: 'REMOVED' })] },
  ])('leaves out location %#', async overrides => {
    await importLocations([buildLocation(overrides), DISTANT_LOCATION]);

    expect((await getOnlyPlace('ev')).lat).toBe(47.4);
  });

  test('keeps two locations that reuse an EVSE id', async () => {
    await importLocations([
      buildLocation(),
      { ...DISTANT_LOCATION, evses: [buildEvse()] },
    ]);

    expect(await searchPlaces('ev')).toHaveLength(2);
  });

  test('reads a status time without a zone as UTC', async () => {
    await importLocations([
      buildLocation({
        evses: [buildEvse({ last_updated: '2026-07-02T09:30:00' })],
      }),
    ]);

    expect((await getOnlyPlace('ev')).availability?.updatedAt).toBe(
      '2026-07-02T09:30:00.000Z'
    );
  });

  test('replaces only the networks in the file', async () => {
    const otherNetwork = {
      ...DISTANT_LOCATION,
      country_code: 'BE',
      party_id: 'FUL',
    };
    await importLocations([otherNetwork]);
    await importLocations([buildLocation()], '--replace');

    expect(await searchPlaces('ev')).toHaveLength(2);
  });
});

describe('tariffs', () => {
  test('keeps the currency', async () => {
    const details = await importPricedDetails([
      buildTariff({ price: 0.59 }, { currency: 'CHF' }),
    ]);

    expect(details.evPrice).toBe('0,59\u00a0CHF/kWh (HT)');
    expect(details.evTariff).toMatchObject({
      currency: 'CHF',
      perKwhMilli: 590,
    });
  });

  test('adds a stated VAT rate', async () => {
    const { evTariff } = await importPricedDetails([
      buildTariff({ price: 0.325, vat: 20 }),
    ]);

    expect(evTariff).toMatchObject({ perKwhMilli: 390, includesVat: true });
  });

  test('a zero tariff is free', async () => {
    expect(
      (await importPricedDetails([buildTariff({ price: 0 })])).isFree
    ).toBe(true);
  });

  test('an expired tariff gives no price', async () => {
    const details = await importPricedDetails([
      buildTariff({ price: 0 }, { end_date_time: '2026-01-01T00:00:00Z' }),
    ]);

    expect(details).toMatchObject({ evPrice: null, isFree: false });
  });

  test('an off-peak price is a starting price', async () => {
    const elements = [
      {
        price_components: [{ type: 'ENERGY', price: 0.2 }],
        restrictions: { start_time: '22:00' },
      },
      { price_components: [{ type: 'ENERGY', price: 0.4 }] },
    ];
    const { evTariff } = await importPricedDetails([
      buildTariff({}, { elements }),
    ]);

    expect(evTariff).toMatchObject({ perKwhMilli: 200, isStartingPrice: true });
  });

  test('a fee that starts after a delay states it', async () => {
    const elements = [
      {
        price_components: [{ type: 'TIME', price: 6 }],
        restrictions: { min_duration: 2700 },
      },
    ];
    const details = await importPricedDetails([buildTariff({}, { elements })]);

    expect(details.evTariff?.chargingFeeDelayMin).toBe(45);
    expect(details.evPrice).toContain('/h, au-delà de 45\u00a0min de session');
  });

  test('an idle fee with several tiers is a starting price', async () => {
    const elements = [
      {
        price_components: [{ type: 'PARKING_TIME', price: 12 }],
        restrictions: { max_duration: 14_400 },
      },
      { price_components: [{ type: 'PARKING_TIME', price: 3 }] },
    ];
    const { evTariff } = await importPricedDetails([
      buildTariff({}, { elements }),
    ]);

    expect(evTariff?.isStartingPrice).toBe(true);
  });

  test('a tariff id belongs to its party', async () => {
    const party = { country_code: 'FR', party_id: 'WAT' };
    const { evTariff } = await importPricedDetails(
      [
        buildTariff({ price: 0.5 }, party),
        buildTariff({ price: 0.1 }, { ...party, party_id: 'FUL' }),
      ],
      buildLocation({
        ...party,
        evses: [buildEvse({}, { tariff_ids: ['T1'] })],
      })
    );

    expect(evTariff?.perKwhMilli).toBe(500);
  });
});

describe('a network in both IRVE and OCPI', () => {
  test.each([
    [
      'point id',
      { nom_enseigne: 'Supermarché', coordonneesXY: '[5.042, 47.32]' },
    ],
    [
      'name',
      { id_pdc_itinerance: 'FRWATE9', coordonneesXY: '[5.0403, 47.32]' },
    ],
  ])('is one place when matched by %s', async (_, overrides) => {
    await importLocations([buildLocation()]);
    await server.runImport('ev', formatCsv([buildIrveRow(overrides)]));

    expect((await getOnlyPlace('ev')).name).toBe('Wattelia Gare');
  });

  test('shows the IRVE place again once OCPI drops it', async () => {
    await server.runImport('ev', formatCsv([buildIrveRow()]));
    await importLocations([buildLocation(), DISTANT_LOCATION]);
    await importLocations([DISTANT_LOCATION]);

    expect(await searchPlaces('ev', { radius: 100 })).toMatchObject([
      { name: 'Gare' },
    ]);
  });
});
