import { Router } from 'express';
import type { AuthStandIn } from './auth';

export function createParkingStandIn(auth: AuthStandIn) {
  return { router: Router(), auth };
}
