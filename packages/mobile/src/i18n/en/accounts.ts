export const accounts = {
  signIn: {
    title: 'Sign in',
    intro: 'See your journeys, invoices and tags.',
    email: 'Email address',
    password: 'Password',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
  },
  plans: {
    title: 'Become a customer',
    intro: 'One tag for tolls and car parks, one invoice a month.',
    feeKind: {
      monthly: 'per tag, each month',
      month_used: 'per tag, in months you use it',
    },
    subscribe: 'Subscribe',
    emptyTitle: 'No plans at the moment',
    emptyMessage: 'Come back soon to see our offers.',
  },
};

export const accountsErrors = {
  invalid_credentials: 'Incorrect email address or password.',
  invalid_link: 'This link is no longer valid.',
  account_locked:
    'Account locked after several attempts. Try again in 15 minutes, or reset your password.',
};

export const accountsFieldErrors = {
  invalid_phone: 'Expected format: 06 12 34 56 78 or +33612345678',
  invalid_plate: 'Expected format: AB-123-CD',
  invalid_postcode: '5 digits in France, 4 in Belgium.',
  password_too_short: 'Use at least 10 characters.',
};
