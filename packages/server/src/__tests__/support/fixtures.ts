export const PASSWORD = 'correct horse battery';

export const OPERATOR = {
  seller: {
    name: 'Voielà SAS',
    address: {
      line1: '8 quai des Essais',
      postcode: '69002',
      city: 'Lyon',
      country: 'FR',
    },
    siren: '111111118',
    vatNumber: 'FR44111111118',
    registry: 'RCS Lyon',
    capitalCents: 5_000_000,
  },
  supportEmail: 'support@example.org',
  supportPhone: '+33199001234',
  signUpUrl: 'https://example.org/sign-up',
  terminationUrl: 'https://example.org/terminate',
  privacyUrl: 'https://example.org/privacy',
  plans: [
    {
      code: 'flex',
      name: { fr: 'Souple', en: 'Flexible' },
      description: { fr: 'Par mois utilisé', en: 'Per month used' },
      feeCents: 200,
      feeKind: 'month_used',
    },
    {
      code: 'fixed',
      name: { fr: 'Fixe', en: 'Fixed' },
      description: { fr: 'Chaque mois', en: 'Every month' },
      feeCents: 150,
      feeKind: 'monthly',
    },
  ],
};

let subscriberCount = 0;

/** Builds a valid row of the subscriber file, with a new customer and tag. */
export function buildSubscriberRow(overrides: Record<string, string> = {}) {
  subscriberCount += 1;
  return {
    customer_ref: `T${subscriberCount}`,
    email: `subscriber${subscriberCount}@example.org`,
    first_name: 'Élodie',
    last_name: 'Martin',
    phone: '+33639981234',
    address_line1: '4 rue des Tests',
    postcode: '01000',
    city: 'Bourg-en-Bresse',
    country: 'FR',
    plan_code: 'flex',
    start_date: '2025-01-15',
    payment_last4: '0042',
    tag_number: String(30_000_000_000 + subscriberCount),
    plate: 'AB-123-CD',
    vehicle_class: '1',
    ...overrides,
  };
}
