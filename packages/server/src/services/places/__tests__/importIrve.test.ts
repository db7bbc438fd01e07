import { describe, expect, test } from 'vitest';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import { buildIrveRow } from './support/feedFixtures';
import { NOW, startPlacesServer } from './support/placesServer';

const { server, searchPlaces, getOnlyPlace } = await startPlacesServer();

function importPoints(...rows: Record<string, string>[]) {
  const fullRows = rows.map((row, index) =>
    buildIrveRow({ id_pdc_itinerance: `FRWATE${index + 1}`, ...row })
  );
  return server.runImport('ev', formatCsv(fullRows));
}

function importStatuses(...rows: Record<string, string>[]) {
  const fullRows = rows.map((row, index) => ({
    id_pdc_itinerance: `FR*WAT*E${index + 1}`,
    etat_pdc: 'en_service',
    occupation_pdc: 'libre',
    horodatage: NOW,
    ...row,
  }));
  return server.runImport('ev-status', formatCsv(fullRows));
}

describe('import ev', () => {
  test('points of one network a few metres apart are one place', async () => {
    await importPoints(
      {},
      { nom_enseigne: 'WATTELIA', coordonneesXY: '[5.04005, 47.32005]' }
    );

    expect((await getOnlyPlace('ev')).details.evPoints).toBe(2);
  });

  test.each<Record<string, string>>([
    { nom_enseigne: 'Fulgora' },
    { coordonneesXY: '[5.041, 47.32]' },
  ])('a point with %o is another place', async difference => {
    await importPoints({}, difference);

    expect(await searchPlaces('ev')).toHaveLength(2);
  });

  test.each([
    ['Wattelia/QXJTRB', 'Wattelia · Rue des Forges'],
    ['Réseau 21/FR*WAT*P21231*A', 'Réseau 21 · Rue des Forges'],
    ['Wattelia/40', 'Wattelia · Rue des Forges'],
    ['Z2061', 'Wattelia · Rue des Forges'],
    ['', 'Wattelia · Rue des Forges'],
    ['Mairie/Médiathèque', 'Mairie/Médiathèque'],
    ['CHALON S/SAONE', 'CHALON S/SAONE'],
    ['Parking P12', 'Parking P12'],
  ])('names the station "%s" "%s"', async (stationName, expectedName) => {
    await importPoints({
      nom_station: stationName,
      nom_enseigne: 'Wattelia',
      adresse_station: '7A Rue des Forges, Dijon 21000 France',
    });

    expect((await getOnlyPlace('ev')).name).toBe(expectedName);
  });

  test('keeps a point whose update date has a mistyped year', async () => {
    await importPoints({ date_maj: '0023-06-12' });

    expect(await searchPlaces('ev')).toHaveLength(1);
  });

  test('keeps the power of each connector type', async () => {
    await importPoints(
      {},
      {
        prise_type_2: '0',
        prise_type_combo_ccs: 'TRUE',
        puissance_nominale: '150',
      }
    );

    expect((await getOnlyPlace('ev')).details.connectorGroups).toEqual([
      { connector: 'type2', pointCount: 1, maxPowerKw: 22 },
      { connector: 'ccs', pointCount: 1, maxPowerKw: 150 },
    ]);
  });

  test('an AC socket does not take the power of the DC cable beside it', async () => {
    await importPoints({
      prise_type_combo_ccs: '1',
      puissance_nominale: '150',
    });

    expect(
      await searchPlaces('ev', { connector: 'type2', minPowerKw: 50 })
    ).toEqual([]);
  });

  test("an AC socket on its own row does not take its DC cabinet's power", async () => {
    await importPoints(
      { puissance_nominale: '180' },
      {
        puissance_nominale: '180',
        prise_type_2: '0',
        prise_type_combo_ccs: '1',
      }
    );

    expect((await getOnlyPlace('ev')).details.connectorGroups).toEqual([
      { connector: 'type2', pointCount: 1, maxPowerKw: 43 },
      { connector: 'ccs', pointCount: 1, maxPowerKw: 180 },
    ]);
  });

  test('of two sources, the one updated later shows', async () => {
    await importPoints({ puissance_nominale: '11', date_maj: '2026-07-01' });
    const olderRow = buildIrveRow({
      id_pdc_itinerance: 'FRWATE1',
      date_maj: '2026-06-01',
    });
    await server.runImport('ev', formatCsv([olderRow]), '--source', 'partial');

    expect((await getOnlyPlace('ev')).details.maxPowerKw).toBe(11);
  });

  test.each([
    ['150000', 150],
    ['7,4', 7.4],
    ['0', null],
  ])('reads the power %s', async (text, expectedKw) => {
    await importPoints({ puissance_nominale: text });

    expect((await getOnlyPlace('ev')).details.maxPowerKw).toBe(expectedKw);
  });

  test('the newer row of a repeated point holds', async () => {
    await importPoints(
      { puissance_nominale: '11' },
      { id_pdc_itinerance: 'FRWATE1', date_maj: '2025-01-01' }
    );

    expect((await getOnlyPlace('ev')).details).toMatchObject({
      evPoints: 1,
      maxPowerKw: 11,
    });
  });

  test('points without an id are all counted', async () => {
    const row = { id_pdc_itinerance: 'Non concerné' };
    await importPoints(row, row);

    expect((await getOnlyPlace('ev')).details.evPoints).toBe(2);
  });

  test.each(['', '0', 'Inconnu', 'FR*S61_GA'])(
    'the price "%s" is unknown, not free',
    async tarification => {
      await importPoints({ tarification });

      expect((await getOnlyPlace('ev')).details).toMatchObject({
        evPrice: null,
        isFree: false,
      });
    }
  );

  test('a place keeps its id when its network is renamed and its position corrected', async () => {
    await importPoints({});
    const { id } = await getOnlyPlace('ev');
    const correction = {
      nom_enseigne: 'Fulgora',
      coordonneesXY: '[5.05, 47.33]',
    };

    await importPoints(correction);
    await importPoints(correction);

    expect(await getOnlyPlace('ev')).toMatchObject({ id, lat: 47.33 });
  });
});

describe('import ev-status', () => {
  test('counts as available only the free points in service', async () => {
    await importPoints({}, {}, {}, {});
    await importStatuses(
      {},
      { occupation_pdc: 'occupe' },
      { etat_pdc: 'hors_service' },
      { occupation_pdc: 'inconnu' }
    );

    expect((await getOnlyPlace('ev')).availability).toEqual({
      availablePoints: 1,
      reportingPoints: 3,
      updatedAt: NOW,
    });
  });

  test('a status expires after one hour', async () => {
    await importPoints({});
    await importStatuses({});

    server.setTime('2026-07-02T10:59:59Z');
    expect((await getOnlyPlace('ev')).availability).not.toBeNull();
    server.setTime('2026-07-02T11:00:00Z');
    expect((await getOnlyPlace('ev')).availability).toBeNull();
  });

  test('an older status does not replace a newer one', async () => {
    await importPoints({});
    await importStatuses({ occupation_pdc: 'occupe' });
    await importStatuses({ horodatage: '2026-07-02T09:50:00Z' });

    expect((await getOnlyPlace('ev')).availability?.availablePoints).toBe(0);
  });

  test('rejects a status from the future', async () => {
    const result = await importStatuses(
      {},
      { horodatage: '2026-07-03T10:00:00Z' }
    );

    expect(result.output).toMatch(/line 3: .* is in the future/);
  });
});
