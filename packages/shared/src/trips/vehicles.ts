import * as yup from 'yup';
import { plateSchema } from '../accounts';
import {
  createTextSchema,
  decimalSchema,
  uuidSchema,
  vehicleClassSchema,
} from '../core';

export const VEHICLE_FUELS = [
  'petrol',
  'diesel',
  'hybrid',
  'electric',
  'lpg',
] as const;
export type VehicleFuel = (typeof VEHICLE_FUELS)[number];

const MAX_CONSUMPTION_PER_100 = 300;

/** The vehicle properties that determine a trip's cost. */
export const vehicleProfileSchema = yup.object({
  vehicleClass: vehicleClassSchema,
  fuel: yup.string().oneOf(VEHICLE_FUELS).required(),
  /** Litres per 100 km, or kWh for an electric vehicle. */
  consumptionPer100: decimalSchema
    .required()
    .positive()
    .max(MAX_CONSUMPTION_PER_100),
});
export type VehicleProfile = yup.InferType<typeof vehicleProfileSchema>;

export const vehicleSchema = vehicleProfileSchema.shape({
  id: uuidSchema,
  name: createTextSchema(40),
  plate: plateSchema.transform((text: string) => text || undefined).optional(),
  isDefault: yup.boolean().required(),
});
export type Vehicle = yup.InferType<typeof vehicleSchema>;
