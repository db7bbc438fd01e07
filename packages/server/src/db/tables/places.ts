export type PlacesTables = Record<never, never>;
