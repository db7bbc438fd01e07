import { sql } from 'kysely';
import type { ServerContext } from '../../../context';
import {
  runBulkTransaction,
  type BulkTransaction,
} from '../../../db/bulkTransaction';
import { countAffectedRows } from '../../../db/countAffectedRows';
import type { Counts } from '../../imports/reporter';
import {
  finalizeIndexes,
  IMPORT_LOCK_NAME,
  updateVocabulary,
} from '../searchIndex';
import { buildBelgianTowns } from './buildBelgianTowns';
import { buildFrenchTowns } from './buildFrenchTowns';
import { loadGeoNamesPlaces } from './geoNames';
import { toTownCopyRow, type Town } from './town';

function* toCopyRows(towns: Town[]) {
  for (const town of towns) yield toTownCopyRow(town);
}

/** Leaves the towns that address files supplied. */
export async function replacePackagedTowns({
  db,
  copyRows,
}: BulkTransaction): Promise<Counts> {
  const places = await loadGeoNamesPlaces();
  const towns = [
    ...buildFrenchTowns(places.filter(place => place.country === 'FR')),
    ...buildBelgianTowns(places.filter(place => place.country === 'BE')),
  ];
  await sql`create temp table staged_towns (like towns) on commit drop`.execute(
    db
  );
  await copyRows('staged_towns', toCopyRows(towns));
  await sql`
    create index on staged_towns (id);
    delete from towns
    where address_municipality_id is null and not exists (
      select from staged_towns staged
      where staged.id = towns.id and staged::text = towns::text
    )`.execute(db);
  const writtenCount = await countAffectedRows(
    db,
    sql`insert into towns select * from staged_towns on conflict do nothing`
  );
  await updateVocabulary(db, sql`select terms, 0 from staged_towns`);
  await finalizeIndexes(db);
  return {
    towns: towns.length,
    'with a position': towns.filter(town => town.lat !== null).length,
    'towns written': writtenCount,
  };
}

export function importTowns({ pool }: ServerContext): Promise<Counts> {
  return runBulkTransaction(pool, IMPORT_LOCK_NAME, replacePackagedTowns);
}
