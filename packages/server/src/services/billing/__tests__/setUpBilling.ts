import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect } from 'vitest';
import { buildPassageRow } from '../../../__tests__/support/passages';
import { formatCsv } from '../../../__tests__/support/tempFiles';
import type { TestServer } from '../../../__tests__/support/testServer';

/**
 * Deletes all tags and billing data, then creates a subscriber.
 * The default plan costs 2.00 euros per month used; "fixed" costs 1.50 monthly.
 */
export async function setUpBilling(
  server: TestServer,
  rowOverrides = {},
  tagCount = 1
) {
  await server.context.pool.query(`
    delete from invoice_fees; delete from credit_notes; delete from payments;
    delete from invoices; delete from billing_runs; delete from charges;
    delete from tags`);
  server.setTime('2025-08-05T10:00:00Z');
  const subscriber = await server.createSubscriber(rowOverrides, tagCount);
  const { api, tags } = subscriber;

  const account = {
    ...subscriber,
    buildRow: (overrides = {}) => buildPassageRow(tags[0].number, overrides),
    importRows: (...rows) => server.runImport('passages', formatCsv(rows)),

    /** Imports one passage and returns its id. */
    async addPassage(overrides = {}) {
      const row = account.buildRow(overrides);
      expect(await account.importRows(row)).toMatchObject({ exitCode: 0 });
      return row.passage_id;
    },

    async billMonths(...months: string[]) {
      for (const month of months) {
        expect(await server.runOps('bill', '--month', month)).toMatchObject({
          exitCode: 0,
        });
      }
    },

    getJson: async (path: string) => (await api.get(path).expect(200)).body,
    listInvoices: async () => (await account.getJson('/invoices')).items,

    async getInvoiceTotals() {
      const invoices = await account.listInvoices();
      return Object.fromEntries(
        invoices.map(invoice => [invoice.periodMonth, invoice.totalCents])
      );
    },

    /** Returns the text of each page, with white space collapsed. */
    async readPdfPages(path: string) {
      const { body } = await api
        .get(path)
        .expect(200)
        .expect('Content-Type', 'application/pdf');
      const pdf = await getDocument(new Uint8Array(body)).promise;
      const pages = [];
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const { items } = await (
          await pdf.getPage(pageNumber)
        ).getTextContent();
        pages.push(
          items
            .map(item => item.str)
            .join(' ')
            .replace(/\s+/g, ' ')
        );
      }
      return pages;
    },
  };
  return account;
}
