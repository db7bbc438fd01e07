// The client-side timeout for a database that hangs. pg's `query_timeout` is not
// enough: it returns the blocked connection to the pool.

import type { Client, ClientBase, Pool } from 'pg';

const timerByClient = new WeakMap<ClientBase, NodeJS.Timeout>();

/** Rejects the connection's queries. The pool discards it when it is released. */
export function closeConnection(client: ClientBase): void {
  void (client as Client).end();
}

export function clearCheckoutTimeout(client: ClientBase): void {
  clearTimeout(timerByClient.get(client));
}

/** Closes each connection that stays checked out for over `timeoutMs`. */
export function enforceCheckoutTimeout(pool: Pool, timeoutMs: number): void {
  pool.on('acquire', client => {
    timerByClient.set(client, setTimeout(closeConnection, timeoutMs, client));
  });
  pool.on('release', (_error, client) => clearCheckoutTimeout(client));
}
