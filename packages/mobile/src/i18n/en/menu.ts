export const menu = {
  preferences: 'Preferences',
  navApp: 'Navigation app',
  navApps: {
    system_maps: 'System maps',
    google_maps: 'Google Maps',
    waze: 'Waze',
  },
  language: 'Language',
  languages: { system: 'Automatic', fr: 'Français', en: 'English' },
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your invoices, account data and anything not yet sent will be removed from this phone.',
};
