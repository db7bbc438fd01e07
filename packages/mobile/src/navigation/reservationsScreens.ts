export const RESERVATIONS_SCREENS = {};
