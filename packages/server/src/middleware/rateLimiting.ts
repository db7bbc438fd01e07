import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../context';
import {
  createRateLimiter,
  type Sender,
} from '../services/rateLimits/rateLimiter';
import { getCaller, getOptionalUserId } from './authentication';

/** Returns the client's IPv4 address, or its IPv6 /64 prefix. */
export function getClientNetwork(request: Request): string {
  const ip = request.ip ?? '';
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function getSender(request: Request): Sender {
  const userId = getOptionalUserId(request);
  return { userId, rateLimitKey: userId ?? getClientNetwork(request) };
}

/** Prefers the user, since many phones share a carrier's address. */
export function getClientKey(request: Request): string {
  return getCaller(request)?.userId ?? getClientNetwork(request);
}

export function limitRequestRate(context: ServerContext): RequestHandler {
  const limiter = createRateLimiter(context, {
    name: 'requests',
    maxCount: context.config.RATE_LIMIT_PER_MINUTE,
    windowSeconds: 60,
  });
  return async (request, _response, next) => {
    await limiter.consume(getClientKey(request));
    next();
  };
}

/** Limits a route that sends mail, per client network and per email address. */
export function createMailLimiter(context: ServerContext, name: string) {
  const networkLimiter = createRateLimiter(context, {
    name: `${name}_per_network`,
    maxCount: 30,
    windowSeconds: 3600,
  });
  const emailLimiter = createRateLimiter(context, {
    name: `${name}_per_email`,
    maxCount: 5,
    windowSeconds: 3600,
  });
  return {
    async consume(request: Request, email: string): Promise<void> {
      await networkLimiter.consume(getClientNetwork(request));
      await emailLimiter.consume(email);
    },
  };
}
