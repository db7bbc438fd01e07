import { vi } from 'vitest';

/** Polls until `predicate` returns a truthy value, and returns that value. */
export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: 50_000, interval: 20 });
}
