import {
  parkingEntrySchema,
  parkingExitSchema,
  parseInput,
  type CurrentParkingSessions,
} from '@voiela/shared';
import { Router, type Request } from 'express';
import type { ServerContext } from '../context';
import { requireUserId } from '../middleware/authentication';
import { enterCarPark } from '../services/parking/enterCarPark';
import { exitCarPark } from '../services/parking/exitCarPark';
import {
  getSessionRow,
  listUnsettledSessions,
  toParkingSession,
} from '../services/parking/sessions';
import { parseIdParameter } from './parseIdParameter';

function parseSessionKey(request: Request<{ id: string }>) {
  return {
    userId: requireUserId(request),
    id: parseIdParameter(request.params.id),
  };
}

export function createParkingRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/parking/sessions', async (request, response) => {
    response.json({
      items: await listUnsettledSessions(context.db, requireUserId(request)),
      serverTime: context.getCurrentTime().toISOString(),
    } satisfies CurrentParkingSessions);
  });

  router.post('/parking/sessions', async (request, response) => {
    const userId = requireUserId(request);
    const entry = parseInput(parkingEntrySchema, request.body);
    response.json(await enterCarPark(context, userId, entry));
  });

  router.get('/parking/sessions/:id', async (request, response) => {
    const session = await getSessionRow(context.db, parseSessionKey(request));
    response.json(toParkingSession(session));
  });

  router.post('/parking/sessions/:id/exit', async (request, response) => {
    const sessionKey = parseSessionKey(request);
    const exit = parseInput(parkingExitSchema, request.body);
    response.json(await exitCarPark(context, sessionKey, exit));
  });

  return router;
}
