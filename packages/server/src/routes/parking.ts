import { Router } from 'express';

export function createParkingRouter(): Router {
  return Router();
}
