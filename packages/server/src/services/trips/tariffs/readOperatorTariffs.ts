// Reads the CSV layout that APRR and AREA publish, for stations already loaded.

import { RowError } from '../../imports/errors';
import type { Reporter } from '../../imports/reporter';
import { parsePrices, readTariffFile, type TariffSet } from './readTariffFile';
import { sharesBooth, toStationKey, type Station } from './stations';

const PRICE_COLUMNS = [
  'tarif_classe_1',
  'tarif_classe_2',
  'tarif_classe_3',
  'tarif_classe_4',
  'tarif_classe_5',
] as const;

const LAYOUT = {
  requiredColumns: [
    'id_gare_entree',
    'libelle_gare_entree',
    'id_gare_sortie',
    'libelle_gare_sortie',
    ...PRICE_COLUMNS,
  ],
} as const;

function indexStations(
  stations: Station[],
  field: 'name' | 'osmName'
): Map<string, Station[]> {
  const stationsByKey = new Map<string, Station[]>();
  for (const station of stations) {
    const key = toStationKey(station[field]);
    stationsByKey.set(key, [...(stationsByKey.get(key) ?? []), station]);
  }
  return stationsByKey;
}

/** A mainline barrier's operator_ref is its name or empty, and excludes no id. */
function matchesRef({ operatorRef }: Station, ref: string): boolean {
  const storedNumber = parseFloat(operatorRef);
  return Number.isNaN(storedNumber) || storedNumber === parseFloat(ref);
}

/** Operators' ids collide, so a station must match by name as well. */
function createStationMatcher(stations: Station[]) {
  const closedStations = stations.filter(({ kind }) => kind === 'closed');
  const indexes = [
    indexStations(closedStations, 'name'),
    indexStations(closedStations, 'osmName'),
  ];
  return (ref: string, name: string): string => {
    for (const stationsByKey of indexes) {
      const [match, ...others] = (
        stationsByKey.get(toStationKey(name)) ?? []
      ).filter(station => matchesRef(station, ref));
      if (!match) continue;
      if (others.every(other => sharesBooth(match, other))) return match.id;
      throw new RowError(
        `is ambiguous: ${others.length + 1} stations have this name and id`
      );
    }
    throw new RowError('matches no loaded closed station by name and id');
  };
}

/** Adds the file's tariffs to `tariffs`. */
export function readOperatorTariffs(
  filePath: string,
  stations: Station[],
  tariffs: TariffSet,
  reporter: Reporter
): Promise<void> {
  const matchStation = createStationMatcher(stations);
  return readTariffFile(filePath, reporter, LAYOUT, row => {
    const entryStationId = row.parse('libelle_gare_entree', name =>
      matchStation(row.getText('id_gare_entree'), name)
    );
    const exitStationId = row.parse('libelle_gare_sortie', name =>
      matchStation(row.getText('id_gare_sortie'), name)
    );
    const pricesCents = parsePrices(row, PRICE_COLUMNS);
    if (entryStationId === exitStationId) return;
    tariffs.addRow({ entryStationId, exitStationId, pricesCents });
  });
}
