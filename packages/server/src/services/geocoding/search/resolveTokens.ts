// Looks typed words up in the vocabulary, with their completions and typos.

import type { Database } from '../../../db/database';
import { listExpansions, toIndexWord } from '../words';
import {
  findCompletions,
  getStreetCounts,
  MAX_COMPLETION_COUNT,
} from './vocabulary';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE_PATTERN = /^[a-z]{2,40}$/;
const MIN_CORRECTED_PREFIX_LENGTH = 5;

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
