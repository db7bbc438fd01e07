import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ensureDatabase } from '../../dev/stack/ensureDatabase';
import { listenOnLoopback } from '../../dev/stack/listenOnLoopback';
import { assertPortFree, findFreePort } from '../../dev/stack/ports';

describe('the startup checks of npm run dev', () => {
  it('names DATABASE_URL in one line when PostgreSQL is unreachable', async () => {
    const databaseUrl = `postgres://user@127.0.0.1:${await findFreePort()}/voiela`;

    await expect(ensureDatabase(databaseUrl)).rejects.toThrow(
      /^Cannot use PostgreSQL \(.*ECONNREFUSED.*\)\. Start it, or set DATABASE_URL=.*$/
    );
  });

  it('names the setting in one line when a port is in use', async () => {
    const server = await listenOnLoopback(express());
    onTestFinished(server.stop);
    const port = Number(new URL(server.url).port);

    await expect(assertPortFree(port, 'WEB_PORT')).rejects.toThrow(
      new RegExp(`^Port ${port} is in use\\..*set WEB_PORT.*$`)
    );
  });
});
