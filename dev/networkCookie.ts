// The preview's network switches travel in a cookie, so each browser has its own.

export interface NetworkConditions {
  isOffline: boolean;
  delayMs: number;
}

export function formatNetworkCookie({
  isOffline,
  delayMs,
}: NetworkConditions): string {
  return `preview_network=${isOffline ? 'offline' : 'online'}:${delayMs}; path=/`;
}

export function parseNetworkCookie(cookies: string): NetworkConditions {
  const match = /preview_network=(\w+):(\d+)/.exec(cookies);
  return {
    isOffline: match?.[1] === 'offline',
    delayMs: Number(match?.[2] ?? 0),
  };
}
