export const menu = {
  preferences: 'Préférences',
  navApp: 'Application de navigation',
  navApps: {
    system_maps: 'Celle du téléphone',
    google_maps: 'Google Maps',
    waze: 'Waze',
  },
  language: 'Langue',
  languages: { system: 'Automatique', fr: 'Français', en: 'English' },
  appearance: 'Apparence',
  appearances: { system: 'Automatique', light: 'Claire', dark: 'Sombre' },
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage:
    'Vos factures, vos données de compte et vos envois en attente seront retirés de ce téléphone.',
};
