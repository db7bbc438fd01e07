import { DAY_MS, type Connector } from '@voiela/shared';
import { buildChargingPlace } from '../charging/buildChargingPlace';
import type { ChargePoint } from '../charging/chargePoint';
import type { Spot } from '../charging/groupIntoSpots';
import type { PlaceInput } from '../pipeline/placeInput';

const MAX_DOMESTIC_POWER_KW = 3.7;
const MAX_AC_POWER_KW = 43;
const DC_CONNECTORS: Connector[] = ['ccs', 'chademo'];

/**
 * The file gives a point the power of its cabinet's strongest connector. A
 * domestic socket, or an AC socket beside a DC cable, cannot deliver it.
 */
function limitOutletPowers(points: ChargePoint[]): ChargePoint[] {
  const hasDcCable = points.some(({ outlets }) =>
    outlets.some(({ connector }) => DC_CONNECTORS.includes(connector))
  );
  const limitsKw: Partial<Record<Connector, number>> = {
    domestic: MAX_DOMESTIC_POWER_KW,
    type2: hasDcCable ? MAX_AC_POWER_KW : Infinity,
  };
  return points.map(point => ({
    ...point,
    outlets: point.outlets.map(({ connector, powerKw }) => ({
      connector,
      powerKw: powerKw && Math.min(powerKw, limitsKw[connector] ?? Infinity),
    })),
  }));
}

/** Returns the latest date_maj in days since 1970, or 0 if there is none. */
function findLastUpdateDay(points: ChargePoint[]): number {
  return points.reduce(
    (lastDay, { updatedAt }) =>
      Math.max(lastDay, Date.parse(updatedAt) / DAY_MS || 0),
    0
  );
}

export function buildIrvePlace({ anchor, points }: Spot): PlaceInput {
  return buildChargingPlace(
    { anchor, points: limitOutletPowers(points) },
    findLastUpdateDay(points)
  );
}
