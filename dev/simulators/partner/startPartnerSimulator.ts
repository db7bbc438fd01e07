// The parking partner over HTTP, with faults that are switched per plate.

import { randomUUID } from 'node:crypto';
import type {
  BookingResult,
  PartnerBookingRequest,
  PartnerQuoteRequest,
} from '@voiela/server/src/services/reservations/partnerProtocol';
import express, { type Response } from 'express';
import { listenOnLoopback } from '../../stack/listenOnLoopback';
import { requireBearerKey } from '../requireBearerKey';
import type { SimulatedCarPark } from './buildCarParks';
import {
  buildRefusal,
  createInventory,
  type QuoteResult,
} from './createInventory';
import {
  ANY_PLATE,
  SIMULATED_REFUSAL_MESSAGE,
  type PartnerMode,
} from './partnerModes';

export type PartnerSimulator = Awaited<
  ReturnType<typeof startPartnerSimulator>
>;

function sendResult(
  response: Response,
  result: BookingResult | QuoteResult | undefined,
  id?: string
): void {
  if (!result) response.status(404).json({ message: 'Unknown booking.' });
  else if (result.status === 'refused') response.status(409).json(result);
  else response.json({ id, ...result });
}

export async function startPartnerSimulator(
  listCarParks: () => Promise<SimulatedCarPark[]>
) {
  const key = randomUUID();
  const inventory = createInventory();
  const modeByPlate = new Map<string, PartnerMode>();
  const plateByBookingId = new Map<string, string>();

  function respondInMode(
    response: Response,
    id: string,
    execute: () => BookingResult | undefined
  ): void {
    const plate = plateByBookingId.get(id) ?? ANY_PLATE;
    switch (modeByPlate.get(plate) ?? modeByPlate.get(ANY_PLATE) ?? 'normal') {
      case 'normal':
        sendResult(response, execute(), id);
        break;
      case 'refusing':
        sendResult(response, buildRefusal('closed', SIMULATED_REFUSAL_MESSAGE));
        break;
      case 'silent':
        break;
      case 'unavailable':
        response.sendStatus(503);
        break;
      case 'connection_reset':
        execute();
        response.destroy();
        break;
      case 'malformed':
        execute();
        response.json({ id, status: 'confirmed', accessCode: null });
        break;
    }
  }

  const app = express();
  app.use(requireBearerKey(key), express.json());

  app.get('/car-parks', async (_request, response) => {
    response.json({ items: await listCarParks() });
  });

  app.post('/quotes', async (request, response) => {
    const body = request.body as PartnerQuoteRequest;
    sendResult(response, inventory.quotePeriod(await listCarParks(), body));
  });

  app.put('/bookings/:id', async (request, response) => {
    const { id } = request.params;
    const body = request.body as PartnerBookingRequest;
    const carParks = await listCarParks();
    plateByBookingId.set(id, body.plate);
    respondInMode(response, id, () =>
      inventory.createBooking(carParks, id, body)
    );
  });

  app.get('/bookings/:id', ({ params: { id } }, response) => {
    respondInMode(response, id, () => inventory.bookings.get(id)?.result);
  });

  app.delete('/bookings/:id', ({ params: { id } }, response) => {
    respondInMode(response, id, () => inventory.cancelBooking(id));
  });

  const { url, stop } = await listenOnLoopback(app);
  return {
    settings: { PARTNER_URL: url, PARTNER_KEY: key },
    bookings: inventory.bookings,
    modeByPlate,
    plateByBookingId,
    stop,
  };
}
