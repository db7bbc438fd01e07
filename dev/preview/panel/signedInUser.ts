import { useSyncExternalStore } from 'react';

export function getSignedInUserId(): string | undefined {
  const session = JSON.parse(
    localStorage.getItem('keychain:session') ?? '{}'
  ) as {
    state?: { user?: { id: string } };
  };
  return session.state?.user?.id;
}

function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** The user who is signed in in the app's frame. */
export function useSignedInUserId(): string | undefined {
  return useSyncExternalStore(subscribeToStorage, getSignedInUserId);
}
