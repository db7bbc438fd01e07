export const home = {
  spending: 'Péages et parkings ce mois-ci',
  seeConsumption: 'Voir ma consommation',
  lastInvoice: 'Dernière facture',
  offerTitle: 'Le péage,\nsans l’attente.',
  offerMessage:
    'Un badge pour l’autoroute et les parkings, une seule facture par mois.',
  expiredTitle: 'Session expirée',
  expiredMessage:
    'Reconnectez-vous pour retrouver vos dépenses et vos factures.',
  signInAgain: 'Se reconnecter',
  map: 'Explorer la carte',
  mapHint: 'Parkings, bornes, carburant et lavage',
  planTrip: 'Préparer un trajet',
  planTripHint: 'Péages et carburant, avant de partir',
  account: 'Mon compte et mes badges',
  help: 'Aide',
};
