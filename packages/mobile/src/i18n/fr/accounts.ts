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
    intro:
      'Un seul badge pour les péages et les parkings, une seule facture par mois.',
    feeKind: {
      monthly: 'par badge et par mois',
      month_used: 'par badge et par mois utilisé',
    },
    subscribe: 'S’abonner',
    emptyTitle: 'Aucune formule pour le moment',
    emptyMessage: 'Revenez bientôt pour découvrir nos offres.',
  },
};

export const accountsErrors = {
  invalid_credentials: 'Adresse e-mail ou mot de passe incorrect.',
  invalid_link: 'Ce lien n’est plus valable.',
  account_locked:
    'Compte verrouillé après plusieurs essais. Réessayez dans 15 minutes ou réinitialisez votre mot de passe.',
};

export const accountsFieldErrors = {
  invalid_phone: 'Format attendu : 06 12 34 56 78 ou +33612345678',
  invalid_plate: 'Format attendu : AB-123-CD',
  invalid_postcode: '5 chiffres en France, 4 en Belgique.',
  password_too_short: 'Choisissez au moins 10 caractères.',
};
