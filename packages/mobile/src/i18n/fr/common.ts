export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  confirm: 'Valider',
  delete: 'Supprimer',
  edit: 'Modifier',
  next: 'Suivant',
  retry: 'Réessayer',
  save: 'Enregistrer',
  loading: 'Chargement',
  offlineTitle: 'Vous êtes hors ligne',
  errorTitle: 'Chargement impossible',
  networkError: 'Pas de connexion. Vérifiez votre réseau, puis réessayez.',
  offlineSince: 'Hors ligne · dernière mise à jour : {{time}}',
  staleSince: 'Actualisation impossible · dernière mise à jour : {{time}}',
  sessionExpired: 'Votre session a expiré. Reconnectez-vous.',
  cannotOpenLink: 'Aucune application ne peut ouvrir ce lien.',
  saveFailed:
    'Enregistrement impossible. Vérifiez l’espace libre du téléphone.',
  crashTitle: 'Cet écran a rencontré un problème',
  crashMessage: 'Vos données sont intactes.',
  discardTitle: 'Abandonner les modifications ?',
  discardMessage: 'Ce que vous avez saisi ne sera pas enregistré.',
  discard: 'Abandonner',
  keepEditing: 'Continuer la saisie',
  sheetHeight: 'Hauteur du volet',
  raiseSheet: 'Agrandir le volet',
  lowerSheet: 'Réduire le volet',
  clearSearch: 'Effacer la recherche',
  showPassword: 'Afficher la saisie',
  hidePassword: 'Masquer la saisie',
};

export const tabs = {
  Home: 'Accueil',
  Map: 'Carte',
  Trips: 'Trajets',
  Account: 'Compte',
  Menu: 'Menu',
};

export const commonErrors = {
  invalid_request: 'Certaines informations sont incorrectes.',
  unauthorized:
    'L’opération n’a pas abouti, car votre session avait expiré. Réessayez après reconnexion.',
  not_found: 'Cet élément est introuvable.',
  id_conflict: 'Cette demande n’a pas pu être enregistrée. Recommencez.',
  payload_too_large: 'Cet envoi est trop volumineux.',
  rate_limited: 'Trop de demandes. Réessayez un peu plus tard.',
  internal_error: 'Une erreur est survenue. Réessayez.',
  not_configured: 'Ce service n’est pas encore disponible.',
  service_unavailable: 'Le service est momentanément indisponible. Réessayez.',
};

export const commonFieldErrors = {
  required: 'Ce champ est obligatoire.',
  invalid: 'Cette valeur n’est pas valide.',
  too_short: 'Ce texte est trop court.',
  too_long: 'Ce texte est trop long.',
  too_small: 'Cette valeur est trop petite.',
  too_large: 'Cette valeur est trop grande.',
  invalid_email: 'Format attendu : nom@exemple.fr',
  invalid_date: 'Cette date n’est pas valide.',
  invalid_number: 'Saisissez un nombre, par exemple 6,5.',
};
