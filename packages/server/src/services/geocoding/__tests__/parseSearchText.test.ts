import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseHouseNumberKey } from '../addresses/address';
import { parseSearchText } from '../search/parseSearchText';
import { listSingleEdits } from '../search/resolveTokens';

test.each([
  ['12 rue Carnot', '12'],
  ['12 bis, rue Carnot', '12bis'],
  ['12B rue Carnot', '12b'],
  ['12 r Carnot', '12'],
  ['Meir 50 bus 3, 2000 Antwerpen', '50'],
  ['Chaussée de Waterloo 1151, 1180 Uccle', '1151'],
  ['rue du 11 Novembre 5', '5'],
  ['rue du 8 Mai 1945', undefined],
  ['69002 Lyon', undefined],
])('the house number of "%s" is %s', (text, expectedKey) => {
  expect(parseSearchText(text).houseNumber?.keys[0]).toBe(expectedKey);
});

test.each([
  ['12 - 14 rue Carnot', '12 rue carnot'],
  ['Rue Neuve 111-123', 'rue neuve 111'],
  ['Lyon 2 - 12 rue Carnot', 'lyon 2 12 rue carnot'],
])('the words of "%s" are "%s"', (text, expectedWords) => {
  expect(parseSearchText(text).words.join(' ')).toBe(expectedWords);
});

test('a typed house number has the key of the imported one', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.constantFrom('', 'bis', ' bis', ' TER', 'A', ' b'),
      (number, suffix) => {
        const { houseNumber } = parseSearchText(`${number}${suffix} rue Neuve`);
        expect(houseNumber?.keys[0]).toBe(
          parseHouseNumberKey(`${number}${suffix}`)
        );
      }
    )
  );
});

test('words hold only letters and digits, whatever the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(parseSearchText(text).words.join('')).toMatch(/^[a-z0-9]*$/);
    })
  );
});

test('a word is one edit from each of its own edits', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{3,10}$/), fc.nat(), (word, seed) => {
      const edits = listSingleEdits(word);
      expect(listSingleEdits(edits[seed % edits.length] ?? '')).toContain(word);
    })
  );
});
