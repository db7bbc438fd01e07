import type { Migration } from 'kysely';
import * as accounts from './001_accounts';
import * as billing from './002_billing';
import * as places from './003_places';
import * as geocoding from './004_geocoding';
import * as trips from './005_trips';
import * as parking from './006_parking';
import * as reservations from './007_reservations';
import * as support from './008_support';
import * as jobs from './009_jobs';
import * as streetScanKeys from './010_street_scan_keys';

/** Applied in key order. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_billing': billing,
  '003_places': places,
  '004_geocoding': geocoding,
  '005_trips': trips,
  '006_parking': parking,
  '007_reservations': reservations,
  '008_support': support,
  '009_jobs': jobs,
  '010_street_scan_keys': streetScanKeys,
};
