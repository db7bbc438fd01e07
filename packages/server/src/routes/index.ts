import type { Router } from 'express';
import type { ServerContext } from '../context';
import { createAccountsRouter } from './accounts';
import { createAuthRouter } from './auth';
import { createBillingRouter } from './billing';
import { createGeocodingRouter } from './geocoding';
import { createParkingRouter } from './parking';
import { createPlacesRouter } from './places';
import { createReservationsRouter } from './reservations';
import { createSupportRouter } from './support';
import { createTripsRouter } from './trips';
import { createPagesRouter } from './pages';

export const ROUTER_FACTORIES: ((context: ServerContext) => Router)[] = [
  createPlacesRouter,
  createBillingRouter,
  createGeocodingRouter,
  createAuthRouter,
  createAccountsRouter,
  createTripsRouter,
  createParkingRouter,
  createReservationsRouter,
  createSupportRouter,
  createPagesRouter,
];
