import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../__tests__/support/testServer';
import { setUpBilling } from './setUpBilling';

const MARCH_REPORT_PATH = '/consumption/report?from=2025-03-01&to=2025-03-31';

const server = await startSuiteServer();
let account;
let passageId;
beforeEach(async () => {
  account = await setUpBilling(server, {}, 2);
  passageId = await account.addPassage();
});

async function billMarch() {
  await account.billMonths('2025-03');
  return (await account.listInvoices())[0].pdfUrl;
}

async function readCsvRows(extraQuery = '') {
  const { text } = await account.api
    .get(`${MARCH_REPORT_PATH}&format=csv${extraQuery}`)
    .expect(200);
  return parse(text, { bom: true, columns: true, delimiter: ';' });
}

describe('the invoice', () => {
  test('has the parties, lines, totals and legal mentions', async () => {
    const [page] = await account.readPdfPages(await billMarch());
    for (const text of [
      'N° FA-0000001',
      'Élodie Martin 4 rue des Tests',
      'Date d’échéance 04/09/2025',
      '10/03/2025 09:00 Vienne → Montélimar Nord',
      'Formule Souple, mars 2025',
      'Total HT 10,00 € TVA 20 % 2,00 € Total TTC 12,00 €',
      'SIREN 111111118 · RCS Lyon · N° TVA FR44111111118',
      'Pas d’escompte',
    ]) {
      expect(page).toContain(text);
    }
  });

  test('keeps every line across pages', async () => {
    await account.importRows(
      ...Array.from({ length: 99 }, () => account.buildRow())
    );
    const pages = await account.readPdfPages(await billMarch());
    expect(pages.join().match(/Montélimar/g)).toHaveLength(100);
    expect(pages[1]).toContain(`Page 2 sur ${pages.length}`);
  });

  test('never changes once issued', async () => {
    const pdfUrl = await billMarch();
    const { body: originalBytes } = await account.api.get(pdfUrl);
    await server.context.pool.query(`
      update users set last_name = 'Durand';
      update tags set plate = 'ZZ-999-ZZ';
      update plans set name = name || '{"fr": "Autre"}';
      update operator set seller = seller || '{"name": "Autre SAS"}'`);
    await account.addPassage();
    await server.runOps('credit', passageId);
    await account.billMonths('2025-04');
    expect(originalBytes.equals((await account.api.get(pdfUrl)).body)).toBe(
      true
    );
  });
});

test('a credit note refers to its invoice and gives the reason', async () => {
  await billMarch();
  await server.runOps('credit', passageId, '--reason', 'Double lecture');
  const { creditNotes } = await account.getJson('/invoices');
  const [page] = await account.readPdfPages(creditNotes[0].pdfUrl);
  expect(page).toMatch(
    /AV-0000001.*facture FA-0000001.*TTC 10,00 €.*Double lecture/
  );
});

describe('the trip report', () => {
  test('says that it is not an invoice', async () => {
    const [page] = await account.readPdfPages(MARCH_REPORT_PATH);
    expect(page).toContain('Ce relevé n’est pas une facture.');
  });

  test('includes both of its dates, in Paris time', async () => {
    const times = [
      '28/02/2025 23:59',
      '01/03/2025 00:00',
      '31/03/2025 23:59',
      '01/04/2025 00:00',
    ];
    await account.importRows(
      ...times.map(time => account.buildRow({ occurred_at: time }))
    );
    expect((await readCsvRows()).map(row => row.Date)).toEqual([
      '01/03/2025',
      '10/03/2025',
      '31/03/2025',
    ]);
  });

  test('starts with a byte order mark, for spreadsheets', async () => {
    const { text } = await account.api.get(`${MARCH_REPORT_PATH}&format=csv`);
    expect(text).toMatch(/^\ufeffDate;Heure;/);
  });

  test('has VAT that adds up to the VAT of the total', async () => {
    await account.importRows(account.buildRow(), account.buildRow());
    expect((await readCsvRows()).map(row => row.TVA)).toEqual([
      '1,67',
      '1,66',
      '1,67',
    ]);
  });

  test('spreads the VAT tag by tag, as the PDF does', async () => {
    await account.importRows(
      account.buildRow({
        tag_number: account.tags[1].number,
        occurred_at: '2025-03-11T08:00:00Z',
      }),
      account.buildRow({ occurred_at: '2025-03-12T08:00:00Z' })
    );
    expect((await readCsvRows()).map(row => row.TVA)).toEqual([
      '1,67',
      '1,67',
      '1,66',
    ]);
  });

  test('keeps a formula as text', async () => {
    await account.addPassage({ entry_station: '=1+1;"x"' });
    expect((await readCsvRows()).map(row => row.Entrée)).toContain(`'=1+1;"x"`);
  });

  test('filters by tag', async () => {
    const [, tag] = account.tags;
    await account.addPassage({ tag_number: tag.number });
    expect(await readCsvRows(`&tagId=${tag.id}`)).toMatchObject([
      { Badge: tag.number },
    ]);
  });

  test('filters by the business flag', async () => {
    await account.addPassage();
    await account.api
      .put(`/charges/${passageId}/business`)
      .send({ isBusiness: true });
    expect(await readCsvRows('&businessOnly=true')).toMatchObject([
      { Référence: passageId },
    ]);
  });

  test('leaves out a credited charge', async () => {
    await billMarch();
    await server.runOps('credit', passageId);
    expect(await readCsvRows()).toEqual([]);
  });

  test('refuses more than 20,000 lines', async () => {
    await account.importRows(
      ...Array.from({ length: 20_000 }, () => account.buildRow())
    );
    const { body } = await account.api.get(MARCH_REPORT_PATH).expect(422);
    expect(body.error.code).toBe('report_too_large');
  });
});
