// Index maintenance that both importers run inside their transaction.

import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';

export const IMPORT_LOCK_NAME = 'import geocoding';

/** Adds the words of the `(terms, street_count)` rows of `changes`. */
export async function updateVocabulary(
  db: Database,
  changes: RawBuilder<unknown>
): Promise<void> {
  await sql`
    with changes (terms, street_count) as (${changes})
    insert into geocoding_words (word, street_count)
    select word, sum(street_count)
    from (
      select unnest(tsvector_to_array(ts_filter(terms, '{a,b}'))) as word,
        street_count
      from changes
    ) words
    group by word
    on conflict (word) do update
      set street_count = geocoding_words.street_count + excluded.street_count
      where excluded.street_count <> 0`.execute(db);
}

/** Every search reads a GIN index's pending list in full until it is merged. */
export async function finalizeIndexes(db: Database): Promise<void> {
  await sql`
    select gin_clean_pending_list('towns_terms'),
      gin_clean_pending_list('streets_terms');
    analyze towns (id), streets (municipality_id), geocoding_words`.execute(db);
}
