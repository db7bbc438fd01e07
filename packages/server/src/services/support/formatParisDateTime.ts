import { toParisWallClock } from '@voiela/shared';

/** Returns "YYYY-MM-DD HH:MM" in Paris time. */
export function formatParisDateTime(instant: Date | string): string {
  const wallClock = toParisWallClock(new Date(instant));
  return wallClock.toISOString().slice(0, 16).replace('T', ' ');
}
