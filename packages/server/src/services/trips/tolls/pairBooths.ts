// Pairs the booths of closed systems into entries and exits. The map does not say
// which is which, and a route may start or end inside a closed system, so every
// reading of the sequence is scored and the best one is kept.

import type { Charge, PassedBooth, Tariff, TariffTable } from './types';

// Tariffs also list pairs that only a long detour joins, such as two barriers
// on either side of a city. Their class 1 price exceeds this bound.
const MAX_PLAUSIBLE_BASE_CENTS = 500;
const MAX_PLAUSIBLE_CENTS_PER_M = 0.05;

type FindPair = (entry: PassedBooth, exit: PassedBooth) => Tariff | undefined;

/** One way to charge `boothCount` consecutive booths. */
interface Pairing {
  boothCount: number;
  charges: Charge[];
  /** The booths read as anything other than one entry or one exit. */
  intermediateCount: number;
}

const EMPTY_PAIRING: Pairing = {
  boothCount: 0,
  charges: [],
  intermediateCount: 0,
};

function getCarPriceCents(tariff?: Tariff): number {
  return tariff?.pricesCents[0] ?? 0;
}

function findPlausiblePair(
  tariffs: TariffTable,
  entry: PassedBooth,
  exit: PassedBooth
): Tariff | undefined {
  const tariff = tariffs.findPair(entry, exit);
  const maxCents =
    MAX_PLAUSIBLE_BASE_CENTS +
    MAX_PLAUSIBLE_CENTS_PER_M * (exit.offsetM - entry.offsetM);
  return getCarPriceCents(tariff) <= maxCents ? tariff : undefined;
}

/** Charges an entry, a mainline barrier and an exit, if the tariffs allow it. */
function chargeAcrossBarrier(
  [entry, barrier, exit]: PassedBooth[],
  tariffs: TariffTable,
  findPair: FindPair
): Charge[] | undefined {
  if (!entry || !barrier || !exit) return undefined;

  if (!tariffs.findPair(entry, exit)) {
    // The barrier ends one closed system and starts the next.
    const charges = [
      { booth: entry, exit: barrier, tariff: findPair(entry, barrier) },
      { booth: barrier, exit, tariff: findPair(barrier, exit) },
    ];
    return charges.every(charge => charge.tariff) ? charges : undefined;
  }

  const tariff = findPair(entry, exit);
  const canBeExit = tariffs.findPair(entry, barrier) !== undefined;
  const canBeEntry = tariffs.findPair(barrier, exit) !== undefined;
  // If it can be both, the through price is that of a road that avoids it.
  if (!tariff || (canBeExit && canBeEntry)) return undefined;
  // A barrier of the same system is covered by the through price.
  return canBeExit || canBeEntry
    ? [{ booth: entry, exit, tariff }]
    : [{ booth: entry, exit, tariff }, { booth: barrier }];
}

/** Lists the ways to charge the first one, two or three of `booths`. */
function listLeadingPairings(
  booths: PassedBooth[],
  tariffs: TariffTable,
  findPair: FindPair
): Pairing[] {
  const [booth, nextBooth] = booths;
  if (!booth) return [];
  const pairings: Pairing[] = [
    { boothCount: 1, charges: [{ booth }], intermediateCount: 0 },
  ];
  const tariff = nextBooth && findPair(booth, nextBooth);
  if (tariff) {
    const charges = [{ booth, exit: nextBooth, tariff }];
    pairings.push({ boothCount: 2, charges, intermediateCount: 0 });
  }
  const charges = chargeAcrossBarrier(booths, tariffs, findPair);
  if (charges) pairings.push({ boothCount: 3, charges, intermediateCount: 1 });
  return pairings;
}

function joinPairings(head: Pairing, tail = EMPTY_PAIRING): Pairing {
  return {
    boothCount: head.boothCount + tail.boothCount,
    charges: [...head.charges, ...tail.charges],
    intermediateCount: head.intermediateCount + tail.intermediateCount,
  };
}

function countUnpriced({ charges }: Pairing): number {
  return charges.filter(charge => !charge.tariff).length;
}

function sumCarPrices({ charges }: Pairing): number {
  return charges.reduce((sum, { tariff }) => sum + getCarPriceCents(tariff), 0);
}

/** The cheaper of two equal readings wins, so that "at least" stays true. */
function comparePairings(first: Pairing, second: Pairing): number {
  return (
    countUnpriced(first) - countUnpriced(second) ||
    first.intermediateCount - second.intermediateCount ||
    sumCarPrices(first) - sumCarPrices(second)
  );
}

/** `booths` are consecutive, with no open barrier or free road between them. */
export function pairBooths(
  booths: PassedBooth[],
  tariffs: TariffTable,
  isEnclosed: boolean
): Charge[] {
  // The only two booths between free roads are a pair, whatever their price.
  const findPair: FindPair =
    isEnclosed && booths.length === 2
      ? tariffs.findPair
      : (entry, exit) => findPlausiblePair(tariffs, entry, exit);

  // Dynamic programming: element i is the best pairing of booths i and onward.
  const bestByStartIndex: (Pairing | undefined)[] = [];
  for (let index = booths.length - 1; index >= 0; index--) {
    const candidates = listLeadingPairings(
      booths.slice(index),
      tariffs,
      findPair
    ).map(head =>
      joinPairings(head, bestByStartIndex[index + head.boothCount])
    );
    bestByStartIndex[index] = candidates.sort(comparePairings)[0];
  }
  return bestByStartIndex[0]?.charges ?? [];
}
