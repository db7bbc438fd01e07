// The switches that the panel sets and the browser stand-ins read.

import type { Coordinates } from '@voiela/shared';
import {
  formatNetworkCookie,
  parseNetworkCookie,
  type NetworkConditions,
} from '../networkCookie';

export type PositionSwitch = Coordinates | 'denied' | 'unavailable';

export const DEFAULT_POSITION = { lat: 45.764, lng: 4.8357 };
const POSITION_KEY = 'preview:position';

/** Tells the app's frame that the network cookie has changed. */
export const networkChannel = new BroadcastChannel('preview:network');

export function getNetworkConditions(): NetworkConditions {
  return parseNetworkCookie(document.cookie);
}

export function setNetworkConditions(conditions: NetworkConditions): void {
  document.cookie = formatNetworkCookie(conditions);
  networkChannel.postMessage(null);
}

export function getPositionSwitch(): PositionSwitch {
  const json = localStorage.getItem(POSITION_KEY);
  return json ? (JSON.parse(json) as PositionSwitch) : DEFAULT_POSITION;
}

export function setPositionSwitch(position: PositionSwitch): void {
  localStorage.setItem(POSITION_KEY, JSON.stringify(position));
}
