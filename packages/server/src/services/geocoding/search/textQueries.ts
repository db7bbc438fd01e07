// Builds tsquery text. Words are only letters and digits, so none needs escaping.

import { getNameMarker } from '../terms';
import { isStopWord, toIndexWord, toNameKey } from '../words';
import type { Token } from './resolveTokens';

const MAX_MISTYPED_STOP_WORD_LENGTH = 4;

/** "A" restricts a word to names and "B" to their context. */
type Weight = '' | 'A' | 'B';

export function joinWithAnd(queries: string[]): string {
  return `(${queries.join(' & ')})`;
}

export function joinWithOr(queries: string[]): string {
  return `(${queries.join(' | ')})`;
}

export function buildWordsQuery(words: string[], weight: Weight = ''): string {
  return joinWithOr(words.map(word => `'${word}'${weight && `:${weight}`}`));
}

export function buildTokenQuery(token: Token, weight: Weight = ''): string {
  const query = buildWordsQuery([...token.forms, ...token.corrections], weight);
  return token.isPrefix ? `(${query} | '${token.text}':*${weight})` : query;
}

export function getTokensKey(tokens: Token[]): string {
  return toNameKey(tokens.map(token => toIndexWord(token.text)));
}

export function buildWholeNameQuery(tokens: Token[]): string {
  return buildWordsQuery([getNameMarker(getTokensKey(tokens))]);
}

/** True for an article, even a mistyped one, unless it may start a word. */
export function isOptionalToken({
  text,
  isPrefix,
  corrections,
}: Token): boolean {
  if (isPrefix) return text === 'arrondissement';
  return (
    isStopWord(text) ||
    (text.length <= MAX_MISTYPED_STOP_WORD_LENGTH &&
      corrections.some(isStopWord))
  );
}

export function listRequiredTokens(tokens: Token[]): Token[] {
  return tokens.filter(token => !isOptionalToken(token));
}

export function removeCorrections(token: Token): Token {
  return { ...token, corrections: [], correctedStreetCount: 0 };
}
