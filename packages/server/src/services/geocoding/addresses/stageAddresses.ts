// Streams an address file into temporary tables. PostgreSQL does the grouping,
// so memory depends on neither the size nor the order of the file.

import { sql } from 'kysely';
import type { BulkTransaction, CopyRow } from '../../../db/bulkTransaction';
import { InputError } from '../../imports/errors';
import { readCsv } from '../../imports/readCsv';
import type { Reporter } from '../../imports/reporter';
import type { Address } from './address';
import { BAN_LAYOUT } from './banLayout';
import { BEST_LAYOUT } from './bestLayout';

async function* readAddressRows(
  source: string,
  reporter: Reporter
): AsyncGenerator<CopyRow> {
  const addresses = readCsv<string, Address>(
    source,
    reporter,
    BAN_LAYOUT,
    BEST_LAYOUT
  );
  for await (const address of addresses) {
    yield [
      address.municipalityId,
      address.postcode,
      JSON.stringify(address.streetNames),
      JSON.stringify(address.municipalityNames),
      JSON.stringify(address.localityNames),
      address.houseNumber,
      address.lat,
      address.lng,
    ];
  }
}

/**
 * Fills `staged_addresses`, and `changed_municipalities` with those whose rows
 * differ from their last import. Returns the address count.
 */
export async function stageAddresses(
  { db, copyRows }: BulkTransaction,
  source: string,
  reporter: Reporter
): Promise<number> {
  await sql`
    create temp table staged_addresses (
      municipality_id text collate "C", postcode text collate "C",
      street_names text collate "C", municipality_names text collate "C",
      locality_names text collate "C", house_number text collate "C",
      lat numeric, lng numeric
    ) on commit drop`.execute(db);
  const addressCount = await copyRows(
    'staged_addresses',
    readAddressRows(source, reporter)
  );
  if (addressCount === 0) {
    throw new InputError('The file has no valid, current address.');
  }
  await sql`
    analyze staged_addresses (municipality_id);
    create temp table changed_municipalities on commit drop as
      select municipality_id, staged.checksum, address_count
      from (
        select municipality_id, count(*) as address_count,
          sum(hashtextextended(staged_addresses::text, 0)) as checksum
        from staged_addresses group by municipality_id
      ) staged
      left join address_checksums previous using (municipality_id)
      where staged.checksum is distinct from previous.checksum;
    analyze changed_municipalities`.execute(db);
  return addressCount;
}
