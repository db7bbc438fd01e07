import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Omits the message and other properties: database, SMTP and HTTP errors quote
 * row values, recipients and authorization headers.
 */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
