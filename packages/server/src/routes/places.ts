import { Router } from 'express';

export function createPlacesRouter(): Router {
  return Router();
}
