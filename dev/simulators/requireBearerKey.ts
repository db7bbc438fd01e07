import type { RequestHandler } from 'express';

export function requireBearerKey(key: string): RequestHandler {
  return (request, response, next) => {
    if (request.get('authorization') === `Bearer ${key}`) next();
    else response.status(401).json({ message: 'Unknown key.' });
  };
}
