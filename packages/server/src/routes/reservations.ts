import { Router } from 'express';

export function createReservationsRouter(): Router {
  return Router();
}
