import type { AccountsTables } from './accounts';
import type { BillingTables } from './billing';
import type { GeocodingTables } from './geocoding';
import type { JobsTables } from './jobs';
import type { ParkingTables } from './parking';
import type { PlacesTables } from './places';
import type { ReservationsTables } from './reservations';
import type { SupportTables } from './support';
import type { TripsTables } from './trips';

export interface Tables
  extends
    AccountsTables,
    BillingTables,
    GeocodingTables,
    JobsTables,
    ParkingTables,
    PlacesTables,
    ReservationsTables,
    SupportTables,
    TripsTables {}
