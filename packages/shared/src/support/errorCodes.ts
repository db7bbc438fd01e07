export const SUPPORT_ERROR_STATUS = {} as const;
