import { Router } from 'express';

export function createSupportRouter(): Router {
  return Router();
}
