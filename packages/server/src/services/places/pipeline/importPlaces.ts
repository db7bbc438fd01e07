// The pipeline of every place import: stream, stage, check and swap in one
// transaction. Searches read the old places until it commits.

import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import {
  runBulkTransaction,
  type BulkTransaction,
} from '../../../db/bulkTransaction';
import type { Counts } from '../../imports/reporter';
import { checkStagedPlaces } from './checkStagedPlaces';
import { markDuplicates } from './markDuplicates';
import { buildStagedRow, STAGED_COLUMNS, type PlaceInput } from './placeInput';
import { swapStagedPlaces } from './swapStagedPlaces';

type PlaceStream = AsyncIterable<PlaceInput> | Iterable<PlaceInput>;

export interface ReplaceOption {
  /** Allows the import to remove over half of the places that it replaces. */
  replace?: boolean;
}

export interface SourceOptions extends ReplaceOption {
  /** The set of places that the import replaces. Default: the command's name. */
  source?: string;
}

export interface PlaceStaging extends BulkTransaction {
  /** May be called several times. Of places with one key, the last holds. */
  stagePlaces: (places: PlaceStream) => Promise<number>;
}

interface StagingResult {
  /** Places of these sources that were not staged are removed. */
  replacedSources: string[];
  counts?: Counts;
}

/** The command is part of the key, so that no command replaces another's places. */
export function buildSourceKey(command: string, name = command): string {
  return `${command}:${name}`;
}

async function* buildStagedRows(places: PlaceStream) {
  for await (const place of places) yield buildStagedRow(place);
}

export function importPlaces(
  { pool }: ServerContext,
  { replace = false }: ReplaceOption,
  stage: (staging: PlaceStaging) => Promise<StagingResult>
): Promise<Counts> {
  return runBulkTransaction(pool, 'import places', async transaction => {
    const { db, copyRows } = transaction;
    await sql`
      set local jit = off;
      set local work_mem = '32MB';
      create temp table staged_places on commit drop as
        select ${sql.raw(STAGED_COLUMNS)} from places with no data;
      alter table staged_places add row_number serial`.execute(db);

    const { replacedSources, counts } = await stage({
      ...transaction,
      stagePlaces: places =>
        copyRows(`staged_places (${STAGED_COLUMNS})`, buildStagedRows(places)),
    });
    const stagedCounts = await checkStagedPlaces(db, replacedSources, replace);
    const swapCounts = await swapStagedPlaces(db);
    await markDuplicates(db);
    return { ...counts, ...stagedCounts, ...swapCounts };
  });
}
