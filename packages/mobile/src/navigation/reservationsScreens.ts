import ReservationScreen from '../screens/reservations/ReservationScreen';
import ReserveParkingScreen from '../screens/reservations/ReserveParkingScreen';

export const RESERVATIONS_SCREENS = {
  ReserveParking: ReserveParkingScreen,
  Reservation: ReservationScreen,
};
