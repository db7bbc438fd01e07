import { Router } from 'express';
import type { AuthStandIn } from './auth';

export function createSupportStandIn(auth: AuthStandIn) {
  return { router: Router(), auth };
}
