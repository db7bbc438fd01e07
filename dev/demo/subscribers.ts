import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import type { ServerContext } from '@voiela/server/src/context';
import type { SUBSCRIBER_COLUMNS } from '@voiela/server/src/services/accounts/parseSubscriberRow';
import { hashPassword } from '@voiela/server/src/services/auth/passwords';
import { addMonths, getFirstDate, toParisMonth } from '@voiela/shared';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';
import { runImport } from './runCommand';

type SubscriberRow = Record<(typeof SUBSCRIBER_COLUMNS)[number], string>;

/** The number of complete months before the current one that have journeys. */
export const DEMO_HISTORY_MONTHS = 14;
export const DEMO_TAG_NUMBERS = {
  car: '25048817301',
  motorcycle: '25048817302',
};

export function buildDemoSubscriberRow(
  overrides: Partial<SubscriberRow> = {}
): SubscriberRow {
  return {
    customer_ref: 'V204817',
    email: DEMO_LOGINS.regular.email,
    first_name: 'Camille',
    last_name: 'Berthier',
    phone: '06 39 98 41 27',
    address_line1: '27 rue des Tisserands',
    postcode: '69004',
    city: 'Lyon',
    country: 'FR',
    plan_code: 'escapade',
    start_date: getFirstDate(
      addMonths(toParisMonth(new Date()), -DEMO_HISTORY_MONTHS)
    ),
    payment_last4: '4821',
    tag_number: DEMO_TAG_NUMBERS.car,
    plate: 'WW-482-CB',
    vehicle_class: '1',
    ...overrides,
  };
}

/** Imports `rows` and gives their users the demo password. */
export async function importDemoSubscribers(
  context: ServerContext,
  rows: SubscriberRow[]
) {
  await runImport(context, 'subscribers', formatCsv(rows));
  const customerRefs = rows.map(row => row.customer_ref);
  return context.db
    .updateTable('users')
    .set({ passwordHash: await hashPassword(DEMO_PASSWORD) })
    .where('customerRef', 'in', customerRefs)
    .returning(['id', 'email', 'customerRef'])
    .execute();
}
