export const TRIPS_ERROR_STATUS = {} as const;
