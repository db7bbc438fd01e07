export const parking = {
  title: 'Parking session',
  startSession: 'Start session',
  enter: 'Enter',
  exit: 'Exit',
  done: 'Done',
  opening: 'Opening the barrier…',
  callIntercom: 'Call the intercom',
  callSupport: 'Call customer service',
  since: 'Since {{time}}',
  tagSection: 'Tag and vehicle',
  tag: 'Tag',
  tagNumber: 'Tag no. {{number}}',
  tagInactive: 'Tag not active',
  tagParked: 'Currently parked: {{name}}',
  tariffSection: 'Tariff',
  tariffStep: 'Up to {{duration}}: {{price}}',
  tariffNote:
    'You pay the cheapest step that covers your stay. The tariff starts again every 24 h.',
  detailsSection: 'On site',
  maxHeight: 'Height limit',
  notPublished: 'Not published',
  intercom: 'Intercom',
  intercomAtBarrier: 'At the barrier',
  vehicle: 'Vehicle',
  enteredAt: 'Entered',
  exitedAt: 'Left',
  duration: 'Duration',
  runningCost: 'Cost so far',
  entryReady: 'You are {{distance}} away. Press once you are at the barrier.',
  entryBlockers: {
    too_far_from_car_park:
      'You are {{distance}} from the car park. Come within {{limit}} to enter.',
    offline:
      'The app cannot open the barrier without a network. Take the tag lane or use the intercom.',
    locating: 'Finding your position…',
    position_denied:
      'Allow location to enter: it confirms that you are within {{limit}} of the car park.',
    position_imprecise:
      'Your position is only known to within {{accuracy}}. Turn on precise location, or take the tag lane.',
    position_unavailable:
      'Your position was not found. Turn on location, or take the tag lane.',
  },
  openSettings: 'Settings',
  phases: {
    entry_unconfirmed: 'Entry not yet confirmed',
    entry_failed: 'Entry failed',
    parked: 'Parking in progress',
    exit_queued: 'Exit waiting',
    exiting: 'Leaving',
    exit_expired: 'Press Exit again',
    exit_failed: 'Exit failed',
    closed: 'Parking ended',
  },
  failures: {
    no_response: 'Barrier did not respond, use the intercom.',
    refused:
      'The barrier refused to open. Drive up to it so that it detects your vehicle, then try again.',
    not_entered:
      'The car park did not see your vehicle come in, so nothing is billed. If you are inside, use the intercom.',
  },
  entryUnconfirmed:
    'No answer received. If the barrier opened, drive in: the session will appear when the network is back.',
  exitQueued:
    'Your exit is waiting for a network. Keep the app open: it retries by itself. If the barrier stays closed, use the intercom.',
  exitQueuedSignedOut:
    'Your exit request is waiting. Sign in again to send it, or use the intercom.',
  signedOut:
    'Your sign-in has expired. To exit, you will need to sign in again or use the intercom.',
  signIn: 'Sign in again',
  exitExpired:
    'Your request arrived too late to open the barrier. Press Exit again once you are at it.',
  farExitTitle: 'Open the exit barrier?',
  farExitMessage:
    'You seem to be {{distance}} from the car park. The barrier will open for whichever vehicle is in front of it.',
  farExitConfirm: 'Open',
  addedToBill: 'Added to your monthly bill',
  notBilled: 'Nothing to pay for this stay',
  missingTitle: 'No parking session',
  missingMessage: 'Choose a car park on the map to start one.',
};

export const parkingErrors = {
  tag_not_active: 'This tag is not active, so it cannot open the barrier.',
  subscription_not_active:
    'Your subscription is not active. Contact customer service.',
  tag_already_parked: 'This tag already has a parking session.',
  barrier_not_connected: 'The app cannot open this car park’s barrier.',
  entry_press_expired: 'Your request arrived too late. Press Enter again.',
  too_far_from_car_park: 'You are too far from the car park to enter.',
};
