import { formatCents } from '@voiela/shared';
import { billMonth } from '../../services/billing/billMonth';
import { creditCharge } from '../../services/billing/creditCharge';
import {
  listHeldPassages,
  resolveHeldPassages,
} from '../../services/billing/heldPassages';
import { importPassages } from '../../services/billing/importPassages';
import { parseInvoiceNumber } from '../../services/billing/parseDocumentNumber';
import { PASSAGE_COLUMNS } from '../../services/billing/parsePassageRow';
import {
  importPayments,
  PAYMENT_COLUMNS,
  recordPayment,
} from '../../services/billing/recordPayments';
import { parseDate } from '../../services/imports/parseDates';
import { parseEuroCents, parseText } from '../../services/imports/parseValues';
import type { Cli } from '../cli';
import { toArgumentParser } from '../toArgumentParser';

interface PayOptions {
  amount?: number;
  date?: string;
  reference?: string;
}

function registerPaymentCommands(cli: Cli): void {
  cli.program
    .command('pay')
    .description('Record a payment of one invoice')
    .argument('<invoice>', 'its number', toArgumentParser(parseInvoiceNumber))
    .option(
      '--amount <euros>',
      'negative for a rejected debit or a refund; needs --date or --reference (default: the balance)',
      toArgumentParser(parseEuroCents)
    )
    .option('--date <date>', 'default: today', toArgumentParser(parseDate))
    .option(
      '--reference <text>',
      "the bank's reference",
      toArgumentParser(parseText)
    )
    .action(
      (sequenceNumber: number, { amount, date, reference }: PayOptions) => {
        // Otherwise the same command, run again the next day, would pay twice.
        if (amount !== undefined && !date && !reference) {
          cli.program.error('error: --amount needs --date or --reference');
        }
        return cli.runMutation(context =>
          recordPayment(context, sequenceNumber, {
            amountCents: amount,
            paidAt: date,
            reference,
          })
        );
      }
    );

  cli
    .getGroup('import')
    .command('payments <file>')
    .description('Record payments from a CSV file with one row per payment')
    .addHelpText(
      'after',
      `\nColumns: ${PAYMENT_COLUMNS.join(', ')}, reference (optional)`
    )
    .action((file: string) =>
      cli.runMutation((context, reporter) =>
        importPayments(context, file, reporter)
      )
    );
}

function registerHeldCommands(cli: Cli): void {
  const group = cli.program
    .command('held')
    .description('Review passages dated after their tag was declared lost');

  group
    .command('list')
    .description('Print the id, customer, tag, time, exit and amount of each')
    .action(() =>
      cli.runQuery(async ({ db }) => {
        const passages = await listHeldPassages(db);
        for (const passage of passages) {
          const fields = [
            passage.id,
            passage.customerRef,
            passage.tagNumber,
            passage.occurredAt.toISOString(),
            passage.exitStation,
            formatCents(passage.amountCents, 'en'),
          ];
          cli.printLine(fields.join('\t'));
        }
        return { 'passages held': passages.length };
      })
    );

  group
    .command('release <passage-ids...>')
    .description('Bill held passages on the next invoice')
    .action((ids: string[]) =>
      cli.runMutation(async context => ({
        'passages released': await resolveHeldPassages(
          context,
          ids,
          'released'
        ),
      }))
    );

  group
    .command('waive <passage-ids...>')
    .description('Cancel held passages, so that they are never billed')
    .action((ids: string[]) =>
      cli.runMutation(async context => ({
        'passages waived': await resolveHeldPassages(context, ids, 'cancelled'),
      }))
    );
}

export function registerBillingCommands(cli: Cli): void {
  cli
    .getGroup('import')
    .command('passages <file>')
    .description('Load toll passages from a CSV file with one row per passage')
    .addHelpText('after', `\nColumns: ${PASSAGE_COLUMNS.join(', ')}`)
    .action((file: string) =>
      cli.runMutation((context, reporter) =>
        importPassages(context, file, reporter)
      )
    );

  cli.program
    .command('bill')
    .description('Issue the invoices of a month that is over')
    .requiredOption('--month <YYYY-MM>', 'the month after the last billed one')
    .option('--dry-run', 'print the counts and save nothing', false)
    .action(({ month, dryRun }: { month: string; dryRun: boolean }) => {
      const runCommand = dryRun ? cli.runQuery : cli.runMutation;
      return runCommand((context, reporter) =>
        billMonth(context, { month, isDryRun: dryRun }, reporter)
      );
    });

  cli.program
    .command('credit')
    .description(
      'Issue a credit note for a charge, or cancel one not yet invoiced'
    )
    .argument('<charge-id>', "a passage_id or a parking session's id")
    .option(
      '--reason <text>',
      'printed on the credit note',
      toArgumentParser(parseText)
    )
    .action((chargeId: string, { reason }: { reason?: string }) =>
      cli.runMutation(context => creditCharge(context, chargeId, reason))
    );

  registerPaymentCommands(cli);
  registerHeldCommands(cli);
}
