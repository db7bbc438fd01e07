// runImporter loads this module on demand, with its XML and JSON parsers.

export { importCarParks } from './carParks/importCarParks';
export { importCarWashes } from './carWashes/importCarWashes';
export { importFuel } from './fuel/importFuel';
export { importIrve } from './irve/importIrve';
export { importIrveStatus } from './irve/importIrveStatus';
export { importOcpi } from './ocpi/importOcpi';
