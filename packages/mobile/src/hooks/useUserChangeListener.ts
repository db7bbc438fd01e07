import { useEffect, useEffectEvent } from 'react';
import { useSessionStore } from '../stores/sessionStore';

/** Calls `listener` when a user signs out, or another signs in over an expired session. */
export function useUserChangeListener(listener: () => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(
    () =>
      useSessionStore.subscribe(({ user }, { user: previousUser }) => {
        if (previousUser && previousUser.id !== user?.id) handleChange();
      }),
    []
  );
}
