export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  delete: 'Delete',
  edit: 'Edit',
  retry: 'Retry',
  save: 'Save',
  loading: 'Loading',
  offlineTitle: 'You are offline',
  errorTitle: 'Could not load',
  networkError: 'No connection. Check your network and try again.',
  offlineSince: 'Offline · last updated {{time}}',
  staleSince: 'Could not refresh · last updated {{time}}',
  cannotOpenLink: 'No app can open this link.',
  saveFailed: 'Could not save. Check the free space on your phone.',
  crashTitle: 'This screen ran into a problem',
  crashMessage: 'Your data is safe.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you typed will not be saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  clearSearch: 'Clear search',
  showPassword: 'Show what I typed',
  hidePassword: 'Hide what I typed',
};

export const tabs = {
  Home: 'Home',
  Map: 'Map',
  Trips: 'Trips',
  Account: 'Account',
  Menu: 'Menu',
};

export const commonErrors = {
  invalid_request: 'Some details are not valid.',
  unauthorized: 'Your session has expired. Please sign in again.',
  not_found: 'This item could not be found.',
  id_conflict: 'This request could not be saved. Please start again.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many requests. Try again a little later.',
  internal_error: 'Something went wrong. Please try again.',
  not_configured: 'This service is not available yet.',
  service_unavailable: 'The service is unavailable for now. Please try again.',
};

export const commonFieldErrors = {
  required: 'This field is required.',
  invalid: 'This value is not valid.',
  too_short: 'This text is too short.',
  too_long: 'This text is too long.',
  too_small: 'This value is too small.',
  too_large: 'This value is too large.',
  invalid_email: 'Expected format: name@example.com',
  invalid_date: 'This date is not valid.',
  invalid_number: 'Enter a number, such as 6.5.',
};
