export const billing = {};

export const billingErrors = {
  report_too_large: 'This report is too long. Choose a shorter period.',
};
