export const DEMO_PASSWORD = 'voiela-demo';

export const DEMO_LOGINS = {
  regular: {
    email: 'camille@example.org',
    description: 'Two tags, 14 months of journeys',
  },
  withoutInvoices: {
    email: 'noah@example.org',
    description: 'No invoices yet',
  },
  locked: { email: 'louise@example.org', description: 'Locked account' },
};
