export const PLACES_SCREENS = {};
