import { CONNECTORS, type ConnectorGroup } from '@voiela/shared';
import { buildNameKey } from '../parsing/text';
import type { PlaceInput } from '../pipeline/placeInput';
import { buildSiteName } from './buildSiteName';
import type { ChargePoint } from './chargePoint';
import type { Spot } from './groupIntoSpots';
import { summarizePrice } from './summarizePrice';

function findMaxPowerKw(powersKw: (number | null)[]): number | null {
  return (
    powersKw.reduce<number>((max, power) => Math.max(max, power ?? 0), 0) ||
    null
  );
}

function buildConnectorGroups(points: ChargePoint[]): ConnectorGroup[] {
  return CONNECTORS.flatMap(connector => {
    const outletsByPoint = points
      .map(point =>
        point.outlets.filter(outlet => outlet.connector === connector)
      )
      .filter(outlets => outlets.length > 0);
    if (outletsByPoint.length === 0) return [];
    return {
      connector,
      pointCount: outletsByPoint.length,
      maxPowerKw: findMaxPowerKw(
        outletsByPoint.flat().map(outlet => outlet.powerKw)
      ),
    };
  });
}

export function buildChargingPlace(
  { anchor, points }: Spot,
  precedence: number
): PlaceInput {
  const findFirstValue = <Key extends keyof ChargePoint>(key: Key) =>
    (points.find(point => point[key]) ?? anchor)[key];
  const connectorGroups = buildConnectorGroups(points);
  const brand = findFirstValue('brand');
  const address = findFirstValue('address');
  return {
    kind: 'ev',
    source: anchor.source,
    sourceRef: `${anchor.networkKey}@${anchor.lat},${anchor.lng}`,
    name: buildSiteName(findFirstValue('siteName'), brand, address),
    address,
    lat: anchor.lat,
    lng: anchor.lng,
    chargePointIds: points.flatMap(point => point.id ?? []),
    matchKey: buildNameKey(brand) || undefined,
    precedence,
    details: {
      brand: brand || null,
      openingHours: findFirstValue('openingHours'),
      maxHeightCm: findFirstValue('maxHeightCm'),
      isAccessRestricted: points.every(point => point.isAccessRestricted),
      evPoints: points.length,
      connectors: connectorGroups.map(group => group.connector),
      connectorGroups,
      maxPowerKw: findMaxPowerKw(
        connectorGroups.map(group => group.maxPowerKw)
      ),
      ...summarizePrice(points),
    },
  };
}
