import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 1500;

/** True for a moment after mounting, if `isNeeded`. */
export function useDoubleTapGuard(isNeeded: boolean): boolean {
  const [isElapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!isNeeded) return;
    const timer = setTimeout(() => setElapsed(true), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isNeeded]);
  return isNeeded && !isElapsed;
}
