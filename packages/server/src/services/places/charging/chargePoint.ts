// The charge point model that the IRVE and OCPI importers both produce.

import type {
  Connector,
  Coordinates,
  EvTariff,
  OpeningHours,
} from '@voiela/shared';

// Between the strongest charger in kW and the weakest socket in W.
const MAX_POWER_KW = 1_300;
// eMI3: country, operator, "E", then the point's own id.
const EMI3_ID_PATTERN = /^[A-Z]{2}[A-Z0-9]{3}E[A-Z0-9]{1,60}$/;
const OTHER_ID_PATTERN = /^[A-Z]{2}(?=.*\d)[A-Z0-9]{4,60}$/;

export interface ChargePoint extends Coordinates {
  source: string;
  /** Points of one source and network at one spot become one place. */
  networkKey: string;
  /** Alphanumeric. Links the point to its status; null if it has none. */
  id: string | null;
  /** Of a source's points with one key, the latest holds. */
  uniqueKey: string | null;
  /** The point's last update, as an ISO date or time; empty if unknown. */
  updatedAt: string;
  /** The time of the publisher's file, which breaks a tie on `updatedAt`. */
  publishedAt: string;
  siteName: string;
  address: string;
  brand: string;
  openingHours: OpeningHours | null;
  maxHeightCm: number | null;
  isAccessRestricted: boolean;
  outlets: { connector: Connector; powerKw: number | null }[];
  isFree: boolean;
  priceText: string;
  tariffs: EvTariff[];
}

/** Drops an id's separators. Returns null for text such as "Non concerné". */
export function normalizeChargePointId(text: string): string | null {
  const id = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return EMI3_ID_PATTERN.test(id) || OTHER_ID_PATTERN.test(id) ? id : null;
}

/** Publishers mix watts and kilowatts, and give 0 for an unknown power. */
export function normalizePowerKw(power: number | null): number | null {
  if (power === null) return null;
  const powerKw =
    Math.round((power > MAX_POWER_KW ? power / 1000 : power) * 10) / 10;
  return powerKw > 0 && powerKw <= MAX_POWER_KW ? powerKw : null;
}
