import { BELGIAN_CITIES } from './belgianCities';
import { buildAliases, type GeoNamesPlace } from './geoNames';
import { MISSING_BRUSSELS_TOWNS } from './missingBrusselsTowns';
import type { Town } from './town';

const PROVINCE_NAMES: Record<string, string> = {
  VAN: 'Province d’Anvers',
  VBR: 'Brabant flamand',
  VLI: 'Limbourg',
  VOV: 'Flandre-Orientale',
  VWV: 'Flandre-Occidentale',
  WBR: 'Brabant wallon',
  WHT: 'Hainaut',
  WLG: 'Province de Liège',
  WLX: 'Province de Luxembourg',
  WNA: 'Province de Namur',
};

/** `places` is sorted by population; a municipality's first place represents it. */
export function buildBelgianTowns(places: GeoNamesPlace[]): Town[] {
  const seenCodes = new Set<string>();
  const towns = places.map((place): Town => {
    const code = place.municipalityCode;
    const isMainPlace = code !== '' && !seenCodes.has(code);
    seenCodes.add(code);
    const city = isMainPlace ? BELGIAN_CITIES[code] : undefined;
    const [postcode, ...names] = city ?? [null, place.name];
    const province = PROVINCE_NAMES[place.areaCode];
    return {
      id: isMainPlace ? `BE-${code}` : place.id,
      addressMunicipalityId: null,
      country: 'BE',
      names,
      aliases: buildAliases(names, [place.name, ...place.alternateNames]),
      area: province ? `${province}, Belgique` : 'Belgique',
      postcodes: postcode ? [postcode] : [],
      population: place.population,
      cityPopulation: place.population,
      lat: place.lat,
      lng: place.lng,
    };
  });
  return [...towns, ...MISSING_BRUSSELS_TOWNS];
}
