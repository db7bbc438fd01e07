import { Router } from 'express';

export function createGeocodingRouter(): Router {
  return Router();
}
