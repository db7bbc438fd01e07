import pg from 'pg';

// SQLSTATE: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const SOCKET_ERROR_PATTERN =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// The driver's own connection errors have no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && SOCKET_ERROR_PATTERN.test(String(error.code))) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    error.constraint === constraint
  );
}
