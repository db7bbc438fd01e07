import { formatTagNumber } from '../tagDisplay';

test.each([
  ['99549822542', '9954 9822 542'],
  ['25004444', '2500 4444'],
  ['3156491234567890123', '3156 4912 3456 7890 123'],
  ['FR-123456A', 'FR-1234 56A'],
])('formats tag number %s as %s', (tagNumber, expectedText) => {
  expect(formatTagNumber(tagNumber)).toBe(expectedText);
});
