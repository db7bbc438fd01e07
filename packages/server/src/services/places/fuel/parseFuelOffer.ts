// Reads a station's prices, shortages and closures. The daily and yearly
// archives hold their whole history, so only the latest state counts.

import { FUEL_GRADES, type FuelGrade, type FuelPrice } from '@voiela/shared';
import { RowError } from '../../imports/errors';
import { parseInstant } from '../../imports/parseDates';
import { toNumber } from '../parsing/looseValues';
import { findChildren, type XmlElement } from '../parsing/readXmlRecords';
import { FEED_GRADES } from './feedVocabulary';

const MIN_PRICE_MILLI_EURO = 300;
const MAX_PRICE_MILLI_EURO = 5_000;

export interface FuelOffer {
  fuelPrices: FuelPrice[];
  outOfStockGrades: FuelGrade[];
  /** Prices that are implausible or have no valid date. */
  droppedPriceCount: number;
  /** The time of the latest price in epoch milliseconds; 0 without a price. */
  lastPriceTime: number;
  isClosed: boolean;
}

function findGradeElements(
  station: XmlElement,
  elementName: string,
  grade: FuelGrade
): XmlElement[] {
  const { id, name } = FEED_GRADES[grade];
  return findChildren(station, elementName).filter(({ attributes }) =>
    attributes.nom
      ? attributes.nom.toLowerCase() === name.toLowerCase()
      : attributes.id === id
  );
}

/** Returns null for an empty or invalid time. A bare date means midnight. */
function parseFeedTime(text: string | undefined): Date | null {
  if (!text) return null;
  try {
    return parseInstant(text.includes(':') ? text : `${text} 00:00`);
  } catch (error) {
    if (error instanceof RowError) return null;
    throw error;
  }
}

/** The feed gave thousandths of a euro until 2021, and euros since. */
function parsePrice(
  { attributes }: XmlElement,
  grade: FuelGrade
): FuelPrice | null {
  const value = toNumber(attributes.valeur) ?? 0;
  const priceMilliEuro = Math.round(value < 100 ? value * 1000 : value);
  const updatedAt = parseFeedTime(attributes.maj);
  const isPlausible =
    priceMilliEuro >= MIN_PRICE_MILLI_EURO &&
    priceMilliEuro <= MAX_PRICE_MILLI_EURO;
  return isPlausible && updatedAt
    ? { grade, priceMilliEuro, updatedAt: updatedAt.toISOString() }
    : null;
}

/** Stations often leave `fin` empty; a later price then ends the interruption. */
function isInterruptionActive(
  { attributes }: XmlElement,
  lastPriceTime: number,
  now: Date
): boolean {
  const start = parseFeedTime(attributes.debut);
  if (!start || start > now) return false;
  const end = parseFeedTime(attributes.fin);
  return end ? end > now : start.getTime() >= lastPriceTime;
}

export function parseFuelOffer(station: XmlElement, now: Date): FuelOffer {
  const fuelPrices: FuelPrice[] = [];
  const outOfStockGrades: FuelGrade[] = [];
  let droppedPriceCount = 0;
  let lastPriceTime = 0;

  for (const grade of FUEL_GRADES) {
    let latestPrice: FuelPrice | undefined;
    for (const element of findGradeElements(station, 'prix', grade)) {
      const price = parsePrice(element, grade);
      if (!price) {
        droppedPriceCount += 1;
      } else if (!latestPrice || price.updatedAt >= latestPrice.updatedAt) {
        latestPrice = price;
      }
    }
    const priceTime = latestPrice ? Date.parse(latestPrice.updatedAt) : 0;
    lastPriceTime = Math.max(lastPriceTime, priceTime);

    const shortageTypes = findGradeElements(station, 'rupture', grade)
      .filter(element => isInterruptionActive(element, priceTime, now))
      .map(element => element.attributes.type);
    if (shortageTypes.length === 0) {
      if (latestPrice) fuelPrices.push(latestPrice);
    } else if (!shortageTypes.includes('definitive')) {
      // Older feeds give no type, and also list the grades that are never sold.
      const isSold = shortageTypes.includes('temporaire') || latestPrice;
      if (isSold) outOfStockGrades.push(grade);
    }
  }

  const isClosed = findChildren(station, 'fermeture').some(element =>
    isInterruptionActive(element, lastPriceTime, now)
  );
  return {
    fuelPrices,
    outOfStockGrades,
    droppedPriceCount,
    lastPriceTime,
    isClosed,
  };
}
