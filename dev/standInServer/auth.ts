import { randomUUID } from 'node:crypto';
import {
  ApiError,
  loginSchema,
  parseInput,
  refreshSchema,
  refreshTokenSchema,
  type TokenPair,
} from '@voiela/shared';
import { Router, type Request } from 'express';
import { buildSubscriber, type StandInSubscriber } from './subscriber';

interface StandInSession extends TokenPair {
  subscriber: StandInSubscriber;
}

export type AuthStandIn = ReturnType<typeof createAuthStandIn>;

function generateTokens(): TokenPair {
  return { accessToken: randomUUID(), refreshToken: randomUUID() };
}

export function createAuthStandIn() {
  const router = Router();
  const subscribers: StandInSubscriber[] = [];
  let sessions: StandInSession[] = [];

  function getSession(
    isMatch: (session: StandInSession) => boolean
  ): StandInSession {
    const session = sessions.find(isMatch);
    if (!session) throw new ApiError('unauthorized', 'Unknown token.');
    return session;
  }

  function requireSession(request: Request): StandInSession {
    const header = request.get('authorization');
    return getSession(({ accessToken }) => header === `Bearer ${accessToken}`);
  }

  function requireSubscriber(request: Request): StandInSubscriber {
    return requireSession(request).subscriber;
  }

  function createSession(subscriber: StandInSubscriber): TokenPair {
    const tokens = generateTokens();
    sessions.push({ ...tokens, subscriber });
    return tokens;
  }

  router.post('/auth/login', (request, response) => {
    const { email, password } = parseInput(loginSchema, request.body);
    const subscriber = subscribers.find(({ user }) => user.email === email);
    if (subscriber?.isLocked) throw new ApiError('account_locked', 'Locked.');
    if (subscriber?.password !== password) {
      throw new ApiError(
        'invalid_credentials',
        'email or password is incorrect.'
      );
    }
    response.json({ ...createSession(subscriber), user: subscriber.user });
  });

  router.post('/auth/refresh', (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    const tokens = generateTokens();
    Object.assign(
      getSession(session => session.refreshToken === refreshToken),
      tokens
    );
    response.json(tokens);
  });

  router.post('/auth/logout', (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    sessions = sessions.filter(
      session => session.refreshToken !== refreshToken
    );
    response.status(204).end();
  });

  return {
    router,
    requireSubscriber,
    createSession,
    getOptionalUserId: (request: Request) =>
      request.get('authorization') ? requireSubscriber(request).user.id : null,
    createSubscriber(tagCount = 1): StandInSubscriber {
      const subscriber = buildSubscriber(subscribers.length + 1, tagCount);
      subscribers.push(subscriber);
      return subscriber;
    },
    deleteSubscriber(subscriber: StandInSubscriber): void {
      const email = `${subscriber.user.id}@deleted.invalid`;
      subscriber.user = { ...subscriber.user, email };
      sessions = sessions.filter(session => session.subscriber !== subscriber);
    },
    endOtherSessions(request: Request): void {
      const keptSession = requireSession(request);
      sessions = sessions.filter(
        session =>
          session === keptSession ||
          session.subscriber !== keptSession.subscriber
      );
    },
    /** The next request gets a 401, and its refresh succeeds. */
    expireAccessTokens(): void {
      for (const session of sessions) session.accessToken = randomUUID();
    },
    /** The next request gets a 401, and its refresh is refused. */
    expireSessions(): void {
      sessions = [];
    },
  };
}
