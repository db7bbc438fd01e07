import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../db/database';
import { readCsv } from '../../imports/readCsv';
import type { Counts, Reporter } from '../../imports/reporter';
import { importPlaces } from '../pipeline/importPlaces';
import {
  CAR_PARK_SOURCE,
  OPTIONAL_COLUMNS,
  parseCarParkRow,
  REQUIRED_COLUMNS,
  type OperatorFields,
} from './parseCarParkRow';

async function loadOperatorFields(
  db: Database
): Promise<Map<string, OperatorFields>> {
  const { rows } = await sql<OperatorFields & { sourceRef: string }>`
    select * from (
      select source_ref, tag_compatible as is_tag_accepted, barrier_ref,
        details ->> 'intercomPhone' as intercom_phone
      from places where source = ${CAR_PARK_SOURCE}
    ) as car_park
    where is_tag_accepted or coalesce(barrier_ref, intercom_phone) is not null`.execute(
    db
  );
  return new Map(rows.map(row => [row.sourceRef, row]));
}

/** Merges car parks by BNLS id. None is ever removed. */
export function importCarParks(
  context: ServerContext,
  file: string,
  reporter: Reporter
): Promise<Counts> {
  return importPlaces(context, {}, async ({ db, stagePlaces }) => {
    const savedFieldsById = await loadOperatorFields(db);
    await stagePlaces(
      readCsv(file, reporter, {
        requiredColumns: REQUIRED_COLUMNS,
        optionalColumns: OPTIONAL_COLUMNS,
        refusesTruncatedFile: true,
        parseRow: row => parseCarParkRow(row, savedFieldsById),
      })
    );
    return { replacedSources: [] };
  });
}
