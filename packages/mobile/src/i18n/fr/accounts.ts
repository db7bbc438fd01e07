export const accounts = {
  signIn: {
    title: 'Connexion',
    intro: 'Retrouvez vos trajets, vos factures et vos badges.',
    email: 'Adresse e-mail',
    password: 'Mot de passe',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié ?',
  },
  plans: {
    title: 'Devenir client',
    teaser: 'Pas encore de badge ?',
    intro:
      'Un seul badge pour les péages et les parkings, une seule facture par mois.',
    feeKind: {
      monthly: 'par badge et par mois',
      month_used: 'par badge et par mois utilisé',
    },
    linkFailed: 'Le lien de souscription n’a pas pu être chargé.',
    subscribe: 'S’abonner',
    emptyTitle: 'Aucune formule pour le moment',
    emptyMessage: 'Revenez bientôt pour découvrir nos offres.',
  },
  profile: {
    title: 'Mon profil',
    edit: 'Modifier mon profil',
    customerRef: 'Client n° {{reference}}',
    firstName: 'Prénom',
    lastName: 'Nom',
    phone: 'Téléphone',
    noPhone: 'Aucun numéro',
    addressSection: 'Adresse de facturation',
    line1: 'Numéro et rue',
    postcode: 'Code postal',
    city: 'Ville',
    country: 'Pays',
    countries: { FR: 'France', BE: 'Belgique' },
    saved: 'Profil enregistré',
  },
  activity: {
    consumption: 'Consommation',
    invoices: 'Factures',
    vehicles: 'Mes véhicules',
  },
  tag: {
    section: 'Badges',
    title: 'Mon badge',
    editTitle: 'Modifier le badge',
    numbered: 'Badge n° {{number}}',
    number: 'Numéro',
    nickname: 'Nom du badge',
    noNickname: 'Aucun',
    nicknameHint: 'Facultatif. Il remplace la plaque dans votre consommation.',
    plate: 'Immatriculation',
    plateHint: 'Si la classe du véhicule change, prévenez le service client.',
    vehicleClass: 'Classe',
    saved: 'Badge enregistré',
    statuses: {
      active: 'Actif',
      blocked_pending: 'Blocage en cours',
      blocked: 'Bloqué',
      returned: 'Restitué',
    },
    notices: {
      blocked_pending:
        'Le service client est prévenu. Les passages postérieurs à votre déclaration sont mis de côté pour vérification.',
      blocked:
        'Pour remplacer ou réactiver ce badge, contactez le service client.',
      returned: 'Ses anciens passages restent dans votre consommation.',
    },
    declareLost: 'Déclarer perdu ou volé',
    lostTitle: 'Bloquer ce badge ?',
    lostMessage:
      'Le badge du véhicule {{plate}} sera bloqué. Seul le service client pourra le réactiver.',
    lostConfirm: 'Bloquer',
    lostFailed:
      'La déclaration n’a pas abouti. Réessayez, ou appelez le service client.',
  },
  subscription: {
    section: 'Abonnement',
    statuses: { active: 'En cours', suspended: 'Suspendu', closed: 'Résilié' },
    startDate: 'Souscrit le',
    payment: 'Paiement',
    terminate: 'Résilier mon contrat',
    terminateHint: 'S’ouvre dans le navigateur',
  },
  securitySection: 'Sécurité',
  contractSection: 'Données et contrat',
  password: {
    change: 'Changer de mot de passe',
    title: 'Mot de passe',
    intro: 'Vos autres appareils seront déconnectés.',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe',
    newHint: '{{minLength}} caractères au moins.',
    saved: 'Mot de passe modifié',
  },
  email: {
    change: 'Changer d’adresse e-mail',
    title: 'Adresse e-mail',
    intro:
      'Vous recevrez un lien à la nouvelle adresse. L’ancienne reste valable jusqu’à votre confirmation.',
    new: 'Nouvelle adresse e-mail',
    submit: 'Recevoir le lien',
    finish: 'Terminé',
    sent: {
      title: 'Consultez vos e-mails',
      message:
        'Un lien valable 24 heures est envoyé à {{email}}, sauf si un autre compte utilise déjà cette adresse.',
    },
    confirmed: {
      title: 'Adresse modifiée',
      message: 'Connectez-vous désormais avec {{email}}.',
    },
  },
  export: {
    open: 'Exporter mes données',
    title: 'Mes données',
    intro:
      'Récupérez les données de votre compte dans un seul fichier, au format JSON.',
    contentsSection: 'Contenu du fichier',
    contents: {
      account: 'Profil, abonnement et badges',
      billing: 'Péages, factures, avoirs et paiements',
      parking: 'Stationnements et réservations',
      support: 'Demandes et suggestions',
    },
    note: 'Ce fichier retrace vos déplacements : ne le confiez qu’à une personne de confiance. Vos véhicules et vos trajets enregistrés restent sur ce téléphone.',
    save: 'Télécharger le fichier',
    share: 'Partager',
  },
  deletion: {
    title: 'Supprimer mon compte',
    contract: {
      title: 'Votre abonnement prend fin',
      detail:
        'Vos badges seront bloqués, et vos réservations à venir annulées.',
    },
    erased: {
      title: 'Vos données sont effacées',
      detail: 'E-mail, téléphone, mot de passe, demandes et suggestions.',
    },
    owed: {
      title: 'Les sommes dues restent à régler',
      detail: 'Y compris les péages et stationnements pas encore facturés.',
    },
    kept: {
      title: 'Vos factures sont archivées',
      detail:
        'Avec leur détail, votre nom et votre adresse, comme la loi l’exige. Téléchargez-les avant de continuer.',
    },
    submit: 'Supprimer définitivement',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage:
      'Cette action est définitive et met fin à votre abonnement.',
    done: 'Votre compte a été supprimé',
  },
};

export const accountsErrors = {
  wrong_password: 'Mot de passe incorrect.',
  email_change_requires_link:
    'L’adresse e-mail se change dans la rubrique Sécurité.',
  stay_in_progress:
    'Un stationnement est en cours. Sortez du parking avant de supprimer votre compte.',
  tag_returned: 'Ce badge a été restitué.',
  invalid_credentials: 'Adresse e-mail ou mot de passe incorrect.',
  invalid_link: 'Ce lien n’est plus valable.',
  account_locked:
    'Compte verrouillé après plusieurs essais. Réessayez dans 15 minutes ou réinitialisez votre mot de passe.',
};

export const accountsFieldErrors = {
  email_unchanged: 'C’est déjà l’adresse de votre compte.',
  wrong_password: accountsErrors.wrong_password,
  invalid_phone: 'Format attendu : 06 12 34 56 78 ou +33612345678',
  invalid_plate: 'Format attendu : AB-123-CD',
  invalid_postcode: '5 chiffres en France, 4 en Belgique.',
  password_too_short: 'Choisissez au moins 10 caractères.',
};
