import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeVatCents,
  createVatAllocator,
  getInvoiceStatus,
  listHistoryMonths,
} from '..';

const amountsArbitrary = fc.array(fc.nat(100_000), { maxLength: 200 });
const sumValues = values => values.reduce((total, value) => total + value, 0);

test("the lines' VAT adds up to the VAT of their total", () => {
  fc.assert(
    fc.property(amountsArbitrary, amounts => {
      expect(sumValues(amounts.map(createVatAllocator()))).toBe(
        computeVatCents(sumValues(amounts))
      );
    })
  );
});

test("a line's VAT is within a cent of its exact value", () => {
  fc.assert(
    fc.property(amountsArbitrary, amounts => {
      const allocateVat = createVatAllocator();
      return amounts.every(
        cents => Math.abs(allocateVat(cents) - cents / 6) < 1
      );
    })
  );
});

test.each([
  [100, '2025-05-02', 'due'],
  [100, '2025-05-03', 'overdue'],
  [0, '2025-05-03', 'paid'],
  [-100, '2025-05-03', 'paid'],
])(
  'a balance of %i due on 2 May is, on %s, %s',
  (balanceCents, today, status) => {
    expect(getInvoiceStatus(balanceCents, '2025-05-02', today)).toBe(status);
  }
);

test('the history spans the 12 months that end with the given one', () => {
  const months = listHistoryMonths('2025-03');
  expect([months.length, months[0], months.at(-1)]).toEqual([
    12,
    '2024-04',
    '2025-03',
  ]);
});
