import {
  businessFlagSchema,
  consumptionQuerySchema,
  parseInput,
  parseQuery,
  reportQuerySchema,
} from '@voiela/shared';
import { Router, type Response } from 'express';
import type { ServerContext } from '../context';
import { requireUserId } from '../middleware/authentication';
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
import { renderInWorker } from '../services/billing/documents/renderInWorker';
import type { DocumentData } from '../services/billing/documents/types';
import { listInvoices } from '../services/billing/invoices';
import { parseIdParameter } from './parseIdParameter';

async function sendDocument(
  response: Response,
  data: DocumentData
): Promise<void> {
  const content = await renderInWorker(data);
  response.attachment(data.fileName).send(content);
}

export function createBillingRouter(context: ServerContext): Router {
  const { db } = context;
  const router = Router();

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
    await sendDocument(response, await loadReport(context, userId, query));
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
    await sendDocument(response, await loadInvoice(db, userId, id));
  });

  router.get('/credit-notes/:id/pdf', async (request, response) => {
    const userId = requireUserId(request);
    const id = parseIdParameter(request.params.id);
    await sendDocument(response, await loadCreditNote(db, userId, id));
  });

  return router;
}
