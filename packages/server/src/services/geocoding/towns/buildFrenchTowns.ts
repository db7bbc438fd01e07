// Joins the communes, which have no position, with the places of GeoNames.

import { shortenCommuneName } from '../names';
import { toIndexWords, toNameKey } from '../words';
import { loadCommunes, loadDepartmentNames, type Commune } from './communes';
import { buildAliases, type GeoNamesPlace } from './geoNames';
import { PARIS_ARRONDISSEMENT_CENTERS } from './parisArrondissements';
import type { Town } from './town';

/** A smaller town's alternate names are transliterations, not exonyms. */
const MIN_EXONYM_POPULATION = 20_000;

function getJoinKey(areaCode: string, name: string): string {
  return `${areaCode} ${toNameKey(toIndexWords(name))}`;
}

/** Matches by name first, since a place's INSEE code can be a neighbour's. */
function matchPlaces(
  communes: Commune[],
  places: GeoNamesPlace[]
): Map<Commune, GeoNamesPlace> {
  const placeByCommune = new Map<Commune, GeoNamesPlace>();
  const unmatchedPlaces = new Set(places.toReversed());
  const matchByKey = (
    getPlaceKey: (place: GeoNamesPlace) => string,
    listCommuneKeys: (commune: Commune) => string[]
  ) => {
    // Among places with one key, the most populous is inserted last.
    const placeByKey = new Map(
      [...unmatchedPlaces].map(place => [getPlaceKey(place), place])
    );
    for (const commune of communes) {
      if (placeByCommune.has(commune)) continue;
      const place = listCommuneKeys(commune)
        .map(key => placeByKey.get(key))
        .find(Boolean);
      if (place && unmatchedPlaces.delete(place)) {
        placeByCommune.set(commune, place);
      }
    }
  };

  matchByKey(
    place => getJoinKey(place.municipalityCode, place.name),
    commune => [getJoinKey(commune.commune ?? commune.code, commune.nom)]
  );
  for (const place of places) {
    if (place.isNeighborhood) unmatchedPlaces.delete(place);
  }
  matchByKey(
    place => getJoinKey(place.areaCode, place.name),
    commune => [getJoinKey(commune.departement, commune.nom)]
  );
  matchByKey(
    place => place.municipalityCode,
    commune => [commune.code, ...(commune.anciensCodes ?? [])]
  );
  return placeByCommune;
}

function buildCommuneTown(
  commune: Commune,
  city: Commune,
  place: GeoNamesPlace | undefined,
  area: string
): Town {
  const name = shortenCommuneName(commune.nom);
  const population = commune.population ?? 0;
  const position = place ?? PARIS_ARRONDISSEMENT_CENTERS[commune.code];
  const hasExonyms =
    place && city === commune && population >= MIN_EXONYM_POPULATION;
  return {
    id: `FR-${commune.code}`,
    addressMunicipalityId: null,
    country: 'FR',
    names: [name],
    aliases: buildAliases([name], hasExonyms ? place.alternateNames : []),
    area,
    postcodes: commune.codesPostaux ?? [],
    population,
    cityPopulation: city.population ?? 0,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
}

function buildLocality(place: GeoNamesPlace, area: string): Town {
  return {
    id: place.id,
    addressMunicipalityId: null,
    country: 'FR',
    names: [place.name],
    aliases: buildAliases([place.name], []),
    area,
    postcodes: [],
    population: place.population,
    cityPopulation: place.population,
    lat: place.lat,
    lng: place.lng,
  };
}

/** Returns every commune, then former communes and neighbourhoods. */
export function buildFrenchTowns(places: GeoNamesPlace[]): Town[] {
  const communes = loadCommunes();
  const communeByCode = new Map(
    communes.map(commune => [commune.code, commune])
  );
  const departmentNames = loadDepartmentNames();
  const getArea = (code: string) => departmentNames.get(code) ?? 'France';
  const placeByCommune = matchPlaces(communes, places);
  const matchedPlaces = new Set(placeByCommune.values());

  const communeTowns = communes.map(commune =>
    buildCommuneTown(
      commune,
      communeByCode.get(commune.commune ?? '') ?? commune,
      placeByCommune.get(commune),
      getArea(commune.departement)
    )
  );
  const localities = places
    .filter(place => !matchedPlaces.has(place))
    .map(place => {
      const city =
        place.isNeighborhood && communeByCode.get(place.municipalityCode);
      return buildLocality(place, city ? city.nom : getArea(place.areaCode));
    });
  return [...communeTowns, ...localities];
}
