import { Router } from 'express';

export function createTripsRouter(): Router {
  return Router();
}
