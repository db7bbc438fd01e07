// Reads a GeoJSON feature (RFC 7946) whose properties are OpenStreetMap tags.

import { WASH_TYPES, type Coordinates } from '@voiela/shared';
import { RowError } from '../../imports/errors';
import {
  toArray,
  toNumber,
  toObject,
  toText,
  type JsonObject,
} from '../parsing/looseValues';
import { parseHeightCm } from '../parsing/parseHeightCm';
import { parseOsmOpeningHours } from '../parsing/parseOsmOpeningHours';
import { parseFrenchFeedPosition } from '../parsing/position';
import { formatAddress } from '../parsing/text';
import type { PlaceInput } from '../pipeline/placeInput';
import { CAR_WASH_MATCH_KEY, CAR_WASH_PRECEDENCE } from './duplicateRules';

function listVertices(coordinates: unknown): Coordinates[] {
  const values = toArray(coordinates);
  if (Array.isArray(values[0])) return values.flatMap(listVertices);
  return [parseFrenchFeedPosition(toNumber(values[1]), toNumber(values[0]))];
}

function computeMidrange(values: number[]): number {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return (min + max) / 2;
}

/** Returns the centre of the geometry's bounding box. */
function computeCenter(geometry: unknown): Coordinates {
  const vertices = listVertices(toObject(geometry).coordinates);
  return parseFrenchFeedPosition(
    computeMidrange(vertices.map(vertex => vertex.lat)),
    computeMidrange(vertices.map(vertex => vertex.lng))
  );
}

function hasTag(tags: JsonObject, key: string): boolean {
  return tags[key] === 'yes' || tags[key] === 'only';
}

/** Returns null for a feature that is not a car wash open to the public. */
export function parseCarWashFeature(
  feature: JsonObject,
  source: string
): PlaceInput | null {
  if (feature.type !== 'Feature') {
    throw new RowError('is not a GeoJSON Feature');
  }
  const properties = toObject(feature.properties);
  const tags = { ...properties, ...toObject(properties.tags) };
  const isCarWash = toText(tags.amenity).split(';').includes('car_wash');
  if (!isCarWash && !hasTag(tags, 'car_wash')) return null;
  if (tags.access === 'private' || tags.access === 'no') return null;

  // On a fuel station with car_wash=yes, the other tags describe the pumps.
  const washTags = isCarWash ? tags : {};
  const washTypes = WASH_TYPES.filter(type =>
    hasTag(washTags, type === 'automatic' ? 'automated' : 'self_service')
  );
  const position = computeCenter(feature.geometry);
  const brand = toText(tags.brand);
  const name = toText(tags.name) || brand || toText(tags.operator);
  const id = toText(feature.id ?? tags['@id'] ?? tags.osm_id ?? tags.id);
  return {
    kind: 'car_wash',
    source,
    sourceRef: id || `${position.lat},${position.lng}`,
    name: name || 'Station de lavage',
    address: formatAddress(
      `${toText(tags['addr:housenumber'])} ${toText(tags['addr:street'])}`,
      toText(tags['addr:postcode']),
      toText(tags['addr:city'])
    ),
    ...position,
    matchKey: CAR_WASH_MATCH_KEY,
    precedence:
      name || washTypes.length > 0
        ? CAR_WASH_PRECEDENCE.describedFeature
        : CAR_WASH_PRECEDENCE.bareFeature,
    details: {
      brand: brand || null,
      openingHours: parseOsmOpeningHours(
        toText(washTags.opening_hours, Infinity)
      ),
      maxHeightCm: parseHeightCm(toText(washTags.maxheight)),
      washTypes,
    },
  };
}
