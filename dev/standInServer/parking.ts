import {
  ApiError,
  buildUnconfirmedSession,
  computeDistanceM,
  computeStayPriceCents,
  findEntryRefusal,
  isPressStale,
  isSessionUnsettled,
  isStayRunning,
  parkingEntrySchema,
  parkingExitSchema,
  parseInput,
  type BarrierDirection,
  type BarrierFailureReason,
  type ParkingEntryRequest,
  type ParkingSession,
  type Place,
} from '@voiela/shared';
import { Router, type Request, type Response } from 'express';
import type { AuthStandIn } from './auth';

export function createParkingStandIn(
  { requireSubscriber }: AuthStandIn,
  getPlace: (placeId: string) => Place
) {
  const router = Router();
  const sessions: ParkingSession[] = [];
  const exitIds = new Set<string>();
  const switches = {
    barrierFailure: null as BarrierFailureReason | null,
    /** Drops the connection after a press has taken effect. */
    isResponseLost: false,
    clockOffsetMs: 0,
  };
  const getTime = () =>
    new Date(Date.now() + switches.clockOffsetMs).toISOString();

  function listUserSessions(request: Request): ParkingSession[] {
    const { tags } = requireSubscriber(request);
    return sessions.filter(({ tagId }) => tags.some(({ id }) => id === tagId));
  }

  function getSession(request: Request<{ id: string }>): ParkingSession {
    const { id } = request.params;
    const session = listUserSessions(request).find(item => item.id === id);
    if (!session) throw new ApiError('not_found', `Session ${id} not found.`);
    return session;
  }

  function updateSession(
    session: ParkingSession,
    changes: Partial<ParkingSession>
  ): void {
    Object.assign(session, { failedStep: null, failureReason: null }, changes);
    session.revision += 1;
  }

  function closeSession(session: ParkingSession): void {
    const endedAt = getTime();
    const amountCents = computeStayPriceCents(
      session.carPark.tariffSteps,
      Date.parse(endedAt) - Date.parse(session.startedAt)
    );
    updateSession(session, { state: 'closed', endedAt, amountCents });
  }

  function openBarrier(session: ParkingSession, step: BarrierDirection): void {
    const failureReason = switches.barrierFailure;
    if (failureReason) {
      updateSession(session, {
        state: 'failed',
        failedStep: step,
        failureReason,
      });
    } else if (step === 'exit') closeSession(session);
    else updateSession(session, { state: 'active' });
  }

  function createSession(request: Request, entry: ParkingEntryRequest) {
    if (sessions.some(({ id }) => id === entry.id)) {
      throw new ApiError('id_conflict', `id ${entry.id} is already in use.`);
    }
    const { tags, subscription } = requireSubscriber(request);
    const tag = tags.find(({ id }) => id === entry.tagId);
    const carPark = getPlace(entry.carParkId);
    if (!tag || carPark.kind !== 'car_park') {
      throw new ApiError('not_found', 'tagId or carParkId not found.');
    }
    const isParked = sessions.some(
      session => session.tagId === tag.id && isSessionUnsettled(session)
    );
    const refusal =
      findEntryRefusal({
        hasEntryButton: carPark.details.hasEntryButton,
        subscriptionStatus: subscription.status,
        tagStatus: tag.status,
        distanceM: computeDistanceM(entry, carPark),
      }) ?? (isParked ? 'tag_already_parked' : null);
    if (refusal) throw new ApiError(refusal, 'The entry is refused.');

    const session = buildUnconfirmedSession(
      { id: entry.id, tag, carPark },
      getTime()
    );
    sessions.push(session);
    openBarrier(session, 'entry');
    return session;
  }

  function answerPress(response: Response, session: ParkingSession): void {
    if (switches.isResponseLost) response.destroy();
    else response.json(session);
  }

  router.get('/parking/sessions', (request, response) => {
    const items = listUserSessions(request).filter(isSessionUnsettled);
    response.json({ items, serverTime: getTime() });
  });
  router.get('/parking/sessions/:id', (request, response) =>
    response.json(getSession(request))
  );
  router.post('/parking/sessions', (request, response) => {
    const entry = parseInput(parkingEntrySchema, request.body);
    const session = listUserSessions(request).find(({ id }) => id === entry.id);
    answerPress(response, session ?? createSession(request, entry));
  });
  router.post('/parking/sessions/:id/exit', (request, response) => {
    const session = getSession(request);
    const exit = parseInput(parkingExitSchema, request.body);
    if (isStayRunning(session) && !exitIds.has(exit.id)) {
      exitIds.add(exit.id);
      if (!isPressStale(exit.pressedSecondsAgo)) openBarrier(session, 'exit');
      else updateSession(session, { state: 'active' });
    }
    answerPress(response, session);
  });

  return { router, sessions, switches, closeSession };
}
