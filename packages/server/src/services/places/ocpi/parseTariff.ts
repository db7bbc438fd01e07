// Reduces an OCPI Tariff to its lowest price in each dimension.

import type { EvTariff } from '@voiela/shared';
import { RowError } from '../../imports/errors';
import {
  toArray,
  toNumber,
  toObject,
  type JsonObject,
} from '../parsing/looseValues';
import { toCode, toInstant } from './ocpiValues';

const DIMENSIONS = ['ENERGY', 'TIME', 'PARKING_TIME', 'FLAT'];
const MAX_PRICE = 1_000_000;

export type ParsedTariff = EvTariff | 'free';

interface PriceComponent {
  dimension: string;
  price: number;
  vatPercent: number | null;
  /** Applies only at some times, durations, powers or amounts of energy. */
  isConditional: boolean;
  /** Applies only to a session of at least this many minutes. */
  delayMin: number;
}

function isInEffect(start: unknown, end: unknown, now: Date): boolean {
  const endTime = toInstant(end);
  return (toInstant(start) ?? now) <= now && (!endTime || endTime > now);
}

function parseElement(element: JsonObject, now: Date): PriceComponent[] {
  const { start_date, end_date, reservation, ...conditions } = toObject(
    element.restrictions
  );
  if (reservation || !isInEffect(start_date, end_date, now)) return [];
  const isConditional = Object.values(conditions).flat().some(Boolean);
  const delayMin = Math.floor((toNumber(conditions.min_duration) ?? 0) / 60);
  return toArray(element.price_components).map(value => {
    const component = toObject(value);
    const price = toNumber(component.price);
    if (price === null || price < 0 || price > MAX_PRICE) {
      throw new RowError('is a tariff with an invalid price');
    }
    return {
      dimension: toCode(component.type),
      price,
      vatPercent: toNumber(component.vat),
      isConditional,
      delayMin,
    };
  });
}

/** The first matching element applies, so none after an unconditional one does. */
function listReachableComponents(
  components: PriceComponent[],
  dimension: string
): PriceComponent[] {
  const candidates = components.filter(
    component => component.dimension === dimension
  );
  const lastIndex = candidates.findIndex(component => !component.isConditional);
  return lastIndex === -1 ? candidates : candidates.slice(0, lastIndex + 1);
}

/** Returns undefined if `dimension` is charged from the start, or never. */
function findFeeDelayMin(
  payingComponents: PriceComponent[],
  dimension: string
): number | undefined {
  const [delayMin = 0] = payingComponents
    .filter(component => component.dimension === dimension)
    .map(component => component.delayMin)
    .sort((first, second) => first - second);
  return delayMin > 0 ? delayMin : undefined;
}

/** Returns null for a tariff that gives no known price at `now`. */
export function parseTariff(
  tariff: JsonObject,
  now: Date
): ParsedTariff | null {
  const currency = toCode(tariff.currency);
  if (!/^[A-Z]{3}$/.test(currency)) {
    throw new RowError('is not a tariff with an ISO 4217 currency');
  }
  if (!isInEffect(tariff.start_date_time, tariff.end_date_time, now)) {
    return null;
  }
  const allComponents = toArray(tariff.elements).flatMap(element =>
    parseElement(toObject(element), now)
  );
  const components = DIMENSIONS.flatMap(dimension =>
    listReachableComponents(allComponents, dimension)
  );
  const payingComponents = components.filter(({ price }) => price > 0);
  if (payingComponents.length === 0) {
    const isFree =
      components.length > 0 && allComponents.every(({ price }) => price === 0);
    return isFree ? 'free' : null;
  }

  // Prices exclude VAT. It is added only if every component states its rate.
  const isVatInPrice = toCode(tariff.tax_included) === 'YES';
  const addsVat =
    !isVatInPrice &&
    payingComponents.every(({ vatPercent }) => vatPercent !== null);
  const findLowestMilli = (dimension: string) =>
    payingComponents
      .filter(component => component.dimension === dimension)
      .map(({ price, vatPercent }) =>
        Math.round(price * 10 * (100 + (addsVat ? (vatPercent ?? 0) : 0)))
      )
      .sort((first, second) => first - second)[0] ?? null;
  const idlePrices = payingComponents
    .filter(({ dimension }) => dimension === 'PARKING_TIME')
    .map(({ price }) => price);
  return {
    currency,
    perKwhMilli: findLowestMilli('ENERGY'),
    perChargingHourMilli: findLowestMilli('TIME'),
    perIdleHourMilli: findLowestMilli('PARKING_TIME'),
    perSessionMilli: findLowestMilli('FLAT'),
    chargingFeeDelayMin: findFeeDelayMin(payingComponents, 'TIME'),
    idleFeeDelayMin: findFeeDelayMin(payingComponents, 'PARKING_TIME'),
    includesVat: isVatInPrice || addsVat,
    isStartingPrice:
      new Set(idlePrices).size > 1 ||
      components.some(
        ({ dimension, isConditional }) =>
          isConditional && dimension !== 'PARKING_TIME'
      ),
  };
}
