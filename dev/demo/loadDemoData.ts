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

type DemoSteps = Record<string, (context: ServerContext) => Promise<void>>;

/** True if the database holds imports that the demo did not make. */
async function hasOperatorData({ pool }: ServerContext): Promise<boolean> {
  const { rowCount } = await pool.query(
    `select from audit_log where to_regclass('demo_steps') is null and status = 'succeeded' limit 1`
  );
  return rowCount === 1;
}

/** A step is recorded when it ends, so an interrupted one runs again and must be idempotent. */
async function runSteps(
  context: ServerContext,
  steps: DemoSteps
): Promise<void> {
  const { pool } = context;
  for (const [name, loadStep] of Object.entries(steps)) {
    const { rowCount } = await pool.query(
      'select from demo_steps where name = $1',
      [name]
    );
    if (rowCount) continue;
    console.log(`Loading demo data: ${name}`);
    await loadStep(context);
    await pool.query('insert into demo_steps values ($1)', [name]);
  }
}

/** Returns false, and loads nothing, if the database holds an operator's data. */
export async function loadDemoData(context: ServerContext): Promise<boolean> {
  if (await hasOperatorData(context)) {
    console.log(
      'The database already holds imported data; no demo data is loaded.'
    );
    return false;
  }
  await context.pool.query(
    'create table if not exists demo_steps (name text primary key)'
  );
  await runSteps(context, {
    accounts: loadAccountsDemo,
    geocoding: loadGeocodingDemo,
  });
  await Promise.all([
    // Valhalla builds its tiles in another process, while the other steps run.
    runSteps(context, { trips: loadTripsDemo }),
    runSteps(context, {
      places: loadPlacesDemo,
      // Before billing, so that each past stay is on its own month's invoice.
      parking: loadParkingDemo,
      billing: loadBillingDemo,
      reservations: loadReservationsDemo,
    }),
  ]);
  await lockDemoAccount(context);
  await refreshPlacesDemo(context);
  await refreshTripsDemo(context);
  return true;
}
