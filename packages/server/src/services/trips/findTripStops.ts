import {
  ApiError,
  findFuelPrice,
  GRADES_BY_FUEL,
  isFuelPriceOutdated,
  type Coordinates,
  type FuelGrade,
  type TripStop,
  type TripStopsRequest,
  type TripStopsResponse,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import {
  searchPlacesAlongRoute,
  type PlaceAlongRoute,
} from '../places/searchPlacesAlongRoute';
import { computeOffsetsM, decodePolyline } from './polylines';

const MAX_ROUTE_LENGTH_M = 5_000_000;
const CORRIDOR = { corridorWidthM: 3000, limit: 3000 };
const MIN_FAST_CHARGER_POWER_KW = 50;
const CHARGER_SEGMENT_LENGTH_M = 50_000;
const FUEL_SEGMENT_COUNT = 5;

type PricedStation = PlaceAlongRoute<'fuel'> & { priceMilliEuro: number };

/** Spreads the stops out: keeps the first of `rankedStops` in each segment. */
function pickBestPerSegment(
  rankedStops: TripStop[],
  segmentLengthM: number
): TripStop[] {
  const stopBySegment = new Map<number, TripStop>();
  for (const stop of rankedStops) {
    const segment = Math.floor(stop.routeOffsetM / segmentLengthM);
    if (!stopBySegment.has(segment)) stopBySegment.set(segment, stop);
  }
  return [...stopBySegment.values()].sort(
    (first, second) => first.routeOffsetM - second.routeOffsetM
  );
}

async function findChargers(
  context: ServerContext,
  points: Coordinates[]
): Promise<TripStopsResponse> {
  const chargers = await searchPlacesAlongRoute(context, {
    ...CORRIDOR,
    kind: 'ev',
    points,
    minPowerKw: MIN_FAST_CHARGER_POWER_KW,
  });
  const rankedStops = chargers
    .sort(
      (first, second) =>
        (second.details.maxPowerKw ?? 0) - (first.details.maxPowerKw ?? 0) ||
        first.distanceM - second.distanceM
    )
    .map(place => ({ ...place, priceMilliEuro: null, savingMilliEuro: null }));
  return {
    items: pickBestPerSegment(rankedStops, CHARGER_SEGMENT_LENGTH_M),
    grade: null,
    motorwayPriceMilliEuro: null,
  };
}

function listPricedStations(
  stations: PlaceAlongRoute<'fuel'>[],
  grade: FuelGrade,
  now: Date
): PricedStation[] {
  return stations.flatMap(station => {
    const price = findFuelPrice(station.details, grade);
    return price && !isFuelPriceOutdated(price, now)
      ? { ...station, priceMilliEuro: price.priceMilliEuro }
      : [];
  });
}

function computeMotorwayMean(stations: PricedStation[]): number | null {
  const prices = stations
    .filter(station => station.details.isOnMotorway)
    .map(station => station.priceMilliEuro);
  if (prices.length === 0) return null;
  return Math.round(prices.reduce((sum, price) => sum + price) / prices.length);
}

function pickCheapestStations(
  stations: PricedStation[],
  routeLengthM: number
): Omit<TripStopsResponse, 'grade'> {
  const motorwayPriceMilliEuro = computeMotorwayMean(stations);
  const rankedStops = stations
    .map(station => {
      const saving = (motorwayPriceMilliEuro ?? 0) - station.priceMilliEuro;
      return { ...station, savingMilliEuro: saving > 0 ? saving : null };
    })
    .sort(
      (first, second) =>
        first.priceMilliEuro - second.priceMilliEuro ||
        first.distanceM - second.distanceM
    );
  // The extra metre keeps a station at the destination in the last segment.
  const segmentLengthM = routeLengthM / FUEL_SEGMENT_COUNT + 1;
  return {
    items: pickBestPerSegment(rankedStops, segmentLengthM),
    motorwayPriceMilliEuro,
  };
}

/** Returns the cheapest fuel stations along a route, or its fast chargers. */
export async function findTripStops(
  context: ServerContext,
  { polyline, fuel }: TripStopsRequest
): Promise<TripStopsResponse> {
  const points = decodePolyline(polyline);
  const routeLengthM = computeOffsetsM(points).at(-1) ?? 0;
  const isInRange = points.every(
    ({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180
  );
  if (points.length < 2 || !isInRange || routeLengthM > MAX_ROUTE_LENGTH_M) {
    throw new ApiError(
      'invalid_request',
      `polyline must join two or more valid positions within ${MAX_ROUTE_LENGTH_M} m.`,
      { polyline: 'invalid' }
    );
  }
  if (fuel === 'electric') return findChargers(context, points);

  const stations = await searchPlacesAlongRoute(context, {
    ...CORRIDOR,
    kind: 'fuel',
    points,
  });
  for (const grade of GRADES_BY_FUEL[fuel]) {
    const priced = listPricedStations(
      stations,
      grade,
      context.getCurrentTime()
    );
    if (priced.length > 0) {
      return { ...pickCheapestStations(priced, routeLengthM), grade };
    }
  }
  return { items: [], grade: null, motorwayPriceMilliEuro: null };
}
