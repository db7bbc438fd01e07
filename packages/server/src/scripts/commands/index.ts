import type { Cli } from '../cli';
import { registerAccountsCommands } from './accounts';
import { registerAuditCommand } from './audit';
import { registerBillingCommands } from './billing';
import { registerGeocodingCommands } from './geocoding';
import { registerInvoiceCommands } from './invoices';
import { registerParkingCommands } from './parking';
import { registerPlacesCommands } from './places';
import { registerReservationsCommands } from './reservations';
import { registerSubscriptionCommands } from './subscriptions';
import { registerSupportCommands } from './support';
import { registerTagCommands } from './tags';
import { registerTripsCommands } from './trips';

export const COMMAND_REGISTRARS: ((cli: Cli) => void)[] = [
  registerAccountsCommands,
  registerTagCommands,
  registerSubscriptionCommands,
  registerBillingCommands,
  registerInvoiceCommands,
  registerPlacesCommands,
  registerGeocodingCommands,
  registerTripsCommands,
  registerParkingCommands,
  registerReservationsCommands,
  registerSupportCommands,
  registerAuditCommand,
];
