export type GeocodingTables = Record<never, never>;
