import {
  formatOsmXml,
  withTollDirectory,
} from '@voiela/server/src/__tests__/support/roadFiles';
import type { ServerContext } from '@voiela/server/src/context';
import { listTowns } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { addMonths, toParisMonth } from '@voiela/shared';
import { runCommand, runImport } from '../runCommand';
import { addFreeRoads } from './addFreeRoads';
import { addMotorways } from './addMotorways';
import { buildDemoTolls } from './buildDemoTolls';
import { listMotorwayLegs } from './motorwayLegs';
import { RoadGraph } from './RoadGraph';
import { saveRoadsGeoJson } from './roadsGeoJson';

const MIN_TOWN_POPULATION = 1000;
/** The INSEE codes of Corsica, overseas France, Yeu, Groix and Belle-Île. */
const ISLAND_CODE_PATTERN = /^(2[AB]|9[78]|85113|56069|56152|56009|56241)/;

/** French tolls change each year on 1 February. */
function getLatestTariffDate(now: Date): string {
  return `${addMonths(toParisMonth(now), -1).slice(0, 4)}-02-01`;
}

export async function listMainlandTowns({ db }: ServerContext) {
  return (await listTowns(db, MIN_TOWN_POPULATION)).filter(
    ({ country, code }) => country === 'BE' || !ISLAND_CODE_PATTERN.test(code)
  );
}

/** Builds roads between the loaded towns, and imports them with their tolls. */
export async function importDemoNetwork(context: ServerContext): Promise<void> {
  const towns = await listMainlandTowns(context);
  const graph = new RoadGraph();
  const barriers = addMotorways(graph, listMotorwayLegs(towns));
  addFreeRoads(graph, towns);
  // First, because the file marks the roads of an interrupted load as the demo's.
  await saveRoadsGeoJson(context, graph.ways);

  const validFrom = getLatestTariffDate(context.getCurrentTime());
  await Promise.all([
    runImport(context, 'roads', formatOsmXml(graph.ways)),
    withTollDirectory(buildDemoTolls(graph.ways, barriers), directory =>
      runCommand(context, [
        'import',
        'tolls',
        directory,
        '--valid-from',
        validFrom,
      ])
    ),
  ]);
}
