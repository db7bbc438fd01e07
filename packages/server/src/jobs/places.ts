// Refreshes each open-data feed whose address is set.

import type { Config } from '../config/config';
import { requireSetting } from '../config/requireSetting';
import { runImporter, type ImporterName } from '../services/places/runImporter';
import type { Job } from './job';
import { runLoggedImport } from './runLoggedImport';

interface Feed {
  name: string;
  schedule: string;
  urlSetting: Extract<keyof Config, `${string}_FEED_URL`>;
  importerName: ImporterName;
}

const FEEDS: Feed[] = [
  {
    name: 'refresh_fuel',
    schedule: '2,32 * * * *',
    urlSetting: 'FUEL_FEED_URL',
    importerName: 'importFuel',
  },
  {
    name: 'refresh_ev',
    schedule: '10 3 * * *',
    urlSetting: 'EV_FEED_URL',
    importerName: 'importIrve',
  },
  {
    name: 'refresh_ev_status',
    schedule: '*/10 * * * *',
    urlSetting: 'EV_STATUS_FEED_URL',
    importerName: 'importIrveStatus',
  },
  {
    name: 'refresh_ocpi',
    schedule: '7,22,37,52 * * * *',
    urlSetting: 'OCPI_FEED_URL',
    importerName: 'importOcpi',
  },
  {
    name: 'refresh_car_parks',
    schedule: '25 3 * * *',
    urlSetting: 'CAR_PARKS_FEED_URL',
    importerName: 'importCarParks',
  },
  {
    name: 'refresh_car_washes',
    schedule: '45 3 * * *',
    urlSetting: 'CAR_WASHES_FEED_URL',
    importerName: 'importCarWashes',
  },
];

function createFeedJob({
  name,
  schedule,
  urlSetting,
  importerName,
}: Feed): Job {
  return {
    name,
    group: 'feeds',
    schedule,
    isEnabled: config => config[urlSetting] !== undefined,
    run(context) {
      const { config } = context;
      const url = requireSetting(config, urlSetting);
      return runLoggedImport(context, name, reporter =>
        runImporter(importerName, context, url, reporter, {
          names: config.FUEL_NAMES_URL,
          tariffs: config.OCPI_TARIFFS_URL,
        })
      );
    },
  };
}

export const PLACES_JOBS: Job[] = FEEDS.map(createFeedJob);
