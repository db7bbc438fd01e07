export const RESERVATIONS_ERROR_STATUS = {} as const;
