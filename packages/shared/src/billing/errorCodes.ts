export const BILLING_ERROR_STATUS = {} as const;
