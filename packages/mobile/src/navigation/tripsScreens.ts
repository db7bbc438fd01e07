import PlanTripScreen from '../screens/trips/PlanTripScreen';
import SavedTripScreen from '../screens/trips/SavedTripScreen';
import VehicleFormScreen from '../screens/trips/VehicleFormScreen';
import VehiclesScreen from '../screens/trips/VehiclesScreen';

export const TRIPS_SCREENS = {
  PlanTrip: PlanTripScreen,
  SavedTrip: SavedTripScreen,
  Vehicles: VehiclesScreen,
  VehicleForm: VehicleFormScreen,
};
