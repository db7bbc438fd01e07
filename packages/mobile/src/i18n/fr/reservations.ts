export const reservations = {
  reserve: 'Réserver',
  steps: {
    title: 'Comment ça marche',
    reserve: {
      title: 'Choisissez vos horaires',
      detail: 'Le prix et la remise s’affichent avant de confirmer.',
    },
    enter: {
      title: 'Entrez avec votre code',
      detail: 'Il reste lisible dans l’application, même sans réseau.',
    },
    pay: {
      title: 'Payez au parking',
      detail: 'L’annulation est gratuite jusqu’à l’heure d’arrivée prévue.',
    },
  },
  formTitle: 'Réserver une place',
  from: 'Arrivée',
  to: 'Départ',
  vehicle: 'Véhicule',
  otherVehicle: 'Autre véhicule',
  plate: 'Immatriculation',
  email: 'Adresse e-mail',
  emailHint: 'Pour recevoir la confirmation et le code d’accès.',
  confirm: 'Confirmer',
  confirmPrice: 'Confirmer · {{price}}',
  payAtCarPark: 'À régler au parking',
  price: 'Prix',
  publicPrice: 'Tarif public {{price}}',
  saving: '{{amount}} d’économie',
  savingWithPercent: '{{amount}} d’économie (−{{percent}} %)',
  loadingPrice: 'Calcul du prix…',
  terms:
    'Rien à payer maintenant. Annulation gratuite jusqu’à l’heure d’arrivée prévue.',
  priceChanged:
    'Le prix est passé de {{oldPrice}} à {{newPrice}}. Confirmez s’il vous convient.',
  offlineBooking: 'Vous êtes hors ligne. La réservation demande une connexion.',
  expiredBooking:
    'Votre session a expiré. Reconnectez-vous, ou réservez sans compte.',
  expiredDetail:
    'Votre session a expiré. Reconnectez-vous pour actualiser ou annuler.',
  signIn: 'Se connecter',
  overlapping: 'Vous avez déjà une réservation ici à ces horaires.',
  view: 'Voir',
  detailTitle: 'Réservation',
  accessCode: 'Code d’accès',
  accessCodeHint: 'À saisir à la borne. Il reste lisible sans réseau.',
  maxHeight: 'Hauteur maximale',
  pendingNotice:
    'Le partenaire n’a pas encore répondu. Nous le relançons et vous prévenons par e-mail : inutile de réserver une seconde fois.',
  unacknowledgedNotice:
    'Nous vérifions votre demande dès que la connexion le permet : inutile de réserver une seconde fois.',
  cancellationNotices: {
    refused: 'Le partenaire a refusé cette réservation.',
    price_changed: 'Le prix a changé avant la confirmation.',
    no_response: 'La demande n’a pas pu être confirmée.',
  },
  nothingDue: 'Aucune place n’est réservée et vous n’avez rien à payer.',
  states: {
    pending: 'En attente',
    confirmed: 'Confirmée',
    completed: 'Terminée',
    cancelled: 'Annulée',
    failed: 'Non confirmée',
  },
  cancel: 'Annuler la réservation',
  cancelTitle: 'Annuler cette réservation ?',
  cancelMessage: '{{name}}, {{period}}. La place sera libérée, sans frais.',
  cancelling: 'Annulation en cours…',
  keep: 'Conserver',
  cancelled: 'Réservation annulée.',
  cancelUnconfirmed:
    'L’annulation n’a pas pu être confirmée. Vérifiez votre réseau, puis réessayez.',
  hide: 'Supprimer de la liste',
  hidden: 'Réservation supprimée de la liste.',
  restore: 'Rétablir',
  heightLimit: 'Hauteur maximale : {{height}}',
  reserveAgain: 'Réserver à nouveau',
  missingTitle: 'Réservation introuvable',
  missingMessage: 'Retrouvez vos réservations dans l’onglet Trajets.',
  upcomingSection: 'Réservations à venir',
  pastSection: 'Réservations passées',
  syncFailed: 'Les réservations n’ont pas pu être actualisées.',
  noUpcoming: 'Aucune réservation à venir',
  showAll: 'Tout afficher ({{total}})',
};

export const reservationsErrors = {
  partner_refused: 'Le partenaire a refusé la demande.',
  quote_expired: 'Ce prix n’est plus garanti. Réessayez.',
  price_changed: 'Le prix a changé. Vérifiez-le, puis confirmez.',
  reservation_started:
    'Cette réservation a commencé : elle ne peut plus être annulée.',
  too_many_reservations:
    'Vous avez atteint le maximum de réservations à venir. Annulez-en une pour continuer.',
  period_start_passed: 'L’heure d’arrivée est passée. Choisissez-en une autre.',
  period_too_far_ahead: 'Vous pouvez réserver jusqu’à un an à l’avance.',
  period_too_short: 'Choisissez un départ au moins 30 minutes après l’arrivée.',
  period_too_long: 'Une réservation dure 60 jours au plus.',
  partner_unavailable:
    'Le partenaire ne répond pas. Réessayez dans un instant.',
};
