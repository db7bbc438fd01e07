// Reads a set in OpenTollData's layout: stations, closed pairs and open barriers.

import { normalizeSearchText } from '@voiela/shared';
import type { CsvRow } from '../../imports/csvRow';
import { RowError } from '../../imports/errors';
import { parseText } from '../../imports/parseValues';
import type { Reporter } from '../../imports/reporter';
import type { OpenTollDataFiles } from './findTariffFiles';
import { parsePrices, readTariffFile, type TariffSet } from './readTariffFile';
import { resolveStationId, type Station } from './stations';

const PRICE_COLUMNS = [
  'price1',
  'price2',
  'price3',
  'price4',
  'price5',
] as const;

const STATION_LAYOUT = {
  requiredColumns: ['name', 'booth_node_id', 'type'],
  optionalColumns: ['osm_name', 'operator_ref'],
} as const;
const PAIR_LAYOUT = {
  requiredColumns: ['name_from', 'name_to', ...PRICE_COLUMNS],
  isEmptyAllowed: true,
} as const;
const BARRIER_LAYOUT = {
  requiredColumns: ['name', ...PRICE_COLUMNS],
  isEmptyAllowed: true,
} as const;

type StationColumn =
  (typeof STATION_LAYOUT)[keyof typeof STATION_LAYOUT][number];

function parseNodeIds(text: string): number[] {
  const ids = text.split(/[\s[\],]+/).filter(Boolean);
  if (!ids.every(id => /^\d{1,15}$/.test(id))) {
    throw new RowError('is not a list of OpenStreetMap node ids, as [12, 34]');
  }
  return ids.map(Number);
}

function parseKind(text: string): Station['kind'] {
  if (/^open$/i.test(text)) return 'open';
  if (/^closed?$/i.test(text)) return 'closed';
  throw new RowError('is not "open" or "close"');
}

function parseStation(row: CsvRow<StationColumn>): Omit<Station, 'id'> {
  return {
    name: row.parse('name', parseText),
    osmName: row.parseOptional('osm_name', parseText) ?? '',
    operatorRef: row.parseOptional('operator_ref', parseText) ?? '',
    kind: row.parse('type', parseKind),
    nodeIds: row.parseOptional('booth_node_id', parseNodeIds) ?? [],
  };
}

/** Returns the stations by their normalized name. */
async function readStations(
  filePath: string,
  storedStations: Station[],
  reporter: Reporter
): Promise<Map<string, Station>> {
  const stationByName = new Map<string, Station>();
  await readTariffFile(filePath, reporter, STATION_LAYOUT, row => {
    const station = parseStation(row);
    const name = normalizeSearchText(station.name);
    const earlier = stationByName.get(name);
    if (!earlier) {
      const id = resolveStationId(station, storedStations);
      stationByName.set(name, { ...station, id });
    } else if (
      earlier.kind !== station.kind ||
      earlier.nodeIds.join() !== station.nodeIds.join()
    ) {
      throw new RowError('repeats an earlier name with another type or booths');
    }
  });
  return stationByName;
}

/** Adds the set's tariffs to `tariffs`, and returns its stations. */
export async function readOpenTollData(
  files: OpenTollDataFiles,
  storedStations: Station[],
  tariffs: TariffSet,
  reporter: Reporter
): Promise<Station[]> {
  const stationByName = await readStations(
    files.stations,
    storedStations,
    reporter
  );
  const createIdParser = (kind: Station['kind']) => (name: string) => {
    const station = stationByName.get(normalizeSearchText(name));
    if (station?.kind === kind) return station.id;
    throw new RowError(`is not among the ${kind} stations of toll_info`);
  };
  const parseClosedId = createIdParser('closed');
  const parseOpenId = createIdParser('open');

  await readTariffFile(files.pairs, reporter, PAIR_LAYOUT, row => {
    const entryStationId = row.parse('name_from', parseClosedId);
    const exitStationId = row.parse('name_to', parseClosedId);
    const pricesCents = parsePrices(row, PRICE_COLUMNS);
    // A station paired with itself is the U-turn fare, which no route incurs.
    if (entryStationId === exitStationId) return;
    tariffs.addRow({ entryStationId, exitStationId, pricesCents });
  });
  await readTariffFile(files.barriers, reporter, BARRIER_LAYOUT, row => {
    const id = row.parse('name', parseOpenId);
    const pricesCents = parsePrices(row, PRICE_COLUMNS);
    tariffs.addRow({ entryStationId: id, exitStationId: id, pricesCents });
  });
  return [...stationByName.values()];
}
