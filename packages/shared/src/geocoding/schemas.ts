import * as yup from 'yup';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../core';

const MAX_GEOCODE_QUERY_LENGTH = 200;

export const geocodeQuerySchema = yup
  .object({
    q: createTextSchema(MAX_GEOCODE_QUERY_LENGTH),
    lat: latitudeSchema.optional(),
    lng: longitudeSchema.optional(),
  })
  .test('position', ({ lat, lng }, context) => {
    if ((lat === undefined) === (lng === undefined)) return true;
    const path = lat === undefined ? 'lat' : 'lng';
    return context.createError({ path, message: 'required' });
  });

export type GeocodeQuery = yup.InferType<typeof geocodeQuerySchema>;
