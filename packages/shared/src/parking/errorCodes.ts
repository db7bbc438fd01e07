export const PARKING_ERROR_STATUS = {} as const;
