// Renders a marker's React content into a MapLibre marker through a portal.

import type { MapMarker } from '@voiela/mobile/src/context/deviceViews';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

interface BrowserMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export default function BrowserMarker({
  map,
  marker: { id, position, accessibilityLabel, content, zIndex = 0 },
  onPress,
}: BrowserMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = position;

  useLayoutEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    element.style.zIndex = String(zIndex);
    // The button inside carries the role and the label.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, element, lat, lng, zIndex]);

  return createPortal(
    <button
      className="map-marker"
      data-testid="marker"
      aria-label={accessibilityLabel}
      onClick={() => onPress?.(id)}
    >
      {content}
    </button>,
    element
  );
}
