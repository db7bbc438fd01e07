// Reads the table of every word that occurs in a town or street.

import { sql } from 'kysely';
import type { Database } from '../../../db/database';

const MAX_COMPLETION_COUNT = 40;
/** Follows "z" in the column's collation. */
const AFTER_LAST_LETTER = '{';

/**
 * Hides the array's length in a subquery. Knowing it, the planner estimates
 * each of thousands of words, or JIT-compiles a query that takes a millisecond.
 */
function toOpaqueArray(words: string[]) {
  return sql`array(select string_to_table(${words.join(' ')}, ' '))`;
}

/** Maps those of `words` that exist to the number of streets that have them. */
export async function getStreetCounts(
  db: Database,
  words: string[]
): Promise<Map<string, number>> {
  const { rows } = await sql<{ word: string; streetCount: number }>`
    select word, street_count from geocoding_words
    where word = any (${toOpaqueArray(words)})
  `.execute(db);
  return new Map(rows.map(row => [row.word, row.streetCount]));
}

/** Counts the streets of the words that start with `prefix`; null if no word does. */
export async function getPrefixStreetCount(
  db: Database,
  prefix: string
): Promise<number | null> {
  const { rows } = await sql<{ streetCount: number | null }>`
    select sum(street_count) as street_count from geocoding_words
    where word >= ${prefix} and word < ${prefix + AFTER_LAST_LETTER}`.execute(
    db
  );
  return rows[0]?.streetCount ?? null;
}

/** Returns the most frequent words that start with one of `prefixes`. */
export async function findCompletions(
  db: Database,
  prefixes: string[]
): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    select word
    from unnest(${toOpaqueArray(prefixes)}) prefix,
      lateral (
        select word, street_count from geocoding_words
        where word >= prefix and word < prefix || ${AFTER_LAST_LETTER}
        order by street_count desc limit ${MAX_COMPLETION_COUNT}
      ) completions
    order by street_count desc limit ${MAX_COMPLETION_COUNT}`.execute(db);
  return rows.map(row => row.word);
}
