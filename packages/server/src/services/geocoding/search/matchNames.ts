// Measures how closely typed tokens spell a name.

import { isNumeric, isStopWord, toIndexWords } from '../words';
import { COSTS, findCheapest, MAX_NAME_COST } from './ranking';
import type { Token } from './resolveTokens';
import { isOptionalToken } from './textQueries';

export interface IndexedName {
  name: string;
  words: string[];
}

export interface NameMatch {
  name: string;
  cost: number;
}

export function indexNames(names: string[]): IndexedName[] {
  return names.map(name => ({ name, words: toIndexWords(name) }));
}

function computeWordCost(token: Token, word: string): number {
  if (token.forms.includes(word)) return 0;
  if (token.isPrefix && word.startsWith(token.text)) return COSTS.prefix;
  if (!token.corrections.includes(word)) return Infinity;
  const isCompleted = word.length > token.text.length + 1;
  return COSTS.typo + (isCompleted ? COSTS.prefix : 0);
}

function computeOmissionCost(words: string[], matchedIndexes: number[]) {
  const omittedWords = words.filter(
    (_word, index) => !matchedIndexes.includes(index)
  );
  const articleCount = omittedWords.filter(isStopWord).length;
  const wordCount = omittedWords.length - articleCount;
  const isFirstWordOmitted = words
    .slice(0, Math.min(...matchedIndexes))
    .some(word => !isStopWord(word));
  return (
    articleCount * COSTS.omittedArticle +
    wordCount * COSTS.omittedWord +
    (wordCount > 0 ? COSTS.partialName : 0) +
    (isFirstWordOmitted ? COSTS.omittedFirstWord : 0)
  );
}

function matchName(
  tokens: Token[],
  { name, words }: IndexedName,
  contextWords: string[]
): NameMatch | null {
  const matchedIndexes: number[] = [];
  let cost = 0;
  for (const token of tokens) {
    const wordCosts = words.map((word, index) =>
      matchedIndexes.includes(index) ? Infinity : computeWordCost(token, word)
    );
    const nameCost = Math.min(...wordCosts);
    const otherCost = Math.min(
      ...contextWords.map(
        word => COSTS.contextWord + computeWordCost(token, word)
      ),
      computeSkipCost(token)
    );
    cost += Math.min(nameCost, otherCost);
    if (cost > MAX_NAME_COST) return null;
    if (nameCost > otherCost) continue;

    const wordIndex = wordCosts.indexOf(nameCost);
    const isOutOfOrder = wordIndex < (matchedIndexes.at(-1) ?? 0);
    if (isOutOfOrder && !isStopWord(token.text)) cost += COSTS.wordOutOfOrder;
    matchedIndexes.push(wordIndex);
  }
  // A postcode alone designates the town in full.
  if (matchedIndexes.length === 0) {
    return tokens.some(token => isNumeric(token.text)) ? { name, cost } : null;
  }
  return { name, cost: cost + computeOmissionCost(words, matchedIndexes) };
}

function computeSkipCost(token: Token): number {
  if (!isOptionalToken(token)) return Infinity;
  return COSTS.extraArticle + (isStopWord(token.text) ? 0 : COSTS.typo);
}

/**
 * Returns the name that `tokens` match best. Each token must match its own
 * word of that name, or one of `contextWords`.
 */
export function matchNames(
  tokens: Token[],
  names: IndexedName[],
  contextWords: string[] = []
): NameMatch | null {
  return findCheapest(names.map(name => matchName(tokens, name, contextWords)));
}
