export const TRIPS_SCREENS = {};
