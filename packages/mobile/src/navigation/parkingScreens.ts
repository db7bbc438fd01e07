import ParkingEntryScreen from '../screens/parking/ParkingEntryScreen';
import ParkingSessionScreen from '../screens/parking/ParkingSessionScreen';
import { renderSubscriberLayout } from './layouts';

export const PARKING_SCREENS = {
  ParkingEntry: { screen: ParkingEntryScreen, layout: renderSubscriberLayout },
  // Not gated: Exit and the intercom must stay reachable after the sign-in expires.
  ParkingSession: ParkingSessionScreen,
};
