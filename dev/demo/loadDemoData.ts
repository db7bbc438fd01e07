// Loads each part of the demo data once, through the operator's commands.

import type { ServerContext } from '@voiela/server/src/context';
import { loadAccountsDemo, lockDemoAccount } from './accounts';
import { loadBillingDemo } from './billing/loadBillingDemo';
import { loadGeocodingDemo } from './geocoding/loadGeocodingDemo';
import { loadParkingDemo } from './parking/loadParkingDemo';
import { loadPlacesDemo } from './places/loadPlacesDemo';
import { refreshPlacesDemo } from './places/refreshPlacesDemo';
import { loadReservationsDemo } from './reservations/loadReservationsDemo';
import { loadTripsDemo, refreshTripsDemo } from './trips/loadTripsDemo';

const DEMO_STEPS: Record<string, (context: ServerContext) => Promise<void>> = {
  accounts: loadAccountsDemo,
  geocoding: loadGeocodingDemo,
  places: loadPlacesDemo,
  // Before billing, so that each past stay is on its own month's invoice.
  parking: loadParkingDemo,
  billing: loadBillingDemo,
  trips: loadTripsDemo,
  reservations: loadReservationsDemo,
};

/** True if the database holds imports that the demo did not make. */
async function hasOperatorData({ pool }: ServerContext): Promise<boolean> {
  const { rowCount } = await pool.query(
    `select from audit_log where to_regclass('demo_steps') is null and status = 'succeeded' limit 1`
  );
  return rowCount === 1;
}

export async function loadDemoData(context: ServerContext): Promise<void> {
  if (await hasOperatorData(context)) {
    console.log(
      'The database already holds imported data; no demo data is loaded.'
    );
    return;
  }
  const { pool } = context;
  await pool.query(
    'create table if not exists demo_steps (name text primary key)'
  );
  for (const [name, loadStep] of Object.entries(DEMO_STEPS)) {
    const { rowCount } = await pool.query(
      'select from demo_steps where name = $1',
      [name]
    );
    if (rowCount) continue;
    console.log(`Loading demo data: ${name}`);
    await loadStep(context);
    await pool.query('insert into demo_steps values ($1)', [name]);
  }
  await lockDemoAccount(context);
  await refreshPlacesDemo(context);
  await refreshTripsDemo(context);
}
