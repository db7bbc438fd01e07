import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import type { Counts, Reporter } from '../../imports/reporter';
import { buildChargingPlace } from '../charging/buildChargingPlace';
import { saveStatuses } from '../charging/saveStatuses';
import { stageChargePoints } from '../charging/stageChargePoints';
import type { JsonObject } from '../parsing/looseValues';
import { parseRecords } from '../parsing/parseRecords';
import { readJsonItems } from '../parsing/readJsonItems';
import {
  buildSourceKey,
  importPlaces,
  type ReplaceOption,
} from '../pipeline/importPlaces';
import { loadTariffs, type TariffIndex } from './loadTariffs';
import { getNetworkKey, parseLocation } from './parseLocation';

/** Above any IRVE place's: a network's own data is fresher than the national file. */
const OCPI_PRECEDENCE = 10_000_000;

const STAGED_STATUS_QUERY = sql`
  select id, status."isAvailable", status."observedAt"
  from staged_points, json_to_record(point::json) as content (id text, status json),
    json_to_record(content.status)
      as status ("isAvailable" boolean, "observedAt" timestamptz)
  where status."observedAt" is not null`;

export interface OcpiImportOptions extends ReplaceOption {
  /** A JSON file of the OCPI tariffs that the connectors refer to. */
  tariffs?: string;
}

/** Imports OCPI locations, replacing the places of each network in the file. */
export async function importOcpi(
  context: ServerContext,
  file: string,
  reporter: Reporter,
  options: OcpiImportOptions = {}
): Promise<Counts> {
  const tariffIndex = options.tariffs
    ? await loadTariffs(options.tariffs, reporter, context.getCurrentTime())
    : (new Map() as TariffIndex);
  const replacedSources = new Set<string>();
  const counts = {
    locations: 0,
    'locations without a public point': 0,
    'tariff ids': tariffIndex.size,
  };

  function parseItem(location: JsonObject) {
    const networkKey = getNetworkKey(location);
    const source = buildSourceKey('ocpi', networkKey);
    const points = parseLocation(
      location,
      source,
      tariffIndex,
      context.getCurrentTime()
    );
    // Unnamed networks share a source, so replacing it could remove another's.
    if (networkKey) replacedSources.add(source);
    counts.locations += 1;
    if (points.length === 0) counts['locations without a public point'] += 1;
    return points;
  }

  return importPlaces(context, options, async staging => {
    const points = parseRecords(
      readJsonItems(file, 'data'),
      reporter,
      parseItem
    );
    const pointCounts = await stageChargePoints(
      staging,
      points,
      spot => buildChargingPlace(spot, OCPI_PRECEDENCE),
      reporter
    );
    await saveStatuses(staging.db, STAGED_STATUS_QUERY);
    return {
      replacedSources: [...replacedSources],
      counts: { ...counts, ...pointCounts },
    };
  });
}
