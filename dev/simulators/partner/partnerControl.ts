// Connects the partner simulator to the development stack.

import type { ServerContext } from '@voiela/server/src/context';
import { listTowns } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { toBookingRequest } from '@voiela/server/src/services/reservations/reservations';
import { Router } from 'express';
import {
  buildCarParks,
  MIN_TOWN_POPULATION,
  type SimulatedCarPark,
} from './buildCarParks';
import { ANY_PLATE, type PartnerMode } from './partnerModes';
import type { PartnerSimulator } from './startPartnerSimulator';

export async function listSimulatedCarParks({
  db,
}: ServerContext): Promise<SimulatedCarPark[]> {
  return (await listTowns(db, MIN_TOWN_POPULATION)).flatMap(buildCarParks);
}

/** The simulator's bookings are in memory, so each start rebuilds them. */
export async function restoreBookings(
  { db }: ServerContext,
  simulator: PartnerSimulator
): Promise<void> {
  const rows = await db.selectFrom('reservations').selectAll().execute();
  for (const row of rows) {
    const { id, plate, accessCode, priceCents } = row;
    if (accessCode === null) continue;
    simulator.plateByBookingId.set(id, plate);
    simulator.bookings.set(id, {
      request: toBookingRequest(row),
      result: { status: 'confirmed', accessCode, priceCents },
    });
  }
}

/** Browser tests send a `plate`, so that parallel tests do not interfere. */
export function createPartnerControlRouter({
  modeByPlate,
}: PartnerSimulator): Router {
  const router = Router();

  router.get('/partner-mode', (_request, response) => {
    response.json({ mode: modeByPlate.get(ANY_PLATE) ?? 'normal' });
  });

  router.post('/partner-mode', (request, response) => {
    const { mode, plate = ANY_PLATE } = request.body as {
      mode: PartnerMode;
      plate?: string;
    };
    modeByPlate.set(plate, mode);
    response.json({});
  });

  return router;
}
