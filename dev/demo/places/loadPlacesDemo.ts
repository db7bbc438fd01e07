// Places with invented brands in every sizeable town, and many more in Lyon.

import { withTempFile } from '@voiela/server/src/__tests__/support/tempFiles';
import type { ServerContext } from '@voiela/server/src/context';
import { listTowns } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { createRandom, type Random } from '../../random';
import { runImport } from '../runCommand';
import { buildCarParkFile } from './carParkFile';
import { buildCarWashFile } from './carWashFile';
import { importFuelStations } from './fuelFeed';
import { createFuelStation } from './fuelStations';
import { buildIrveFile } from './irveFile';
import { buildOcpiFile, OCPI_TARIFFS_FILE } from './ocpiFile';
import {
  generateSites,
  MIN_TOWN_POPULATION,
  type Site,
  type Town,
} from './sites';

export const DEMO_SOURCE = 'demo';

const INHABITANTS_PER_EXTRA_SITE = 50_000;
const EXTRA_SITES_IN_LYON = 16;

function listSites(
  towns: Town[],
  random: Random,
  minSitesPerTown: number
): Site[] {
  const getSiteCount = ({ name, population }: Town) =>
    minSitesPerTown +
    Math.floor(population / INHABITANTS_PER_EXTRA_SITE) +
    (name === 'Lyon' ? EXTRA_SITES_IN_LYON : 0);
  return [...generateSites(towns, random, getSiteCount)];
}

export async function loadFuelDemo(
  context: ServerContext,
  towns: Town[]
): Promise<void> {
  const random = createRandom(31);
  const now = context.getCurrentTime();
  const stations = listSites(towns, random, 2).map(site =>
    createFuelStation(site, random, now)
  );
  await importFuelStations(context, stations, DEMO_SOURCE);
}

export async function loadPlacesDemo(context: ServerContext): Promise<void> {
  const towns = await listTowns(context.db, MIN_TOWN_POPULATION);
  const random = createRandom(32);
  const sourceOptions = ['--source', DEMO_SOURCE];
  await loadFuelDemo(context, towns);

  const frenchTowns = towns.filter(town => town.country === 'FR');
  const irveFile = buildIrveFile(listSites(frenchTowns, random, 1), random);
  await runImport(context, 'ev', irveFile, sourceOptions);

  const ocpiTowns = towns.filter(
    town => town.country === 'BE' || town.name === 'Lyon'
  );
  const ocpiFile = buildOcpiFile(listSites(ocpiTowns, random, 1), random);
  await withTempFile(OCPI_TARIFFS_FILE, tariffsFile =>
    runImport(context, 'ocpi', ocpiFile, ['--tariffs', tariffsFile])
  );

  const carWashFile = buildCarWashFile(listSites(towns, random, 1), random);
  await runImport(context, 'car-washes', carWashFile, sourceOptions);

  const carParkFile = buildCarParkFile(listSites(towns, random, 2), random);
  await runImport(context, 'car-parks', carParkFile);
}
