import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import type { ServerContext } from '@voiela/server/src/context';
import { getUserByEmail } from '@voiela/server/src/services/accounts/users';
import { setChargeBusiness } from '@voiela/server/src/services/billing/charges';
import { listInvoices } from '@voiela/server/src/services/billing/invoices';
import { addDays, addMonths, getFirstDate, toParisMonth } from '@voiela/shared';
import { DEMO_LOGINS } from '../logins';
import { runCommand, runImport } from '../runCommand';
import { DEMO_HISTORY_MONTHS } from '../subscribers';
import { generateDemoPassages } from './journeys';

const PAYMENT_DELAY_DAYS = 12;

/** Returns a context whose clock is at `date`, or now if that is earlier. */
function withClockAt(context: ServerContext, date: string): ServerContext {
  const time = Math.min(Date.parse(date), context.getCurrentTime().getTime());
  return { ...context, getCurrentTime: () => new Date(time) };
}

async function payAllButLastInvoice(
  context: ServerContext,
  userId: string
): Promise<void> {
  const { items } = await listInvoices(context, userId);
  const rows = items
    .slice(1)
    .filter(invoice => invoice.status !== 'paid')
    .map(invoice => ({
      invoice_number: invoice.number,
      paid_at: addDays(invoice.issuedAt, PAYMENT_DELAY_DAYS),
      amount_eur: (invoice.balanceCents / 100).toFixed(2),
    }));
  if (rows.length > 0) await runImport(context, 'payments', formatCsv(rows));
}

export async function loadBillingDemo(context: ServerContext): Promise<void> {
  const currentTime = context.getCurrentTime();
  const getPastMonth = (count: number) =>
    addMonths(toParisMonth(currentTime), -count);
  const passages = generateDemoPassages(
    getFirstDate(getPastMonth(DEMO_HISTORY_MONTHS)),
    currentTime
  );
  const rows = passages.map(passage => ({
    passage_id: passage.id,
    tag_number: passage.tagNumber,
    occurred_at: passage.occurredAt.toISOString(),
    entry_station: passage.entryStation,
    exit_station: passage.exitStation,
    vehicle_class: passage.vehicleClass,
    amount_eur: (passage.amountCents / 100).toFixed(2),
  }));
  await runImport(context, 'passages', formatCsv(rows));

  for (let count = DEMO_HISTORY_MONTHS; count > 0; count--) {
    const billingContext = withClockAt(
      context,
      `${getPastMonth(count - 1)}-02`
    );
    await runCommand(billingContext, ['bill', '--month', getPastMonth(count)]);
  }

  const user = await getUserByEmail(context.db, DEMO_LOGINS.regular.email);
  const recentPassages = passages.filter(
    passage => toParisMonth(passage.occurredAt) >= getPastMonth(3)
  );
  for (const { id } of recentPassages.filter(passage => passage.isBusiness)) {
    await setChargeBusiness(context.db, user.id, id, true);
  }
  const [disputedPassage] = recentPassages;
  if (disputedPassage) {
    await runCommand(withClockAt(context, `${getPastMonth(2)}-09`), [
      'credit',
      disputedPassage.id,
      '--reason',
      'Erreur de lecture du badge en gare de sortie',
    ]);
  }
  await payAllButLastInvoice(context, user.id);
}
