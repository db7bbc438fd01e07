import { Router } from 'express';

export function createBillingRouter(): Router {
  return Router();
}
