import { formatCents } from '@voiela/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { InputError, RowError } from '../errors';
import { parseDate, parseInstant } from '../parseDates';
import {
  parseEuroCents,
  parseIdentifier,
  parseTagNumber,
} from '../parseValues';

describe('parseEuroCents', () => {
  test('reads back any formatted amount', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -999_999_999, max: 999_999_999 }),
        fc.constantFrom('fr', 'en'),
        (cents, language) => {
          expect(parseEuroCents(formatCents(cents, language))).toBe(cents);
        }
      )
    );
  });

  test.each([
    ['4,3', 430],
    ['4', 400],
    ['.5', 50],
    ['4.3000', 430],
    ['4.30E+00', 430],
    ['1,235E+01', 1235],
  ])('reads %s as %i', (text, expected) => {
    expect(parseEuroCents(text)).toBe(expected);
  });

  test.each([
    '1.234',
    '1,234',
    '4.3051',
    '€',
    '1e3',
    '1.24E+01',
    '$4.30',
    '99999999999',
  ])('rejects %s', text => {
    expect(() => parseEuroCents(text)).toThrow(RowError);
  });
});

describe('parseInstant', () => {
  test('reads back any ISO instant', () => {
    fc.assert(
      fc.property(
        fc.date({
          min: new Date('2000-01-01'),
          max: new Date('2099-01-01'),
          noInvalidDate: true,
        }),
        instant => {
          expect(parseInstant(instant.toISOString())).toEqual(instant);
        }
      )
    );
  });

  test.each([
    '2026-10-01 14:05',
    '01/10/2026 14:05:00',
    '1.10.26 14h05',
    '1 octobre 2026 14:05',
    'Oct 1, 2026, 2:05 PM',
    '2026-10-01T08:05:00-04:00',
    '2026-10-01 12:05:00 UTC',
  ])('reads %s', text => {
    expect(parseInstant(text).toISOString()).toBe('2026-10-01T12:05:00.000Z');
  });

  test.each(['2026-10-01', '2026-02-30 10:00', '2026-10-01 25:00', '46296.5'])(
    'rejects %s',
    text => {
      expect(() => parseInstant(text)).toThrow(RowError);
    }
  );
});

test('a month-first date refuses the whole file', () => {
  expect(() => parseDate('10/25/2026')).toThrow(InputError);
});

test.each(['2.5E+10', '25000000010.0'])(
  'parseIdentifier rejects the spreadsheet number %s',
  text => {
    expect(() => parseIdentifier(text)).toThrow('spreadsheet');
  }
);

test('a tag number may be written in groups of digits', () => {
  expect(parseTagNumber('250 4881 7301')).toBe('25048817301');
});

test.each(['NaN', 'n/a', 'inf', 'about 25048817301', '25.048.817.301'])(
  '"%s" is not a tag number',
  text => {
    expect(() => parseTagNumber(text)).toThrow(/placeholder|not a tag number/);
  }
);
