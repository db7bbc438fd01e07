import {
  tripEndpointSchema,
  uuidSchema,
  vehicleProfileSchema,
  type TripPlan,
} from '@voiela/shared';
import * as yup from 'yup';
import {
  createPersistedStore,
  createStoredListSchema,
} from './createPersistedStore';

/** The outward leg, then the way back for a return trip. */
export type TripLegs = [TripPlan, ...TripPlan[]];

export interface SavedTrip {
  id: string;
  savedAt: string;
  vehicleId: string | null;
  legs: TripLegs;
}

const numberSchema = yup.number().required();
const textSchema = yup.string().defined();
const dateTextSchema = yup
  .string()
  .test(value => !value || !Number.isNaN(Date.parse(value)));

const legSchema = yup.object({
  origin: tripEndpointSchema,
  destination: tripEndpointSchema,
  vehicle: vehicleProfileSchema.required(),
  polyline: textSchema,
  distanceKm: numberSchema,
  durationMin: numberSchema,
  tollSections: yup
    .array(
      yup.object({ name: textSchema, amountCents: numberSchema.nullable() })
    )
    .required(),
  tollCents: numberSchema,
  tollsComplete: yup.boolean().required(),
  tariffDate: dateTextSchema.nullable(),
  unitPriceMilliEuro: numberSchema,
  energyCostCents: numberSchema,
  totalCents: numberSchema,
});

const savedTripSchema = yup.object({
  id: uuidSchema,
  savedAt: dateTextSchema.required(),
  legs: yup.array(legSchema).min(1).required(),
});

/** Newest first. */
export const useSavedTripsStore = createPersistedStore<{ trips: SavedTrip[] }>({
  name: 'savedTrips',
  initialState: { trips: [] },
  fieldSchemas: { trips: createStoredListSchema(savedTripSchema) },
});

function saveTrips(trips: SavedTrip[]): Promise<void> {
  return useSavedTripsStore.saveStateOrRevert({ trips });
}

function listTripsExcept(tripId: string): SavedTrip[] {
  return useSavedTripsStore.getState().trips.filter(({ id }) => id !== tripId);
}

/** Adds `trip`, or replaces the stored trip that has the same id. */
export function saveTrip(trip: SavedTrip): Promise<void> {
  return saveTrips(
    [trip, ...listTripsExcept(trip.id)].sort(
      (first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt)
    )
  );
}

export function deleteTrip(tripId: string): Promise<void> {
  return saveTrips(listTripsExcept(tripId));
}
