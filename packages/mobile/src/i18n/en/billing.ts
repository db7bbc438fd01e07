export const billing = {};

export const billingErrors = {};
