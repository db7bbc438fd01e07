export const menu = {
  support: 'Assistance',
  failedTickets_one: '{{count}} demande non envoyée',
  failedTickets_other: '{{count}} demandes non envoyées',
  preferences: 'Préférences',
  navApp: 'Application de navigation',
  navAppIntro:
    'Elle s’ouvre avec votre destination quand vous touchez « Y aller ».',
  navApps: {
    system_maps: 'Celle du téléphone',
    google_maps: 'Google Maps',
    waze: 'Waze',
  },
  language: 'Langue',
  languageIntro: 'Vos factures et vos relevés restent en français.',
  languages: { system: 'Automatique', fr: 'Français', en: 'English' },
  appearance: 'Apparence',
  appearanceIntro: 'En automatique, Voielà suit le réglage du téléphone.',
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
  signOutParkedMessage:
    'Un stationnement est en cours : il faudra vous reconnecter pour ouvrir la barrière. Vos données de compte et vos envois en attente seront retirés de ce téléphone.',
  signOutMessage:
    'Vos factures, vos données de compte et vos envois en attente seront retirés de ce téléphone.',
};
