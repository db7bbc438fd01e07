// The client-side timeout for a database that hangs. pg's `query_timeout` is not
// enough: it returns the blocked connection to the pool.

import type { Client, ClientBase, Pool } from 'pg';

const timerByClient = new WeakMap<ClientBase, NodeJS.Timeout>();

/** Closing rejects the connection's queries, and makes the pool discard it. */
export function startCheckoutTimeout(
  client: ClientBase,
  timeoutMs: number
): void {
  const closeConnection = () => void (client as Client).end();
  timerByClient.set(client, setTimeout(closeConnection, timeoutMs));
}

export function clearCheckoutTimeout(client: ClientBase): void {
  clearTimeout(timerByClient.get(client));
}

/** Closes each connection that stays checked out for over `timeoutMs`. */
export function enforceCheckoutTimeout(pool: Pool, timeoutMs: number): void {
  pool.on('acquire', client => startCheckoutTimeout(client, timeoutMs));
  pool.on('release', (_error, client) => clearCheckoutTimeout(client));
}
