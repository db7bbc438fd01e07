// Every route is a straight line with the figures in `state`.

import polyline from '@mapbox/polyline';
import {
  ApiError,
  DEFAULT_PRICE_MILLI_EURO_BY_FUEL,
  ESTIMATE_VEHICLE,
  parseInput,
  priceTrip,
  tripPlanRequestSchema,
  tripStopsRequestSchema,
  type Coordinates,
  type TollSection,
  type TripPlanRequest,
  type TripStopsResponse,
} from '@voiela/shared';
import { Router } from 'express';

const FASTEST_ROUTE = { distanceKm: 200, durationMin: 110, via: 'A6' };
const TOLL_FREE_ROUTE = { distanceKm: 200, durationMin: 180, via: 'N6' };

interface TripsState {
  tollSections: TollSection[];
  hasTollFreeRoute: boolean;
  stops: TripStopsResponse;
  planRequests: TripPlanRequest[];
}

function assertNearRoad({ lat, lng }: Coordinates, field: string): void {
  if (lat < 42 || lat > 52 || lng < -5 || lng > 8) {
    throw new ApiError('no_road_nearby', `No road lies near ${field}.`, {
      [field]: 'invalid',
    });
  }
}

export function createTripsStandIn() {
  const state: TripsState = {
    tollSections: [
      { name: 'Nord → Sud', amountCents: 1840, validFrom: '2026-02-01' },
    ],
    hasTollFreeRoute: true,
    stops: { items: [], grade: null, motorwayPriceMilliEuro: null },
    planRequests: [],
  };
  const router = Router();

  router.post('/trips/plan', (request, response) => {
    const input = parseInput(tripPlanRequestSchema, request.body);
    const { origin, destination, avoidTolls, unitPriceMilliEuro } = input;
    state.planRequests.push(input);
    assertNearRoad(origin, 'origin');
    assertNearRoad(destination, 'destination');
    if (avoidTolls && !state.hasTollFreeRoute) {
      throw new ApiError('no_route', 'No route joins origin and destination.');
    }
    const vehicle = input.vehicle ?? ESTIMATE_VEHICLE;
    const route = {
      ...(avoidTolls ? TOLL_FREE_ROUTE : FASTEST_ROUTE),
      origin,
      destination,
      vehicle,
      isEstimate: !input.vehicle,
      avoidTolls,
      polyline: polyline.encode(
        [origin, destination].map(({ lat, lng }) => [lat, lng])
      ),
      tollSections: avoidTolls ? [] : state.tollSections,
    };
    response.json(
      priceTrip(route, {
        unitPriceMilliEuro:
          unitPriceMilliEuro ?? DEFAULT_PRICE_MILLI_EURO_BY_FUEL[vehicle.fuel],
        unitPriceSource:
          typeof unitPriceMilliEuro === 'number' ? 'user' : 'default',
      })
    );
  });

  router.post('/trips/stops', (request, response) => {
    parseInput(tripStopsRequestSchema, request.body);
    response.json(state.stops);
  });

  return { router, state };
}
