// Reads the table of every word that occurs in a town or street.

import { sql } from 'kysely';
import type { Database } from '../../../db/database';

export const MAX_COMPLETION_COUNT = 40;

/** Maps those of `words` that exist to the number of streets that have them. */
export async function getStreetCounts(
  db: Database,
  words: string[]
): Promise<Map<string, number>> {
  // The subquery spares the planner an estimate for each of thousands of words.
  const { rows } = await sql<{ word: string; streetCount: number }>`
    select word, street_count from geocoding_words
    where word = any (array(select string_to_table(${words.join(' ')}, ' ')))
  `.execute(db);
  return new Map(rows.map(row => [row.word, row.streetCount]));
}

/** Returns the most frequent words that start with one of `prefixes`. */
export async function findCompletions(
  db: Database,
  prefixes: string[]
): Promise<string[]> {
  // "{" follows "z" in the column's collation.
  const { rows } = await sql<{ word: string }>`
    select word
    from string_to_table(${prefixes.join(' ')}, ' ') prefix,
      lateral (
        select word, street_count from geocoding_words
        where word >= prefix and word < prefix || '{'
        order by street_count desc limit ${MAX_COMPLETION_COUNT}
      ) completions
    order by street_count desc limit ${MAX_COMPLETION_COUNT}`.execute(db);
  return rows.map(row => row.word);
}
