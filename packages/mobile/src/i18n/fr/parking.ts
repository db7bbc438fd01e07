export const parking = {
  title: 'Stationnement',
  startSession: 'Démarrer un stationnement',
  enter: 'Entrer',
  exit: 'Sortir',
  done: 'Terminé',
  opening: 'Ouverture de la barrière…',
  callIntercom: 'Appeler l’interphone',
  callSupport: 'Appeler le service client',
  since: 'Depuis le {{time}}',
  tagSection: 'Badge et véhicule',
  tag: 'Badge',
  tagNumber: 'Badge n° {{number}}',
  tagInactive: 'Badge inactif',
  tagParked: 'Stationnement en cours : {{name}}',
  tariffSection: 'Tarif',
  tariffStep: 'Jusqu’à {{duration}} : {{price}}',
  tariffNote:
    'Vous payez le palier le moins cher qui couvre votre durée. Le tarif repart toutes les 24 h.',
  detailsSection: 'Sur place',
  maxHeight: 'Hauteur maximale',
  notPublished: 'Non communiquée',
  intercom: 'Interphone',
  intercomAtBarrier: 'Sur la borne',
  vehicle: 'Véhicule',
  enteredAt: 'Entrée',
  exitedAt: 'Sortie',
  duration: 'Durée',
  runningCost: 'Coût actuel',
  entryReady:
    'Vous êtes à {{distance}}. Avancez jusqu’à la barrière, puis appuyez sur Entrer.',
  entryBlockers: {
    too_far_from_car_park:
      'Vous êtes à {{distance}} du parking. Approchez-vous à moins de {{limit}} pour entrer.',
    offline:
      'Sans réseau, la barrière ne s’ouvre pas depuis l’application. Prenez la voie badge ou utilisez l’interphone.',
    locating: 'Recherche de votre position…',
    position_denied:
      'Autorisez la localisation pour entrer : elle confirme que vous êtes à moins de {{limit}} du parking.',
    position_imprecise:
      'Votre position n’est connue qu’à {{accuracy}} près. Activez la position exacte, ou prenez la voie badge.',
    position_unavailable:
      'Position introuvable. Activez la localisation, ou prenez la voie badge.',
  },
  openSettings: 'Réglages',
  phases: {
    entry_unconfirmed: 'Entrée à confirmer',
    entry_failed: 'Entrée non effectuée',
    parked: 'Stationnement en cours',
    exit_queued: 'Sortie en attente',
    exiting: 'Sortie en cours',
    exit_expired: 'Sortie à redemander',
    exit_failed: 'Sortie non effectuée',
    closed: 'Stationnement terminé',
  },
  failures: {
    no_response: 'La barrière n’a pas répondu, utilisez l’interphone.',
    refused:
      'La barrière a refusé de s’ouvrir. Avancez jusqu’à elle pour qu’elle détecte votre véhicule, puis réessayez.',
    not_entered:
      'Le parking n’a pas vu entrer votre véhicule : rien n’est facturé. Si vous y êtes, utilisez l’interphone.',
  },
  entryUnconfirmed:
    'Réponse non reçue. Si la barrière s’est ouverte, entrez : le stationnement s’affichera au retour du réseau.',
  exitQueued:
    'Sortie en attente de réseau. Gardez l’application ouverte : elle réessaie seule. Si la barrière reste fermée, utilisez l’interphone.',
  exitQueuedSignedOut:
    'Votre demande de sortie attend. Reconnectez-vous pour l’envoyer, ou utilisez l’interphone.',
  signedOut:
    'Votre session a expiré. Pour sortir, il faudra vous reconnecter ou utiliser l’interphone.',
  signIn: 'Se reconnecter',
  exitExpired:
    'Votre demande est arrivée trop tard pour ouvrir la barrière. Appuyez de nouveau sur Sortir quand vous êtes devant elle.',
  farExitTitle: 'Ouvrir la barrière de sortie ?',
  farExitMessage:
    'Vous semblez être à {{distance}} du parking. La barrière s’ouvrira pour le véhicule qui se trouve devant elle.',
  farExitConfirm: 'Ouvrir',
  addedToBill: 'Ajouté à votre facture mensuelle',
  notBilled: 'Rien à payer pour ce stationnement',
  missingTitle: 'Aucun stationnement en cours',
  missingMessage: 'Choisissez un parking sur la carte pour en démarrer un.',
};

export const parkingErrors = {
  tag_not_active:
    'Ce badge n’est pas actif : il ne peut pas ouvrir la barrière.',
  subscription_not_active:
    'Votre abonnement n’est pas actif. Contactez le service client.',
  tag_already_parked: 'Ce badge a déjà un stationnement en cours.',
  barrier_not_connected:
    'La barrière de ce parking ne s’ouvre pas depuis l’application.',
  entry_press_expired:
    'Votre demande est arrivée trop tard. Appuyez de nouveau sur Entrer.',
  too_far_from_car_park: 'Vous êtes trop loin du parking pour entrer.',
};
