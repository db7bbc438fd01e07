import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import {
  runBulkTransaction,
  type BulkTransaction,
} from '../../../db/bulkTransaction';
import type { Counts, Reporter } from '../../imports/reporter';
import { finalizeIndexes, IMPORT_LOCK_NAME } from '../searchIndex';
import { replacePackagedTowns } from '../towns/importTowns';
import { replaceAddressTowns } from './replaceAddressTowns';
import { replaceStreets } from './replaceStreets';
import { stageAddresses } from './stageAddresses';

/** A street is ranked by its town's population, so towns are loaded first. */
async function ensurePackagedTowns(transaction: BulkTransaction) {
  const town = await transaction.db
    .selectFrom('towns')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!town) await replacePackagedTowns(transaction);
}

/** Replaces the addresses of each municipality in `source`, atomically. */
export function importAddresses(
  { pool }: ServerContext,
  source: string,
  reporter: Reporter
): Promise<Counts> {
  return runBulkTransaction(pool, IMPORT_LOCK_NAME, async transaction => {
    const { db } = transaction;
    await sql`
      set local work_mem = '64MB';
      set local cursor_tuple_fraction = 1`.execute(db);
    const addressCount = await stageAddresses(transaction, source, reporter);
    await ensurePackagedTowns(transaction);
    const townCount = await replaceAddressTowns(transaction);
    const streetCount = await replaceStreets(transaction, reporter);
    await sql`
      insert into address_checksums
      select municipality_id, checksum from changed_municipalities
      on conflict (municipality_id) do update
        set checksum = excluded.checksum`.execute(db);
    await finalizeIndexes(db);
    return {
      'addresses read': addressCount,
      'streets written': streetCount,
      'towns written': townCount,
    };
  });
}
