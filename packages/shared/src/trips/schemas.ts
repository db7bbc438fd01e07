import * as yup from 'yup';
import { decimalSchema, latitudeSchema, longitudeSchema } from '../core';
import { vehicleProfileSchema } from './vehicles';

export const MAX_UNIT_PRICE_MILLI_EURO = 20_000;
const MAX_POLYLINE_LENGTH = 60_000;

export const tripEndpointSchema = yup
  .object({
    label: yup.string().max(300).default(''),
    lat: latitudeSchema,
    lng: longitudeSchema,
  })
  .required();

export const tripPlanRequestSchema = yup.object({
  origin: tripEndpointSchema,
  destination: tripEndpointSchema,
  vehicle: vehicleProfileSchema.nullable().optional().default(undefined),
  avoidTolls: yup.boolean().default(false),
  unitPriceMilliEuro: decimalSchema
    .integer()
    .min(0)
    .max(MAX_UNIT_PRICE_MILLI_EURO)
    .nullable(),
});
export type TripPlanRequest = yup.InferType<typeof tripPlanRequestSchema>;

export const tripStopsRequestSchema = vehicleProfileSchema
  .pick(['fuel'])
  .shape({
    polyline: yup
      .string()
      .required()
      .max(MAX_POLYLINE_LENGTH)
      .matches(/^[?-~]*$/),
  });
export type TripStopsRequest = yup.InferType<typeof tripStopsRequestSchema>;
