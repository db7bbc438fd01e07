import {
  ApiError,
  buildConsumption,
  buildReportFileName,
  businessFlagSchema,
  consumptionQuerySchema,
  getChargeTime,
  listHistoryMonths,
  parseInput,
  parseQuery,
  reportQuerySchema,
  toParisMonth,
  type DocumentLink,
} from '@voiela/shared';
import { Router, type Request, type Response } from 'express';
import type { AuthStandIn } from './auth';
import { createBillingRecords } from './billingRecords';

function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new ApiError('not_found', `No object has id ${id}.`);
  return item;
}

/** The stand-in renders nothing: a file holds the JSON of what was requested. */
function sendFile(response: Response, fileName: string, subject: object): void {
  response.attachment(fileName).send(Buffer.from(JSON.stringify(subject)));
}

function sendPdf(response: Response, links: DocumentLink[], id: string): void {
  const { number } = getById(links, id);
  sendFile(response, `${number}.pdf`, { number });
}

export function createBillingStandIn({ requireSubscriber }: AuthStandIn) {
  const router = Router();
  const records = createBillingRecords();
  const getRecords = (request: Request) =>
    records.getRecords(requireSubscriber(request));

  function parseConsumptionRequest(request: Request) {
    const { tags } = requireSubscriber(request);
    const query = parseQuery(consumptionQuerySchema, request.query);
    const tag = query.tagId && getById(tags, query.tagId);
    const charges = getRecords(request).charges.filter(
      charge => !tag || charge.tagId === tag.id
    );
    return {
      requestedMonth: query.month ?? toParisMonth(new Date()),
      getConsumption: (month: string) =>
        buildConsumption(
          month,
          charges.filter(
            charge => toParisMonth(new Date(getChargeTime(charge))) === month
          )
        ),
    };
  }

  router.get('/consumption', (request, response) => {
    const { requestedMonth, getConsumption } = parseConsumptionRequest(request);
    response.json(getConsumption(requestedMonth));
  });
  router.get('/consumption/history', (request, response) => {
    const { requestedMonth, getConsumption } = parseConsumptionRequest(request);
    const items = listHistoryMonths(requestedMonth).map(month => ({
      month,
      totalCents: getConsumption(month).totalCents,
    }));
    response.json({ items });
  });
  router.get('/consumption/report', (request, response) => {
    const { tags } = requireSubscriber(request);
    const query = parseQuery(reportQuerySchema, request.query);
    if (query.tagId) getById(tags, query.tagId);
    sendFile(response, buildReportFileName(query), query);
  });
  router.get('/charges/:id', (request, response) =>
    response.json(getById(getRecords(request).charges, request.params.id))
  );
  router.put('/charges/:id/business', (request, response) => {
    const { charges } = getRecords(request);
    const flag = parseInput(businessFlagSchema, request.body);
    response.json(Object.assign(getById(charges, request.params.id), flag));
  });
  router.get('/invoices', (request, response) => {
    const { invoices, creditNotes } = getRecords(request);
    response.json({ items: invoices, creditNotes });
  });
  router.get('/invoices/:id/pdf', (request, response) =>
    sendPdf(response, getRecords(request).invoices, request.params.id)
  );
  router.get('/credit-notes/:id/pdf', (request, response) =>
    sendPdf(response, getRecords(request).creditNotes, request.params.id)
  );

  return { router, ...records };
}
