import PlanTripScreen from '../screens/trips/PlanTripScreen';
import SavedTripScreen from '../screens/trips/SavedTripScreen';
import VehicleFormScreen from '../screens/trips/VehicleFormScreen';
import VehiclesScreen from '../screens/trips/VehiclesScreen';

// From iOS 26, the back swipe would otherwise compete with panning the map.
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const TRIPS_SCREENS = {
  PlanTrip: { screen: PlanTripScreen, options: MAP_SCREEN_OPTIONS },
  SavedTrip: { screen: SavedTripScreen, options: MAP_SCREEN_OPTIONS },
  Vehicles: VehiclesScreen,
  VehicleForm: VehicleFormScreen,
};
