// Looks typed words up in the vocabulary, with their completions and typos.

import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { listExpansions, toIndexWord } from '../words';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE_PATTERN = /^[a-z]{2,40}$/;
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const MAX_COMPLETION_COUNT = 40;

export interface Token {
  text: string;
  /** The index words that `text` spells or abbreviates. */
  forms: string[];
  /** True for the last word, which may be half typed. */
  isPrefix: boolean;
  /** The most frequent index words that start with a prefix. */
  completions: string[];
  hasMoreCompletions: boolean;
  /** The index words one typo away. */
  corrections: string[];
  /** How many streets have one of `forms`. */
  streetCount: number;
}

interface VocabularyEntry {
  word: string;
  streetCount: number;
}

/** Lists each deletion, transposition, substitution and insertion. */
export function listSingleEdits(word: string): string[] {
  if (!CORRECTABLE_PATTERN.test(word)) return [];
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
    }
  }
  edits.delete(word);
  return [...edits];
}

async function getStreetCounts(db: Database, words: string[]) {
  const { rows } = await sql<VocabularyEntry>`
    select word, street_count from geocoding_words
    where word = any (array(select string_to_table(${words.join(' ')}, ' ')))`.execute(
    db
  );
  return new Map(rows.map(row => [row.word, row.streetCount]));
}

async function findCompletions(db: Database, prefixes: string[]) {
  // "{" follows "z" in the column's collation.
  const { rows } = await sql<VocabularyEntry>`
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

/** Completes a half-typed word that has a typo: "marsie" gives "marseille". */
async function findCorrectedCompletions(db: Database, prefix: string) {
  const edits = listSingleEdits(prefix);
  return prefix.length >= MIN_CORRECTED_PREFIX_LENGTH && edits.length > 0
    ? findCompletions(db, edits)
    : [];
}

export async function resolveTokens(
  db: Database,
  words: string[]
): Promise<Token[]> {
  const lastWord = words.at(-1) ?? '';
  const spellings = words.map(text => ({
    text,
    forms: [...new Set([toIndexWord(text), ...listExpansions(text)])],
    edits: listSingleEdits(text),
  }));
  const [streetCounts, completions] = await Promise.all([
    getStreetCounts(
      db,
      spellings.flatMap(({ forms, edits }) => [...forms, ...edits])
    ),
    findCompletions(db, [lastWord]),
  ]);
  const correctedCompletions =
    completions.length === 0
      ? await findCorrectedCompletions(db, lastWord)
      : [];

  return spellings.map(({ text, forms, edits }, index) => {
    const isPrefix = index === words.length - 1;
    const corrections = new Set([
      ...edits.filter(edit => streetCounts.has(edit)),
      ...(isPrefix ? correctedCompletions : []),
    ]);
    return {
      text,
      forms,
      isPrefix,
      completions: isPrefix ? completions : [],
      hasMoreCompletions:
        isPrefix && completions.length === MAX_COMPLETION_COUNT,
      corrections: [...corrections],
      streetCount: forms.reduce(
        (sum, form) => sum + (streetCounts.get(form) ?? 0),
        0
      ),
    };
  });
}
