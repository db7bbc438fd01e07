// An in-memory implementation of the API for the app's Jest tests.
// test/contract runs the same tests against it and against the real server.

import { ApiError } from '@voiela/shared';
import express, { type ErrorRequestHandler } from 'express';
import { listenOnLoopback } from '../stack/listenOnLoopback';
import { createAccountsStandIn } from './accounts';
import { createAuthStandIn } from './auth';
import { createBillingStandIn } from './billing';
import { createParkingStandIn } from './parking';
import { createPlacesStandIn } from './places';
import { createReservationsStandIn } from './reservations';
import { createSupportStandIn } from './support';
import { createTripsStandIn } from './trips';

const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof ApiError)
    response.status(error.status).json(error.toResponse());
  else next(error);
};

export async function startStandInServer() {
  /** For a 401, see `auth.expireAccessTokens` and `auth.expireSessions`. */
  const switches = { isOffline: false, delayMs: 0 };
  /** "METHOD /path" of each request received while online. */
  const requestLog: string[] = [];
  const auth = createAuthStandIn();
  const places = createPlacesStandIn();
  const billing = createBillingStandIn(auth);
  const areas = {
    auth,
    accounts: createAccountsStandIn(auth),
    billing,
    places,
    trips: createTripsStandIn(),
    parking: createParkingStandIn(auth, places.getPlace),
    reservations: createReservationsStandIn(auth, places.getPlace),
    support: createSupportStandIn(auth, billing.getRecords),
  };

  const app = express();
  app.use((request, _response, next) => {
    if (switches.isOffline) {
      request.socket.destroy();
      return;
    }
    requestLog.push(`${request.method} ${request.path}`);
    setTimeout(next, switches.delayMs).unref();
  });
  app.use(express.json());
  for (const { router } of Object.values(areas)) app.use(router);
  app.use(sendApiError);

  return { ...(await listenOnLoopback(app)), ...areas, switches, requestLog };
}
