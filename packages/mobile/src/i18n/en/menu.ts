export const menu = {
  support: 'Support',
  failedTickets_one: '{{count}} request not sent',
  failedTickets_other: '{{count}} requests not sent',
  preferences: 'Preferences',
  navApp: 'Navigation app',
  navAppIntro: 'It opens with your destination when you tap “Navigate”.',
  navApps: {
    system_maps: 'System maps',
    google_maps: 'Google Maps',
    waze: 'Waze',
  },
  language: 'Language',
  languageIntro: 'Your invoices and trip reports stay in French.',
  languages: { system: 'Automatic', fr: 'Français', en: 'English' },
  appearance: 'Appearance',
  appearanceIntro: 'Automatic follows your phone’s setting.',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  application: 'App',
  suggest: 'Suggest an improvement',
  about: {
    title: 'About',
    tagline: 'Your tolls, parking and trips, right to the cent.',
    version: 'Version {{version}}',
    privacy: 'Privacy policy',
    dataCredits: 'Data sources',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutParkedMessage:
    'You are still parked, and will need to sign in again to open the barrier. Your account data and anything not yet sent will be removed from this phone.',
  signOutMessage:
    'Your invoices, account data and anything not yet sent will be removed from this phone.',
};
