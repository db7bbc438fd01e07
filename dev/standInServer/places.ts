import {
  ApiError,
  computeDistanceM,
  findFuelPrice,
  geocodeQuerySchema,
  getMaxPowerKw,
  normalizeSearchText,
  parseQuery,
  placeSearchSchema,
  type GeocodeResult,
  type NearbyPlace,
  type Place,
  type PlaceKind,
  type PlaceSearchQuery,
} from '@voiela/shared';
import { Router } from 'express';
import { buildPlace, type PlaceOverrides } from './buildPlace';

const TOWNS: GeocodeResult[] = [
  { name: 'Paris', area: 'Paris', lat: 48.8534, lng: 2.3488 },
  { name: 'Marseille', area: 'Bouches-du-Rhône', lat: 43.297, lng: 5.3811 },
  { name: 'Lyon', area: 'Rhône', lat: 45.7485, lng: 4.8467 },
  { name: 'Saint-Étienne', area: 'Loire', lat: 45.4339, lng: 4.39 },
  { name: 'Valence', area: 'Drôme', lat: 44.9256, lng: 4.9096 },
].map(town => ({ ...town, kind: 'town', label: `${town.name}, ${town.area}` }));

function matchesFilters(place: Place, query: PlaceSearchQuery): boolean {
  const { grade, connector, minPowerKw = 0, heightCm = 0 } = query;
  if (query.tagAccepted && !place.tagCompatible) return false;
  if ((place.details.maxHeightCm ?? Infinity) < heightCm) return false;
  if (place.kind === 'fuel')
    return !grade || findFuelPrice(place.details, grade) !== undefined;
  if (place.kind !== 'ev') return true;
  if (connector && !place.details.connectors.includes(connector)) return false;
  return (getMaxPowerKw(place.details, connector) ?? 0) >= minPowerKw;
}

function getSortKey(
  place: NearbyPlace,
  { sort, grade }: PlaceSearchQuery
): number {
  if (place.kind !== 'fuel' || sort !== 'price' || !grade)
    return place.distanceM;
  return findFuelPrice(place.details, grade)?.priceMilliEuro ?? Infinity;
}

export function createPlacesStandIn() {
  const router = Router();
  const places: Place[] = [];

  function addPlace<Kind extends PlaceKind>(
    kind: Kind,
    overrides?: PlaceOverrides<Kind>
  ) {
    const place = buildPlace(kind, overrides);
    places.push(place);
    return place;
  }

  function getPlace(placeId: string): Place {
    const place = places.find(({ id }) => id === placeId);
    if (!place) throw new ApiError('not_found', `Place ${placeId} not found.`);
    return place;
  }

  router.get('/places', (request, response) => {
    const query = parseQuery(placeSearchSchema, request.query);
    const matches = places
      .filter(
        place => place.kind === query.kind && matchesFilters(place, query)
      )
      .map(place => ({
        ...place,
        distanceM: Math.round(computeDistanceM(query, place)),
      }))
      .filter(place => place.distanceM <= query.radius)
      .sort((a, b) => getSortKey(a, query) - getSortKey(b, query));
    response.json({
      items: matches.slice(0, query.limit),
      truncated: matches.length > query.limit,
    });
  });

  router.get('/places/:id', (request, response) =>
    response.json(getPlace(request.params.id))
  );

  router.get('/geocode', (request, response) => {
    const prefix = normalizeSearchText(
      parseQuery(geocodeQuerySchema, request.query).q
    );
    response.json({
      items: TOWNS.filter(town =>
        normalizeSearchText(town.name).startsWith(prefix)
      ),
    });
  });

  return { router, addPlace, getPlace };
}
