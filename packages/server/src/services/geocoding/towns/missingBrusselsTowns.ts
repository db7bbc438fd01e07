import type { Town } from './town';

const COMMON_FIELDS = {
  addressMunicipalityId: null,
  country: 'BE',
  area: 'Belgique',
} as const;

/** The large places of the Brussels region that GeoNames' file lacks, with approximate centres. */
export const MISSING_BRUSSELS_TOWNS: Town[] = [
  {
    ...COMMON_FIELDS,
    id: 'BE-21019',
    names: ['Woluwe-Saint-Pierre', 'Sint-Pieters-Woluwe'],
    aliases: [],
    postcodes: ['1150'],
    population: 42_000,
    cityPopulation: 42_000,
    lat: 50.838,
    lng: 4.428,
  },
  {
    ...COMMON_FIELDS,
    id: 'BE-laeken',
    names: ['Laeken', 'Laken'],
    aliases: [],
    postcodes: ['1020'],
    population: 60_000,
    cityPopulation: 60_000,
    lat: 50.878,
    lng: 4.356,
  },
];
