import {
  deleteVehicle,
  findDefaultVehicle,
  saveVehicle,
  useVehiclesStore,
} from '../stores/vehiclesStore';

/** The vehicles stored on this phone. Saving and deleting reject on failure. */
export function useVehicles() {
  const vehicles = useVehiclesStore(state => state.vehicles);
  return {
    vehicles,
    defaultVehicle: findDefaultVehicle(vehicles),
    saveVehicle,
    deleteVehicle,
  };
}
