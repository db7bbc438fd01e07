import { Router } from 'express';
import type { ServerContext } from '../context';

export function createHealthRouter({ pool }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('select 1');
    response.json({ status: 'ok' });
  });
}
