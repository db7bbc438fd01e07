import { requireSetting } from '@voiela/server/src/config/requireSetting';
import type { ServerContext } from '@voiela/server/src/context';
import { findCurrentBuild } from '@voiela/server/src/services/trips/roads/roadsDirectory';
import { importDemoNetwork, listMainlandTowns } from './importDemoNetwork';
import { importServiceAreas } from './importServiceAreas';
import { listMotorwayLegs } from './motorwayLegs';
import { hasDemoRoads } from './roadsGeoJson';

async function hasRoads({ config }: ServerContext): Promise<boolean> {
  return (await findCurrentBuild(requireSetting(config, 'ROADS_DIR'))) !== null;
}

function isValhallaAvailable(): Promise<boolean> {
  return import('@valhallajs/valhallajs').then(
    () => true,
    () => false
  );
}

export async function loadTripsDemo(context: ServerContext): Promise<void> {
  if (!(await isValhallaAvailable())) {
    console.log(
      'Valhalla does not load on this platform; no trip can be planned.'
    );
    return;
  }
  if ((await hasRoads(context)) && !hasDemoRoads(context)) {
    console.log('ROADS_DIR already holds imported roads; they are kept.');
    return;
  }
  await importDemoNetwork(context);
}

/** Runs at each start: the roads live outside the database, and fuel prices expire. */
export async function refreshTripsDemo(context: ServerContext): Promise<void> {
  if (!(await hasRoads(context))) await loadTripsDemo(context);
  const towns = await listMainlandTowns(context);
  await importServiceAreas(context, listMotorwayLegs(towns));
}
