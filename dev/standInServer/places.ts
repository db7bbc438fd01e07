import { Router } from 'express';

export function createPlacesStandIn() {
  return { router: Router() };
}
