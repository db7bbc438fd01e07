import {
  SECOND_MS,
  type CurrentParkingSessions,
  type ParkingEntryRequest,
  type ParkingExitRequest,
  type ParkingSession,
} from '@voiela/shared';
import { sendRequest } from './http';

/** Longer than the 20 s for which the server waits for the barrier. */
const BARRIER_REQUEST_TIMEOUT_MS = 25 * SECOND_MS;

/** `buildBody` runs again after a token refresh, so the press's age is current. */
function postPress(url: string, buildBody: () => object) {
  return sendRequest<ParkingSession>({
    method: 'POST',
    url,
    timeout: BARRIER_REQUEST_TIMEOUT_MS,
    headers: { 'Content-Type': 'application/json' },
    transformRequest: () => JSON.stringify(buildBody()),
  });
}

export function postEntry(
  buildRequest: () => ParkingEntryRequest
): Promise<ParkingSession> {
  return postPress('/parking/sessions', buildRequest);
}

export function postExit(
  sessionId: string,
  buildRequest: () => ParkingExitRequest
): Promise<ParkingSession> {
  return postPress(`/parking/sessions/${sessionId}/exit`, buildRequest);
}

export function fetchCurrentSessions(): Promise<CurrentParkingSessions> {
  return sendRequest({ url: '/parking/sessions' });
}

export function fetchSession(sessionId: string): Promise<ParkingSession> {
  return sendRequest({ url: `/parking/sessions/${sessionId}` });
}
