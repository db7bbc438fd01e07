export const parking = {};

export const parkingErrors = {};
