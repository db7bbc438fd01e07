// Renews the demo data that expires: charger statuses and fuel prices.

import type { ServerContext } from '@voiela/server/src/context';
import { listTowns } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { buildSourceKey } from '@voiela/server/src/services/places/pipeline/importPlaces';
import { DAY_MS, MINUTE_MS } from '@voiela/shared';
import { runImport } from '../runCommand';
import { DEMO_SOURCE, loadFuelDemo } from './loadPlacesDemo';
import { MIN_TOWN_POPULATION } from './sites';
import { buildStatusFile } from './statusFile';

const FUEL_REFRESH_AGE_MS = 3 * DAY_MS;
/** Well under the hour after which a status is no longer shown. */
const STATUS_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

async function refreshStatuses(context: ServerContext): Promise<void> {
  await runImport(context, 'ev-status', await buildStatusFile(context));
}

async function refreshFuelPrices(context: ServerContext): Promise<void> {
  const { rows } = await context.pool.query<{ isDue: boolean | null }>(
    `select max((details #>> '{fuelPrices,0,updatedAt}')::timestamptz) < $2 as "isDue"
     from places where source = $1`,
    [
      buildSourceKey('fuel', DEMO_SOURCE),
      new Date(context.getCurrentTime().getTime() - FUEL_REFRESH_AGE_MS),
    ]
  );
  if (rows[0]?.isDue)
    await loadFuelDemo(
      context,
      await listTowns(context.db, MIN_TOWN_POPULATION)
    );
}

/** Runs at each start. */
export async function refreshPlacesDemo(context: ServerContext): Promise<void> {
  await refreshStatuses(context);
  await refreshFuelPrices(context);
}

export function scheduleStatusRefresh(context: ServerContext): NodeJS.Timeout {
  return setInterval(
    () => void refreshStatuses(context).catch(console.error),
    STATUS_REFRESH_INTERVAL_MS
  );
}
