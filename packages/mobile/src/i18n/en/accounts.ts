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
    teaser: 'No tag yet?',
    intro: 'One tag for tolls and car parks, one invoice a month.',
    feeKind: {
      monthly: 'per tag, each month',
      month_used: 'per tag, in months you use it',
    },
    linkFailed: 'The sign-up link could not be loaded.',
    subscribe: 'Subscribe',
    emptyTitle: 'No plans at the moment',
    emptyMessage: 'Come back soon to see our offers.',
  },
  profile: {
    title: 'My profile',
    edit: 'Edit my profile',
    customerRef: 'Customer no. {{reference}}',
    firstName: 'First name',
    lastName: 'Last name',
    phone: 'Phone',
    noPhone: 'No phone number',
    addressSection: 'Billing address',
    line1: 'Street address',
    postcode: 'Postcode',
    city: 'Town',
    country: 'Country',
    countries: { FR: 'France', BE: 'Belgium' },
    saved: 'Profile saved',
  },
  activity: {
    consumption: 'Consumption',
    invoices: 'Invoices',
    vehicles: 'My vehicles',
  },
  tag: {
    section: 'Tags',
    title: 'My tag',
    editTitle: 'Edit tag',
    numbered: 'Tag no. {{number}}',
    number: 'Number',
    nickname: 'Tag name',
    noNickname: 'None',
    nicknameHint: 'Optional. It replaces the plate in your consumption.',
    plate: 'Number plate',
    plateHint: 'If the vehicle’s class changes, tell customer service.',
    vehicleClass: 'Class',
    saved: 'Tag saved',
    statuses: {
      active: 'Active',
      blocked_pending: 'Being blocked',
      blocked: 'Blocked',
      returned: 'Returned',
    },
    notices: {
      blocked_pending:
        'Customer service has been told. Passages after your report are set aside for checking.',
      blocked: 'To replace or reactivate this tag, contact customer service.',
      returned: 'Its past passages stay in your consumption.',
    },
    declareLost: 'Report lost or stolen',
    lostTitle: 'Block this tag?',
    lostMessage:
      'The tag of vehicle {{plate}} will be blocked. Only customer service can reactivate it.',
    lostConfirm: 'Block',
    lostFailed:
      'The report did not go through. Try again, or call customer service.',
  },
  subscription: {
    section: 'Subscription',
    statuses: { active: 'Active', suspended: 'Suspended', closed: 'Closed' },
    startDate: 'Started on',
    payment: 'Payment',
    terminate: 'End my contract',
    terminateHint: 'Opens in the browser',
  },
  securitySection: 'Security',
  contractSection: 'Data and contract',
  password: {
    change: 'Change password',
    title: 'Password',
    intro: 'Your other devices will be signed out.',
    current: 'Current password',
    new: 'New password',
    newHint: 'At least {{minLength}} characters.',
    saved: 'Password changed',
  },
  email: {
    change: 'Change email address',
    title: 'Email address',
    intro:
      'You will get a link at the new address. The old one stays valid until you confirm.',
    new: 'New email address',
    submit: 'Send me the link',
    finish: 'Done',
    sent: {
      title: 'Check your email',
      message:
        'A link valid for 24 hours is on its way to {{email}}, unless another account already uses that address.',
    },
    confirmed: {
      title: 'Address changed',
      message: 'From now on, sign in with {{email}}.',
    },
  },
  export: {
    open: 'Export my data',
    title: 'My data',
    intro: 'Get your account’s data in one file, in JSON format.',
    contentsSection: 'In the file',
    contents: {
      account: 'Profile, subscription and tags',
      billing: 'Tolls, invoices, credit notes and payments',
      parking: 'Parking sessions and reservations',
      support: 'Requests and suggestions',
    },
    note: 'This file shows where you have driven: give it only to someone you trust. Your vehicles and saved trips stay on this phone.',
    save: 'Download the file',
    share: 'Share',
  },
  deletion: {
    title: 'Delete my account',
    contract: {
      title: 'Your subscription ends',
      detail:
        'Your tags will be blocked, and your upcoming reservations cancelled.',
    },
    erased: {
      title: 'Your data is erased',
      detail: 'Email, phone, password, requests and suggestions.',
    },
    owed: {
      title: 'What you owe remains payable',
      detail: 'That includes tolls and parking not yet invoiced.',
    },
    kept: {
      title: 'Your invoices are archived',
      detail:
        'With their details, your name and your address, as the law requires. Download them before you continue.',
    },
    submit: 'Delete permanently',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This is permanent, and ends your subscription.',
    done: 'Your account has been deleted',
  },
};

export const accountsErrors = {
  wrong_password: 'Incorrect password.',
  email_change_requires_link: 'Change your email address under Security.',
  stay_in_progress:
    'A parking session is running. Leave the car park before deleting your account.',
  tag_returned: 'This tag has been returned.',
  invalid_credentials: 'Incorrect email address or password.',
  invalid_link: 'This link is no longer valid.',
  account_locked:
    'Account locked after several attempts. Try again in 15 minutes, or reset your password.',
};

export const accountsFieldErrors = {
  email_unchanged: 'This is already your account’s address.',
  wrong_password: accountsErrors.wrong_password,
  invalid_phone: 'Expected format: 06 12 34 56 78 or +33612345678',
  invalid_plate: 'Expected format: AB-123-CD',
  invalid_postcode: '5 digits in France, 4 in Belgium.',
  password_too_short: 'Use at least 10 characters.',
};
