import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ApiError,
  decimalSchema,
  emailSchema,
  parseInput,
  plateSchema,
  profileSchema,
} from '..';

const FRENCH_ADDRESS = {
  line1: '1 rue Neuve',
  postcode: '69002',
  city: 'Lyon',
  country: 'FR',
};
const BELGIAN_ADDRESS = {
  line1: 'Meir 1',
  postcode: '2000',
  city: 'Anvers',
  country: 'be',
};
const PROFILE = {
  firstName: 'Léa',
  lastName: 'Roy',
  phone: '+33612345678',
  address: FRENCH_ADDRESS,
};

describe('profileSchema', () => {
  test.each([
    ['06 12 34 56 78', FRENCH_ADDRESS, '+33612345678'],
    ['06.12.34.56.78', FRENCH_ADDRESS, '+33612345678'],
    ['+33 (0)6 12 34 56 78', BELGIAN_ADDRESS, '+33612345678'],
    ['06 12 34 56 78', BELGIAN_ADDRESS, '+33612345678'],
    ['02 123 45 67', BELGIAN_ADDRESS, '+3221234567'],
    ['0470 12 34 56', BELGIAN_ADDRESS, '+32470123456'],
  ])('casts phone %s to E.164', (phone, address, expected) => {
    const profile = parseInput(profileSchema, { ...PROFILE, phone, address });
    expect(profile.phone).toBe(expected);
  });

  test('does not read a French landline as a Belgian number', () => {
    const profile = {
      ...PROFILE,
      phone: '01 23 45 67 89',
      address: BELGIAN_ADDRESS,
    };
    expect(profileSchema.isValidSync(profile)).toBe(false);
  });

  test('rejects phone 123', () => {
    expect(() =>
      parseInput(profileSchema, { ...PROFILE, phone: '123' })
    ).toThrow('phone (invalid_phone)');
  });

  test.each([
    { ...FRENCH_ADDRESS, postcode: '2000' },
    { ...BELGIAN_ADDRESS, postcode: '69002' },
  ])('rejects postcode $postcode in $country', address => {
    expect(() => parseInput(profileSchema, { ...PROFILE, address })).toThrow(
      'address.postcode (invalid_postcode)'
    );
  });
});

describe('parseInput', () => {
  test('throws only ApiError for arbitrary JSON in any field', () => {
    const fieldArbitrary = fc.constantFrom(
      ...Object.keys(PROFILE),
      'constructor'
    );
    fc.assert(
      fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
        try {
          parseInput(profileSchema, { ...PROFILE, [field]: value });
          return true;
        } catch (error) {
          return error instanceof ApiError;
        }
      }),
      { numRuns: 1000 }
    );
  });

  test.each(['a\0b', 'a\ud800b'])('rejects unstorable text %j', firstName => {
    expect(() => parseInput(profileSchema, { ...PROFILE, firstName })).toThrow(
      'firstName contains'
    );
  });

  test('accepts a surrogate pair', () => {
    const profile = parseInput(profileSchema, { ...PROFILE, firstName: '𠮷' });
    expect(profile.firstName).toBe('𠮷');
  });
});

test('emailSchema ignores case and outer spaces', () => {
  expect(emailSchema.validateSync(' Lea@Example.ORG ')).toBe('lea@example.org');
});

test('decimalSchema reads a decimal comma', () => {
  expect(decimalSchema.validateSync('6,5')).toBe(6.5);
});

test.each(['6,5,1', '0x10', '1e999', '6 L'])(
  'decimalSchema rejects %s',
  text => {
    expect(decimalSchema.isValidSync(text)).toBe(false);
  }
);

test('plateSchema hyphenates a French plate', () => {
  expect(plateSchema.validateSync('ab 123cd')).toBe('AB-123-CD');
});
