const PARTICLES = [
  'AU',
  'AUX',
  'DE',
  'DES',
  'DU',
  'EN',
  'ET',
  'LA',
  'LE',
  'LES',
  'SUR',
];
/** Short words that are not acronyms. */
const SHORT_WORDS = [
  ...PARTICLES,
  'AV',
  'BD',
  'BIS',
  'MER',
  'RTE',
  'RUE',
  'ST',
  'STE',
  'SUD',
];
/** Four capitals or more, with a vowel. Others, such as BP, A7 or SNCF, are codes. */
const CAPITALIZED_WORD_PATTERN = /^(?=.*[AEIOUYÀ-Ý])[A-ZÀ-ÝŒ]{4,}$/;

/** Rewrites the words that a data source publishes in capitals. */
export function toDisplayCase(text: string): string {
  return text.replace(/[\w*À-ÿŒœ]+/g, (word, offset: number) => {
    if (offset > 0 && PARTICLES.includes(word)) return word.toLowerCase();
    return SHORT_WORDS.includes(word) || CAPITALIZED_WORD_PATTERN.test(word)
      ? word.charAt(0) + word.slice(1).toLowerCase()
      : word;
  });
}
