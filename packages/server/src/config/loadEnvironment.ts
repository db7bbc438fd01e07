import dotenv from 'dotenv';
import type { Environment } from './config';

/** Returns the process environment, completed from ./.env if it exists. */
export function loadEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return process.env;
}
