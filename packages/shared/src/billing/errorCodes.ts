export const BILLING_ERROR_STATUS = { report_too_large: 422 } as const;
