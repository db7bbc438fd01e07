// Invariant: unless the list is empty, exactly one vehicle is the default.

import { vehicleSchema, type Vehicle } from '@voiela/shared';
import {
  createPersistedStore,
  createStoredListSchema,
} from './createPersistedStore';

export const useVehiclesStore = createPersistedStore<{ vehicles: Vehicle[] }>({
  name: 'vehicles',
  initialState: { vehicles: [] },
  fieldSchemas: { vehicles: createStoredListSchema(vehicleSchema) },
});

export function findDefaultVehicle(vehicles: Vehicle[]): Vehicle | undefined {
  return vehicles.find(vehicle => vehicle.isDefault) ?? vehicles[0];
}

function saveVehicles(
  vehicles: Vehicle[],
  defaultId = findDefaultVehicle(vehicles)?.id
): Promise<void> {
  return useVehiclesStore.saveStateOrRevert({
    vehicles: vehicles.map(vehicle => ({
      ...vehicle,
      isDefault: vehicle.id === defaultId,
    })),
  });
}

/** Adds `vehicle`, or replaces the stored vehicle that has the same id. */
export function saveVehicle(vehicle: Vehicle): Promise<void> {
  const { vehicles } = useVehiclesStore.getState();
  const isStored = vehicles.some(({ id }) => id === vehicle.id);
  return saveVehicles(
    isStored
      ? vehicles.map(stored => (stored.id === vehicle.id ? vehicle : stored))
      : [...vehicles, vehicle],
    vehicle.isDefault ? vehicle.id : undefined
  );
}

export function deleteVehicle(vehicleId: string): Promise<void> {
  const { vehicles } = useVehiclesStore.getState();
  return saveVehicles(vehicles.filter(({ id }) => id !== vehicleId));
}
