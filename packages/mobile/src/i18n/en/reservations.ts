export const reservations = {};

export const reservationsErrors = {};
