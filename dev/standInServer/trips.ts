import { Router } from 'express';

export function createTripsStandIn() {
  return { router: Router() };
}
