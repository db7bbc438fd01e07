import * as yup from 'yup';
import { decimalSchema, latitudeSchema, longitudeSchema } from '../core';
import { CONNECTORS, FUEL_GRADES, PLACE_KINDS } from './vocabulary';

export const DEFAULT_SEARCH_RADIUS_M = 5_000;
export const MAX_SEARCH_RADIUS_M = 50_000;
const DEFAULT_PLACE_LIMIT = 100;
export const MAX_PLACE_LIMIT = 500;

/** The query of `GET /places`. A filter meant for another kind is ignored. */
export const placeSearchSchema = yup.object({
  kind: yup.string().oneOf(PLACE_KINDS).required(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radius: decimalSchema
    .positive()
    .max(MAX_SEARCH_RADIUS_M)
    .default(DEFAULT_SEARCH_RADIUS_M),
  limit: decimalSchema
    .integer()
    .min(1)
    .max(MAX_PLACE_LIMIT)
    .default(DEFAULT_PLACE_LIMIT),
  /** Fuel: only stations with a price for this grade. */
  grade: yup.string().oneOf(FUEL_GRADES),
  /** Fuel: `price` lists the cheapest `grade` of the whole radius first. */
  sort: yup
    .string()
    .oneOf(['distance', 'price'] as const)
    .test(
      'price-needs-grade',
      'invalid',
      (sort, { parent }) =>
        sort !== 'price' || (parent as { grade?: string }).grade !== undefined
    ),
  /** EV: only places with this connector. */
  connector: yup.string().oneOf(CONNECTORS),
  /** EV: the least power on `connector`, or on any connector without it. */
  minPowerKw: decimalSchema.min(0).max(2_000),
  /** `true` keeps only the places that accept the tag. */
  tagAccepted: yup.boolean(),
  /** The vehicle's height. Drops the places whose known limit is lower. */
  heightCm: decimalSchema.integer().min(1).max(1_000),
});

export type PlaceSearchQuery = yup.InferType<typeof placeSearchSchema>;

export type PlaceFilters = Pick<
  PlaceSearchQuery,
  'grade' | 'connector' | 'minPowerKw' | 'tagAccepted' | 'heightCm'
>;
