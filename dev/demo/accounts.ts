import type { ServerContext } from '@voiela/server/src/context';
import { MAX_LOGIN_ATTEMPTS } from '@voiela/server/src/services/auth/loginLock';
import { hashSecret } from '@voiela/server/src/services/auth/secrets';
import { DAY_MS, toParisDate } from '@voiela/shared';
import { DEMO_LOGINS } from './logins';
import { DEMO_OPERATOR_FILE } from './operator';
import { runImport } from './runCommand';
import {
  buildDemoSubscriberRow,
  DEMO_TAG_NUMBERS,
  importDemoSubscribers,
} from './subscribers';

export async function loadAccountsDemo(context: ServerContext): Promise<void> {
  await runImport(context, 'operator', JSON.stringify(DEMO_OPERATOR_FILE));
  await importDemoSubscribers(context, [
    buildDemoSubscriberRow(),
    buildDemoSubscriberRow({
      tag_number: DEMO_TAG_NUMBERS.motorcycle,
      plate: 'WW-107-MT',
      vehicle_class: '5',
    }),
    buildDemoSubscriberRow({
      customer_ref: 'V311052',
      email: DEMO_LOGINS.withoutInvoices.email,
      first_name: 'Noah',
      last_name: 'Lambert',
      start_date: toParisDate(new Date()),
      tag_number: '25061105201',
      plate: 'WW-311-NL',
    }),
    buildDemoSubscriberRow({
      customer_ref: 'V178340',
      email: DEMO_LOGINS.locked.email,
      first_name: 'Louise',
      last_name: 'Garnier',
      tag_number: '25017834001',
      plate: 'WW-178-LG',
    }),
  ]);
}

/** Runs at each start, with a lock much longer than the real 15 minutes. */
export async function lockDemoAccount({ db }: ServerContext): Promise<void> {
  const lock = {
    emailHash: hashSecret(DEMO_LOGINS.locked.email),
    attemptCount: MAX_LOGIN_ATTEMPTS,
    expiresAt: new Date(Date.now() + 30 * DAY_MS),
  };
  await db
    .insertInto('loginAttempts')
    .values(lock)
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(lock))
    .execute();
}
