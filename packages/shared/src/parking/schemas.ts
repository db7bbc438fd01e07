import * as yup from 'yup';
import {
  createTextSchema,
  decimalSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from '../core';
import { PARKING_SESSION_STATES } from './types';

const pressAgeSchema = decimalSchema.min(0);

export const parkingEntrySchema = yup.object({
  id: uuidSchema,
  tagId: uuidSchema,
  carParkId: uuidSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  pressedSecondsAgo: pressAgeSchema.default(0),
});
export type ParkingEntryRequest = yup.InferType<typeof parkingEntrySchema>;

export const parkingExitSchema = yup.object({
  id: uuidSchema,
  pressedSecondsAgo: pressAgeSchema.required(),
});
export type ParkingExitRequest = yup.InferType<typeof parkingExitSchema>;

/** The fields without which a stored session cannot be displayed. */
export const storedParkingSessionSchema = yup.object({
  id: uuidSchema,
  tagId: uuidSchema,
  state: yup.string().oneOf(PARKING_SESSION_STATES).required(),
  startedAt: createTextSchema(32).datetime(),
  revision: yup.number().required(),
  carPark: yup
    .object({
      name: yup.string().defined(),
      lat: latitudeSchema,
      lng: longitudeSchema,
      tariffSteps: yup.array().min(1).required(),
    })
    .required(),
});
