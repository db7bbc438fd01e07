export type ParkingTables = Record<never, never>;
