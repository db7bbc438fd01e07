export const trips = {};

export const tripsErrors = {};
