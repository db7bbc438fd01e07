import type { Database } from '../../../db/database';
import { isNumeric, isStopWord, toIndexWord } from '../words';
import { getStreetCounts } from './vocabulary';

function listSplits(word: string): string[][] {
  return Array.from({ length: word.length - 1 }, (_item, index) => [
    word.slice(0, index + 1),
    word.slice(index + 1),
  ]);
}

/**
 * Splits the first unknown word into the most frequent pair of known words:
 * "victorhugo". Returns the whole text, or null if there is no such pair.
 */
export async function restoreMissingSpace(
  db: Database,
  words: string[]
): Promise<string | null> {
  const streetCounts = await getStreetCounts(
    db,
    [...words, ...words.flatMap(listSplits).flat()].map(toIndexWord)
  );
  const getFrequency = (word: string) =>
    isNumeric(word) || isStopWord(word)
      ? Number.MAX_SAFE_INTEGER
      : (streetCounts.get(toIndexWord(word)) ?? -1);

  const unknownWord = words.find(word => getFrequency(word) < 0);
  if (!unknownWord) return null;
  const [bestSplit] = listSplits(unknownWord)
    .map(parts => ({ parts, frequency: Math.min(...parts.map(getFrequency)) }))
    .filter(({ frequency }) => frequency >= 0)
    .sort((first, second) => second.frequency - first.frequency);
  if (!bestSplit) return null;
  return words
    .flatMap(word => (word === unknownWord ? bestSplit.parts : word))
    .join(' ');
}
