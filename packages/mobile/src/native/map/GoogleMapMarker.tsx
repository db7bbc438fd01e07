// A marker with custom content. Remount it when the content changes.

import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../context/deviceViews';
import { toLatLng } from './regions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for text and SVG icons to draw. */
const TRACKING_DURATION_MS = 500;

interface GoogleMapMarkerProps {
  marker: MapMarker;
  isScreenReaderEnabled: boolean;
  onPress?: (markerId: string) => void;
}

export default function GoogleMapMarker({
  marker,
  isScreenReaderEnabled,
  onPress,
}: GoogleMapMarkerProps) {
  // A tracked marker is drawn to a new bitmap on every frame.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      // Google speaks only the title, and a press on a titled marker opens an info window.
      title={isScreenReaderEnabled ? marker.accessibilityLabel : undefined}
      tracksViewChanges={isTracking}
      onPress={() => onPress?.(marker.id)}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
