import { Router } from 'express';
import type { AuthStandIn } from './auth';

export function createReservationsStandIn(auth: AuthStandIn) {
  return { router: Router(), auth };
}
