import type { TokenPair } from '@voiela/shared';
import * as yup from 'yup';
import {
  createPersistedStore,
  createStoredListSchema,
} from './createPersistedStore';

interface SessionState {
  /** The owner of the cached data. It stays set when the sign-in expires. */
  user: { id: string; email: string } | null;
  tokens: TokenPair | null;
  /** The id of a refresh of `tokens` whose response has not arrived. */
  refreshId: string | null;
  /** Refresh tokens of sign-outs that have not reached the server yet. */
  tokensToRevoke: string[];
}

export type SessionStatus = 'visitor' | 'signed_in' | 'expired';

const textSchema = yup.string().required();

export const useSessionStore = createPersistedStore<SessionState>({
  name: 'session',
  isSecure: true,
  initialState: {
    user: null,
    tokens: null,
    refreshId: null,
    tokensToRevoke: [],
  },
  fieldSchemas: {
    user: yup.object({ id: textSchema, email: textSchema }),
    tokens: yup.object({ accessToken: textSchema, refreshToken: textSchema }),
    refreshId: textSchema,
    tokensToRevoke: createStoredListSchema(textSchema),
  },
});

export function selectSessionStatus({
  user,
  tokens,
}: SessionState): SessionStatus {
  if (!user) return 'visitor';
  return tokens ? 'signed_in' : 'expired';
}

export function selectUserId({ user }: SessionState): string | null {
  return user?.id ?? null;
}

/** Returns null for a visitor only. */
export function getCurrentUserId(): string | null {
  return selectUserId(useSessionStore.getState());
}

/** Returns null for a visitor, and for an expired session. */
export function getSignedInUserId(): string | null {
  const { user, tokens } = useSessionStore.getState();
  return user && tokens ? user.id : null;
}
