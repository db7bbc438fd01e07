/** The default name, then its translations. */
export type Names = [string, ...string[]];

export interface TownsTable {
  /** "FR-" and an INSEE code, "BE-" and a NIS code, or a locality's own id. */
  id: string;
  /** The municipality whose addresses supplied the row. Null if packaged. */
  addressMunicipalityId: string | null;
  country: 'FR' | 'BE';
  names: Names;
  /** Name keys that match only when typed in full, and are never shown. */
  aliases: string[];
  /** The department or province. */
  area: string;
  postcodes: string[];
  population: number;
  /** For an arrondissement, the population of its city. */
  cityPopulation: number;
  /** Null for a commune that the packages cannot position. */
  lat: number | null;
  lng: number | null;
  terms: string;
}

export interface StreetsTable {
  municipalityId: string;
  names: Names;
  /** The municipality's names, then those of its localities. */
  townNames: Names;
  postcode: string;
  /** The population of the street's city. */
  population: number;
  lat: number;
  lng: number;
  terms: string;
  /** Maps a key such as "12bis" to its latitude and longitude. */
  houseNumbers: Record<string, [number, number]>;
}

export interface GeocodingTables {
  towns: TownsTable;
  streets: StreetsTable;
  addressChecksums: { municipalityId: string; checksum: string };
  geocodingWords: { word: string; streetCount: number };
}
