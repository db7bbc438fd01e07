import { useEffect, useState } from 'react';

/** Returns the phone's time in milliseconds, updated every `intervalMs` while `isEnabled`. */
export function useCurrentTime(intervalMs: number, isEnabled = true): number {
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(() => {
    if (!isEnabled) return;
    const updateTime = () => setTimeMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isEnabled]);

  return timeMs;
}
