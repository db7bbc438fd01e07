import { addMonths } from '../core';
import type { Charge, Consumption } from './types';

export const HISTORY_MONTH_COUNT = 12;

/** Returns the instant that sets a charge's month: for a stay, its exit. */
export function getChargeTime(charge: Charge): string {
  return charge.kind === 'toll' ? charge.dateTime : charge.endedAt;
}

export function formatChargeTitle(charge: Charge): string {
  if (charge.kind === 'parking') return charge.carParkName;
  const { entryStation, exitStation } = charge;
  return entryStation === '' || entryStation === exitStation
    ? exitStation
    : `${entryStation} → ${exitStation}`;
}

/** Held, cancelled and credited charges count towards no total. */
export function isChargePayable({ billingStatus }: Charge): boolean {
  return billingStatus === 'pending' || billingStatus === 'invoiced';
}

export function sumAmountCents(items: { amountCents: number }[]): number {
  return items.reduce((total, item) => total + item.amountCents, 0);
}

export function buildConsumption(
  month: string,
  charges: Charge[]
): Consumption {
  return {
    month,
    passages: charges.filter(charge => charge.kind === 'toll'),
    parkingSessions: charges.filter(charge => charge.kind === 'parking'),
    totalCents: sumAmountCents(charges.filter(isChargePayable)),
  };
}

/** Merges a month's passages and stays, newest first. */
export function mergeCharges(consumption: Consumption): Charge[] {
  return [...consumption.passages, ...consumption.parkingSessions].sort(
    (first, second) =>
      Date.parse(getChargeTime(second)) - Date.parse(getChargeTime(first))
  );
}

/** Returns the 12 months that end with `lastMonth`, oldest first. */
export function listHistoryMonths(lastMonth: string): string[] {
  return Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - HISTORY_MONTH_COUNT)
  );
}
