import type { Cli } from '../cli';
import { registerAccountsCommands } from './accounts';
import { registerBillingCommands } from './billing';
import { registerGeocodingCommands } from './geocoding';
import { registerParkingCommands } from './parking';
import { registerPlacesCommands } from './places';
import { registerReservationsCommands } from './reservations';
import { registerSupportCommands } from './support';
import { registerTripsCommands } from './trips';

export const COMMAND_REGISTRARS: ((cli: Cli) => void)[] = [
  registerAccountsCommands,
  registerBillingCommands,
  registerPlacesCommands,
  registerGeocodingCommands,
  registerTripsCommands,
  registerParkingCommands,
  registerReservationsCommands,
  registerSupportCommands,
];
