// Looks typed words up in the vocabulary, with their completions and typos.

import type { Database } from '../../../db/database';
import { isStopWord, listExpansions, toIndexWord } from '../words';
import {
  findCompletions,
  getPrefixStreetCount,
  getStreetCounts,
} from './vocabulary';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE_PATTERN = /^[a-z]{1,40}$/;
/** A shorter last word is more likely unfinished than mistyped. */
const MIN_CORRECTED_LAST_WORD_LENGTH = 3;
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const MIN_BROAD_PREFIX_STREET_COUNT = 25_000;

export interface Token {
  text: string;
  /** The index words that `text` spells or abbreviates. */
  forms: string[];
  /** False if no indexed word matches it as typed. */
  isKnown: boolean;
  /** At most this many streets match it as typed. */
  streetCount: number;
  /** True for the last word, which may be half typed. */
  isPrefix: boolean;
  /** True for a prefix that occurs in a large share of all streets. */
  isBroadPrefix: boolean;
  /** True if a prefix is that frequent as a whole word: "paris", "rue". */
  isFrequentWord: boolean;
  /** The index words one typo away. */
  corrections: string[];
  /** At most this many streets match one of `corrections`. */
  correctedStreetCount: number;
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
    edits:
      text === lastWord && text.length < MIN_CORRECTED_LAST_WORD_LENGTH
        ? []
        : listSingleEdits(text),
  }));
  const [streetCounts, prefixStreetCount] = await Promise.all([
    getStreetCounts(db, [
      lastWord,
      ...spellings.flatMap(({ forms, edits }) => [...forms, ...edits]),
    ]),
    getPrefixStreetCount(db, lastWord),
  ]);
  const correctedCompletions =
    prefixStreetCount === null
      ? await findCorrectedCompletions(db, lastWord)
      : [];
  const isBroad = (prefixStreetCount ?? 0) >= MIN_BROAD_PREFIX_STREET_COUNT;
  const isFrequentWord =
    !isStopWord(lastWord) &&
    (streetCounts.get(lastWord) ?? 0) >= MIN_BROAD_PREFIX_STREET_COUNT;
  const countStreets = (indexWords: string[]) =>
    indexWords.reduce((sum, word) => sum + (streetCounts.get(word) ?? 0), 0);

  return spellings.map(({ text, forms, edits }, index) => {
    const isPrefix = index === words.length - 1;
    const corrections = new Set([
      ...edits.filter(edit => streetCounts.has(edit)),
      ...(isPrefix ? correctedCompletions : []),
    ]);
    const completedStreetCount = isPrefix ? (prefixStreetCount ?? 0) : 0;
    return {
      text,
      forms,
      isKnown:
        forms.some(form => streetCounts.has(form)) ||
        (isPrefix && prefixStreetCount !== null),
      streetCount: countStreets(forms) + completedStreetCount,
      isPrefix,
      isBroadPrefix: isPrefix && isBroad,
      isFrequentWord: isPrefix && isFrequentWord,
      corrections: [...corrections],
      correctedStreetCount: countStreets([...corrections]),
    };
  });
}
