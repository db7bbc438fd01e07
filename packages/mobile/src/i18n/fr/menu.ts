export const menu = {
  support: 'Assistance',
  failedTickets_one: '{{count}} demande non envoyée',
  failedTickets_other: '{{count}} demandes non envoyées',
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
  application: 'Application',
  suggest: 'Proposer une amélioration',
  about: {
    title: 'À propos',
    tagline: 'Vos péages, parkings et trajets, au centime près.',
    version: 'Version {{version}}',
    privacy: 'Politique de confidentialité',
    dataCredits: 'Sources des données',
  },
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage:
    'Vos factures, vos données de compte et vos envois en attente seront retirés de ce téléphone.',
};
