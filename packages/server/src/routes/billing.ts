import {
  businessFlagSchema,
  consumptionQuerySchema,
  parseInput,
  parseQuery,
  reportQuerySchema,
} from '@voiela/shared';
import { Router, type Request, type Response } from 'express';
import type { ServerContext } from '../context';
import { requireUserId } from '../middleware/authentication';
import { createConcurrencyLimiter } from '../middleware/concurrencyLimiting';
import { getCharge, setChargeBusiness } from '../services/billing/charges';
import {
  getConsumption,
  listMonthlyTotals,
} from '../services/billing/consumption';
import {
  loadCreditNote,
  loadInvoice,
  loadReport,
} from '../services/billing/documents/loadDocuments';
import {
  MAX_RENDER_THREAD_COUNT,
  renderInWorker,
} from '../services/billing/documents/renderInWorker';
import type { DocumentData } from '../services/billing/documents/types';
import { listInvoices } from '../services/billing/invoices';
import { parseIdParameter } from './parseIdParameter';

export function createBillingRouter(context: ServerContext): Router {
  const { db } = context;
  const router = Router();
  const documentLimiter = createConcurrencyLimiter({
    name: 'documents',
    maxRunning: MAX_RENDER_THREAD_COUNT,
  });

  // A document is loaded in its turn, so a waiting one holds no rows in memory.
  function sendDocument(
    request: Request,
    response: Response,
    loadData: () => Promise<DocumentData>
  ): Promise<void> {
    return documentLimiter.runTask(request, async () => {
      const data = await loadData();
      const content = await renderInWorker(data);
      response.attachment(data.fileName).send(content);
    });
  }

  router.get('/consumption', async (request, response) => {
    const userId = requireUserId(request);
    const query = parseQuery(consumptionQuerySchema, request.query);
    response.json(await getConsumption(context, userId, query));
  });

  router.get('/consumption/history', async (request, response) => {
    const userId = requireUserId(request);
    const query = parseQuery(consumptionQuerySchema, request.query);
    response.json({ items: await listMonthlyTotals(context, userId, query) });
  });

  router.get('/consumption/report', async (request, response) => {
    const userId = requireUserId(request);
    const query = parseQuery(reportQuerySchema, request.query);
    await sendDocument(request, response, () =>
      loadReport(context, userId, query)
    );
  });

  router.get('/charges/:id', async (request, response) => {
    const userId = requireUserId(request);
    response.json(await getCharge(db, userId, request.params.id));
  });

  router.put('/charges/:id/business', async (request, response) => {
    const userId = requireUserId(request);
    const { isBusiness } = parseInput(businessFlagSchema, request.body);
    response.json(
      await setChargeBusiness(db, userId, request.params.id, isBusiness)
    );
  });

  router.get('/invoices', async (request, response) => {
    response.json(await listInvoices(context, requireUserId(request)));
  });

  router.get('/invoices/:id/pdf', async (request, response) => {
    const userId = requireUserId(request);
    const id = parseIdParameter(request.params.id);
    await sendDocument(request, response, () => loadInvoice(db, userId, id));
  });

  router.get('/credit-notes/:id/pdf', async (request, response) => {
    const userId = requireUserId(request);
    const id = parseIdParameter(request.params.id);
    await sendDocument(request, response, () => loadCreditNote(db, userId, id));
  });

  return router;
}
