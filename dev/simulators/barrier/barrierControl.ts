// Connects the barrier simulator to the development stack.

import type { ServerContext } from '@voiela/server/src/context';
import { listTags } from '@voiela/server/src/services/accounts/tags';
import { listStays } from '@voiela/server/src/services/parking/manualSettlement';
import { isStayRunning } from '@voiela/shared';
import { Router } from 'express';
import type { BarrierMode } from './barrierModes';
import type { BarrierSimulator } from './startBarrierSimulator';

/** The simulator's record is in memory, so each start rebuilds it. */
export async function restoreRunningStays(
  { db }: ServerContext,
  simulator: BarrierSimulator
): Promise<void> {
  const sessions = (await listStays(db, {})).filter(isStayRunning);
  for (const { id, tagNumber, startedAt } of sessions) {
    simulator.stays.set(id, {
      tagNumber,
      enteredAt: startedAt,
      exitedAt: null,
    });
  }
}

/** Each switch applies to one user's tags, so parallel tests do not interfere. */
export function createBarrierControlRouter(
  { db }: ServerContext,
  simulator: BarrierSimulator
): Router {
  const router = Router();

  router.get('/gates', async (_request, response) => {
    const gates = await db
      .selectFrom('places')
      .select(['id', 'name', 'lat', 'lng'])
      .where('kind', '=', 'car_park')
      .where('barrierRef', 'is not', null)
      .orderBy('name')
      .execute();
    response.json(gates);
  });

  router.get('/users/:id/barrier-mode', async (request, response) => {
    const [tag] = await listTags(db, request.params.id);
    const mode = tag && simulator.modeByTagNumber.get(tag.number);
    response.json({ mode: mode ?? 'normal' });
  });

  router.post('/users/:id/barrier-mode', async (request, response) => {
    const { mode } = request.body as { mode: BarrierMode };
    for (const tag of await listTags(db, request.params.id)) {
      simulator.modeByTagNumber.set(tag.number, mode);
    }
    response.json({});
  });

  router.post('/users/:id/tag-lane-exit', async (request, response) => {
    for (const tag of await listTags(db, request.params.id)) {
      simulator.recordExit(tag.number);
    }
    response.json({});
  });

  return router;
}
