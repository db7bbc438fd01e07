import { PASSWORD } from '@voiela/server/src/__tests__/support/fixtures';
import { buildPassageRow } from '@voiela/server/src/__tests__/support/passages';
import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import { beforeAll, describe, expect, test } from 'vitest';
import { startContractTargets } from './contractTargets';

const REPORT_PATH = '/consumption/report?from=2025-03-01&to=2025-03-31';

const { real, standIn, targets } = await startContractTargets();

// Each creates a March invoice for two passages of 10.00 euros on the first of
// two tags, credits the passage "OLD", and returns the holder's credentials.
const ACCOUNT_BUILDERS = {
  async real() {
    const { email, tags } = await real.createSubscriber({}, 2);
    const rows = [
      buildPassageRow(tags[0].number, { passage_id: 'OLD' }),
      buildPassageRow(tags[0].number, {
        passage_id: 'NEW',
        occurred_at: '2025-03-11T08:00:00Z',
      }),
    ];
    await real.runImport('passages', formatCsv(rows));
    await real.runOps('bill', '--month', '2025-03');
    await real.runOps('credit', 'OLD');
    return { email, password: PASSWORD };
  },
  standIn() {
    const subscriber = standIn.auth.createSubscriber(2);
    const { addCreditNote, addInvoice, addPassage } = standIn.billing;
    const invoice = addInvoice(subscriber, {
      totalCents: 2200,
      balanceCents: 2200,
      status: 'due',
    });
    const fields = { amountCents: 1000, billingStatus: 'invoiced', invoice };
    const oldPassage = addPassage(subscriber, {
      ...fields,
      id: 'OLD',
      dateTime: '2025-03-10T08:00:00.000Z',
    });
    addPassage(subscriber, {
      ...fields,
      id: 'NEW',
      dateTime: '2025-03-11T08:00:00.000Z',
    });
    addCreditNote(subscriber, invoice, oldPassage);
    return { email: subscriber.user.email, password: subscriber.password };
  },
};

describe.each(targets)(
  'billing on the $name server',
  ({ name, api, signInSubscriber }) => {
    let headers;
    let tags;
    let invoiceList;
    const get = (path: string) => api.get(path).set(headers);

    beforeAll(async () => {
      const { body } = await api
        .post('/auth/login')
        .send(await ACCOUNT_BUILDERS[name]());
      headers = { Authorization: `Bearer ${body.accessToken}` };
      tags = (await get('/tags')).body.items;
      invoiceList = (await get('/invoices')).body;
    });

    function listOwnedPaths() {
      return [
        `/consumption?tagId=${tags[0].id}`,
        `/consumption/history?tagId=${tags[0].id}`,
        `${REPORT_PATH}&tagId=${tags[0].id}`,
        '/charges/NEW',
        invoiceList.items[0].pdfUrl,
        invoiceList.creditNotes[0].pdfUrl,
      ];
    }

    test('consumption lists a month newest first', async () => {
      const { body } = await get('/consumption?month=2025-03&tagId=');
      expect(body).toMatchObject({
        passages: [
          {
            id: 'NEW',
            billingStatus: 'invoiced',
            invoice: { number: 'FA-0000001' },
          },
          {
            id: 'OLD',
            billingStatus: 'credited',
            creditNote: { number: 'AV-0000001' },
          },
        ],
        parkingSessions: [],
        totalCents: 1000,
      });
    });

    test('consumption filters by tag', async () => {
      const { body } = await get(
        `/consumption?month=2025-03&tagId=${tags[1].id}`
      );
      expect(body).toMatchObject({ passages: [], totalCents: 0 });
    });

    test('the history has 12 months, empty ones included', async () => {
      const { body } = await get('/consumption/history?month=2025-03');
      expect(body.items.map(item => item.totalCents)).toEqual([
        ...Array(11).fill(0),
        1000,
      ]);
    });

    test('credit notes come beside the invoices', () => {
      expect(invoiceList).toMatchObject({
        items: [
          {
            periodMonth: '2025-03',
            totalCents: 2200,
            vatCents: 367,
            balanceCents: 1200,
            status: 'due',
          },
        ],
        creditNotes: [
          {
            chargeId: 'OLD',
            totalCents: 1000,
            invoiceId: invoiceList.items[0].id,
          },
        ],
      });
    });

    test('an invoice downloads under its number', async () => {
      await get(invoiceList.items[0].pdfUrl)
        .expect('Content-Type', 'application/pdf')
        .expect('Content-Disposition', /FA-0000001\.pdf/);
    });

    test('the business flag is saved', async () => {
      await api
        .put('/charges/NEW/business')
        .set(headers)
        .send({ isBusiness: true })
        .expect(200);
      expect((await get('/charges/NEW')).body.isBusiness).toBe(true);
    });

    test.each([
      ['/consumption?month=2025-13', { month: 'invalid_date' }],
      [
        '/consumption/report?from=2025-03-02&to=2025-03-01',
        { to: 'too_small' },
      ],
      [
        '/consumption/report?from=2025-02-30&to=2025-03-01',
        { from: 'invalid_date' },
      ],
      [`${REPORT_PATH}&format=xls`, { format: 'invalid' }],
    ])('%s names its invalid field', async (path, fields) => {
      expect((await get(path).expect(400)).body.error.fields).toEqual(fields);
    });

    test('a malformed charge id is not found', async () => {
      await get('/charges/a%00b').expect(404);
    });

    test('a visitor reads nothing', async () => {
      for (const path of ['/invoices', ...listOwnedPaths()])
        await api.get(path).expect(401);
    });

    test("a second user reads nothing of the first one's", async () => {
      const otherUser = await signInSubscriber();
      for (const path of listOwnedPaths())
        await otherUser.api.get(path).expect(404);
    });

    test("a second user cannot flag the first one's charge", async () => {
      const otherUser = await signInSubscriber();
      await otherUser.api
        .put('/charges/OLD/business')
        .send({ isBusiness: true })
        .expect(404);
    });
  }
);
