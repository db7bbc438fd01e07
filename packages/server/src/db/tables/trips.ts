export type TripsTables = Record<never, never>;
