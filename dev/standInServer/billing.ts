import { Router } from 'express';
import type { AuthStandIn } from './auth';

export function createBillingStandIn(auth: AuthStandIn) {
  return { router: Router(), auth };
}
