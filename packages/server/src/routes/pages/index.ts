import { Router } from 'express';
import type { ServerContext } from '../../context';
import { createDeletionPagesRouter } from './deletion';
import { createEmailPagesRouter } from './email';
import { createPasswordPagesRouter } from './password';

export function createPagesRouter(context: ServerContext): Router {
  return Router().use(
    createPasswordPagesRouter(context),
    createEmailPagesRouter(context),
    createDeletionPagesRouter(context)
  );
}
