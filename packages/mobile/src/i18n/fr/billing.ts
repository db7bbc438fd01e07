export const billing = {};

export const billingErrors = {
  report_too_large:
    'Ce relevé est trop long. Choisissez une période plus courte.',
};
