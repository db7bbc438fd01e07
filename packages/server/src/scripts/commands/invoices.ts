import type { Invoice } from '@voiela/shared';
import { creditFees } from '../../services/billing/creditFees';
import {
  forEachInvoice,
  loadDocumentByNumber,
} from '../../services/billing/invoiceRegister';
import {
  parseDocumentNumber,
  parseInvoiceNumber,
  type DocumentNumber,
} from '../../services/billing/parseDocumentNumber';
import {
  parseIdentifier,
  parseMonth,
  parseTagNumber,
  parseText,
} from '../../services/imports/parseValues';
import type { Cli } from '../cli';
import { saveOutputFile } from '../saveOutputFile';
import { toArgumentParser } from '../toArgumentParser';

const INVOICE_COLUMNS = [
  'number',
  'periodMonth',
  'issuedAt',
  'dueAt',
  'totalCents',
  'vatCents',
  'balanceCents',
  'status',
] satisfies (keyof Invoice)[];

interface ListOptions {
  month?: string;
  customer?: string;
  outstanding?: boolean;
}

interface CreditFeesOptions {
  tag?: string;
  reason?: string;
}

export function registerInvoiceCommands(cli: Cli): void {
  const group = cli.program
    .command('invoice')
    .description('List issued invoices, save one as a PDF, or credit its fees');

  group
    .command('list')
    .description('Print invoices as tab-separated values, under a header')
    .option(
      '--month <YYYY-MM>',
      'only this billed month',
      toArgumentParser(parseMonth)
    )
    .option(
      '--customer <reference>',
      'only this customer',
      toArgumentParser(parseIdentifier)
    )
    .option('--outstanding', 'only those that are unpaid or have a refund owed')
    .action(({ month, customer, outstanding }: ListOptions) =>
      cli.runQuery(async context => {
        cli.printLine(['customerRef', ...INVOICE_COLUMNS].join('\t'));
        const invoiceCount = await forEachInvoice(
          context,
          { month, customerRef: customer, isOutstanding: outstanding },
          (invoice, customerRef) => {
            const values = INVOICE_COLUMNS.map(column => invoice[column]);
            cli.printLine([customerRef, ...values].join('\t'));
          }
        );
        return { invoices: invoiceCount };
      })
    );

  group
    .command('credit-fees')
    .description("Issue a credit note for an invoice's plan fees")
    .argument('<invoice>', 'its number', toArgumentParser(parseInvoiceNumber))
    .option('--tag <number>', 'only this tag', toArgumentParser(parseTagNumber))
    .option(
      '--reason <text>',
      'printed on the credit note',
      toArgumentParser(parseText)
    )
    .action((sequenceNumber: number, { tag, reason }: CreditFeesOptions) =>
      cli.runMutation(context =>
        creditFees(context, sequenceNumber, { tagNumber: tag, reason })
      )
    );

  group
    .command('save')
    .description('Save an invoice or a credit note, named after its number')
    .argument(
      '<number>',
      'such as FA-0000001 or AV-0000001',
      toArgumentParser(parseDocumentNumber)
    )
    .argument('[directory]', 'an existing output directory', '.')
    .action((number: DocumentNumber, outputDirectory: string) =>
      cli.runQuery(async ({ db }) => {
        const data = await loadDocumentByNumber(db, number);
        const { default: renderDocument } =
          await import('../../services/billing/documents/renderDocument');
        const content = await renderDocument(data);
        return saveOutputFile(cli, outputDirectory, data.fileName, content);
      })
    );
}
