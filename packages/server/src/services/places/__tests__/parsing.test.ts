import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseHeightCm } from '../parsing/parseHeightCm';
import { parseOsmOpeningHours } from '../parsing/parseOsmOpeningHours';
import { parseFrenchFeedPosition } from '../parsing/position';

describe('parseOsmOpeningHours', () => {
  const morning = { opens: '08:00', closes: '12:00' };
  const afternoon = { opens: '14:00', closes: '19:00' };

  test.each(['24/7', 'Mo-Su 00:00-23:59', '00:00-24:00'])(
    '%s is always open',
    text => {
      expect(parseOsmOpeningHours(text)).toEqual({ type: 'always' });
    }
  );

  test.each([
    'Mo-Fr 08:00-12:00,14:00-19:00; Sa 08:00-12:00; PH off',
    'MO-SA 8:00-12:00, Mo-Fr 14:00-19:00',
    '08:00-12:00,14:00-19:00; Sa 08:00-12:00; Su off',
    'Fr,Mo,Tu-Th 14:00-19:00,Sa-Fr 08:00-12:00; Su closed',
  ])('reads the timetable %s', text => {
    expect(parseOsmOpeningHours(text)).toEqual({
      type: 'weekly',
      rules: [
        { firstDay: 1, lastDay: 5, periods: [morning, afternoon] },
        { firstDay: 6, lastDay: 6, periods: [morning] },
        { firstDay: 7, lastDay: 7, periods: [] },
      ],
    });
  });

  test.each(['sunrise-sunset', 'Mo 08:00-12:00; Aug off', 'Mo 25:00-26:00'])(
    'keeps %s as text',
    text => {
      expect(parseOsmOpeningHours(text)).toEqual({ type: 'text', text });
    }
  );
});

describe('parseHeightCm', () => {
  test('reads any height in each notation', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 600 }), heightCm => {
        const metres = (heightCm / 100).toFixed(2);
        const notations = [
          `${heightCm}`,
          metres,
          `${metres.replace('.', ',')} m`,
          `Hauteur maximale ${metres.replace('.', 'm')}`,
          `HAUTEUR MAXIMALE ${metres}M - 3T`,
        ];
        expect(notations.map(parseHeightCm)).toEqual(
          notations.map(() => heightCm)
        );
      })
    );
  });

  test.each(['', 'N/A', '0', '15m²', '3,5 t', 'Longueur 5 m', '02/02/2022'])(
    '"%s" is no height',
    text => {
      expect(parseHeightCm(text)).toBeNull();
    }
  );
});

describe('parseFrenchFeedPosition', () => {
  test('gives the same position in mainland France for either axis order', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 4100, max: 5150 }),
        fc.integer({ min: -550, max: 990 }),
        (latHundredths, lngHundredths) => {
          const lat = latHundredths / 100;
          const lng = lngHundredths / 100;
          expect(parseFrenchFeedPosition(lat, lng)).toEqual({ lat, lng });
          expect(parseFrenchFeedPosition(lng, lat)).toEqual({ lat, lng });
        }
      )
    );
  });

  test('does not swap a position in Réunion', () => {
    expect(parseFrenchFeedPosition(-21, 55.5)).toEqual({ lat: -21, lng: 55.5 });
  });

  test('rejects a latitude given twice', () => {
    expect(() => parseFrenchFeedPosition(48, 48)).toThrow('outside Europe');
  });
});
