// Splits names and queries into words. Both sides must use the same rules.

import { normalizeSearchText } from '@voiela/shared';

const STOP_WORDS = new Set(
  'a au aux d de des du en et l la le les lez sur den der het t van arrondissement'.split(
    ' '
  )
);

/** The index holds the first expansion; a query tries them all. */
const EXPANSIONS_BY_ABBREVIATION = new Map(
  Object.entries({
    all: ['allee'],
    av: ['avenue'],
    ave: ['avenue'],
    bd: ['boulevard'],
    bld: ['boulevard'],
    blvd: ['boulevard'],
    bvd: ['boulevard'],
    ch: ['chemin', 'chaussee'],
    chee: ['chaussee'],
    chem: ['chemin'],
    crs: ['cours'],
    dr: ['docteur', 'dokter'],
    fbg: ['faubourg'],
    fg: ['faubourg'],
    gal: ['general'],
    gd: ['grand'],
    gde: ['grande'],
    gen: ['general', 'generaal'],
    imp: ['impasse'],
    mal: ['marechal'],
    pdt: ['president'],
    pl: ['place'],
    r: ['rue'],
    rte: ['route'],
    sq: ['square'],
    st: ['saint', 'sainte', 'sint', 'sankt'],
    ste: ['sainte'],
    stwg: ['steenweg'],
  })
);

const ORDINAL_PATTERN = /^0?(\d{1,3})(?:er|ere|e|eme|ieme)?$/;

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}

export function splitText(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

export function listExpansions(word: string): string[] {
  return EXPANSIONS_BY_ABBREVIATION.get(word) ?? [];
}

/** "st" is "saint"; "2e", "2eme" and "02" are "2". */
export function toIndexWord(word: string): string {
  return listExpansions(word)[0] ?? ORDINAL_PATTERN.exec(word)?.[1] ?? word;
}

export function toIndexWords(text: string): string[] {
  return splitText(text).map(toIndexWord);
}

/** Identifies a whole name, whatever its articles: "ruepaix". */
export function toNameKey(indexWords: string[]): string {
  return indexWords.filter(word => !isStopWord(word)).join('');
}
