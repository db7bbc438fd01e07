import { ApiError } from '@voiela/shared';
import type { Request, RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { findCaller, type Caller } from '../services/auth/sessions';

const callerByRequest = new WeakMap<Request, Caller>();

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
}

/** Resolves the bearer token. Each route decides whether it requires one. */
export function identifyCaller(context: ServerContext): RequestHandler {
  return async (request, _response, next) => {
    const token = getBearerToken(request);
    const caller = token && (await findCaller(context, token));
    if (caller) callerByRequest.set(request, caller);
    next();
  };
}

export function getCaller(request: Request): Caller | undefined {
  return callerByRequest.get(request);
}

export function requireCaller(request: Request): Caller {
  const caller = getCaller(request);
  if (!caller) {
    throw new ApiError(
      'unauthorized',
      'The access token is missing or expired.'
    );
  }
  return caller;
}

export function requireUserId(request: Request): string {
  return requireCaller(request).userId;
}

/**
 * Returns null for a visitor. An expired token is a 401, so that the app
 * refreshes it and does not create a subscriber's object anonymously.
 */
export function getOptionalUserId(request: Request): string | null {
  return request.get('authorization') ? requireUserId(request) : null;
}
