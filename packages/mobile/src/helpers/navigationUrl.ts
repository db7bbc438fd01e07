// Builds the link that asks a navigation app for driving directions. The https
// links fall back to the vendor's website if its app is not installed.

import type { Coordinates, LabeledPosition } from '@voiela/shared';
import type { NavApp } from '../stores/settingsStore';

export interface NavigationRequest {
  destination: LabeledPosition;
  /** Defaults to the current position. Waze and geo: links take no origin. */
  origin?: Coordinates;
  /** geo: links and Apple Maps before iOS 18.4 have no such parameter. */
  avoidTolls?: boolean;
}

interface PlatformVersion {
  OS: string;
  Version: string | number;
}

function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Omits absent parameters. Values must already be safe in a URL. */
function buildUrl(
  baseUrl: string,
  parameters: Record<string, string | false | undefined>
): string {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(pair => pair.join('='));
  return `${baseUrl}?${pairs.join('&')}`;
}

function buildWazeUrl({ destination, avoidTolls }: NavigationRequest): string {
  return buildUrl('https://waze.com/ul', {
    ll: formatPosition(destination),
    navigate: 'yes',
    avoid_tolls: avoidTolls && 'true',
  });
}

function buildGoogleMapsUrl({
  destination,
  origin,
  avoidTolls,
}: NavigationRequest): string {
  return buildUrl('https://www.google.com/maps/dir/', {
    api: '1',
    origin: origin && formatPosition(origin),
    destination: formatPosition(destination),
    travelmode: 'driving',
    avoid: avoidTolls && 'tolls',
  });
}

function buildAppleMapsUrl(
  { destination, origin, avoidTolls }: NavigationRequest,
  iosVersion: string
): string {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  const hasUnifiedUrls = major > 18 || (major === 18 && minor >= 4);
  if (!hasUnifiedUrls) {
    return buildUrl('https://maps.apple.com/', {
      saddr: origin && formatPosition(origin),
      daddr: formatPosition(destination),
      dirflg: 'd',
    });
  }
  return buildUrl('https://maps.apple.com/directions', {
    source: origin && formatPosition(origin),
    destination: formatPosition(destination),
    mode: 'driving',
    avoid: avoidTolls && 'tolls',
  });
}

/** Android opens a geo: link in the user's default maps app. */
function buildGeoUrl({ destination }: NavigationRequest): string {
  const position = formatPosition(destination);
  // Parentheses delimit the label, so it cannot contain any.
  const label = encodeURIComponent(destination.label.replace(/[()]/g, ''));
  return `geo:${position}?q=${position}(${label})`;
}

export function buildNavigationUrl(
  navApp: NavApp,
  request: NavigationRequest,
  platform: PlatformVersion
): string {
  if (navApp === 'waze') return buildWazeUrl(request);
  if (navApp === 'google_maps') return buildGoogleMapsUrl(request);
  return platform.OS === 'ios'
    ? buildAppleMapsUrl(request, String(platform.Version))
    : buildGeoUrl(request);
}
