export const PARKING_SCREENS = {};
