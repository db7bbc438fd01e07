import type { OperatorContacts, Plan } from '@voiela/shared';

export const DEMO_CONTACTS: OperatorContacts = {
  name: 'Voielà SAS',
  supportEmail: 'bonjour@example.org',
  supportPhone: '+33465710100',
  signUpUrl: 'https://example.org/souscrire',
  terminationUrl: 'https://example.org/resilier',
  privacyUrl: 'https://example.org/donnees-personnelles',
};

export const DEMO_PLANS: [Plan, Plan] = [
  {
    code: 'escapade',
    name: { fr: 'Escapade', en: 'Getaway' },
    description: {
      fr: 'Pour les week-ends et les vacances : un mois sans trajet ne coûte rien.',
      en: 'For weekends and holidays: a month without a journey costs nothing.',
    },
    feeCents: 200,
    feeKind: 'month_used',
  },
  {
    code: 'quotidien',
    name: { fr: 'Quotidien', en: 'Everyday' },
    description: {
      fr: 'Pour ceux qui roulent toute l’année : notre tarif mensuel le plus bas.',
      en: 'For those who drive all year: our lowest monthly fee.',
    },
    feeCents: 140,
    feeKind: 'monthly',
  },
];

export const DEMO_OPERATOR_FILE = {
  ...DEMO_CONTACTS,
  seller: {
    name: DEMO_CONTACTS.name,
    address: {
      line1: '18 quai de la Démonstration',
      postcode: '69002',
      city: 'Lyon',
      country: 'FR',
    },
    siren: '999999998',
    vatNumber: 'FR11999999998',
    registry: 'RCS Lyon',
    capitalCents: 25_000_000,
  },
  plans: DEMO_PLANS,
};
