// The Google map. Its SDK applies mapPadding to camera moves, to the reported
// region and to the Google logo, which must stay visible.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapViewProps } from '../../context/deviceViews';
import GoogleMapLine from './GoogleMapLine';
import GoogleMapMarker from './GoogleMapMarker';
import { MAP_STYLES } from './mapStyles';
import { toBounds, toRegion } from './regions';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

/** Android's SDK throws when it fits bounds into an empty area. */
const MIN_VISIBLE_HEIGHT = 48;

export default function GoogleMapView({
  ref,
  initialBounds,
  padding,
  colorScheme,
  markers,
  lines = [],
  onMarkerPress,
  onBoundsChange,
}: MapViewProps) {
  const isFocused = useIsFocused();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [map, setMap] = useState<MapView | null>(null);
  const [height, setHeight] = useState(0);
  const [isMapCreated, setIsMapCreated] = useState(false);
  const isReady = isMapCreated && height > 0;
  const maxBottomPadding = Math.max(
    0,
    height - padding.top - MIN_VISIBLE_HEIGHT
  );

  // A move is state, so that it waits for the map and follows a padding change
  // of the same render. Android fits initialRegion before it applies the padding.
  const [cameraMove, setCameraMove] = useState({
    bounds: initialBounds,
    durationMs: 0,
  });
  useImperativeHandle(
    ref,
    () => ({ fitBounds: bounds => setCameraMove({ bounds, durationMs: 350 }) }),
    []
  );
  const isMovePending = useRef(false);
  useEffect(() => {
    if (!isReady) return;
    isMovePending.current = true;
    map?.animateToRegion(toRegion(cameraMove.bounds), cameraMove.durationMs);
  }, [map, isReady, cameraMove]);

  // Android drops a move while the map is covered, and is ready again once uncovered.
  function handleMapReady(): void {
    setIsMapCreated(true);
    if (isMovePending.current) setCameraMove({ ...cameraMove, durationMs: 0 });
  }

  // On Android, a map that is detached before it is ready never draws its markers.
  if (!isFocused && !isMapCreated) return null;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={setMap}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(initialBounds)}
        mapPadding={{
          top: padding.top,
          bottom: Math.min(padding.bottom, maxBottomPadding),
          left: 0,
          right: 0,
        }}
        // `padding` already includes the safe area.
        paddingAdjustmentBehavior="never"
        // Android reads this only at creation, so customMapStyle sets the theme.
        userInterfaceStyle="light"
        customMapStyle={MAP_STYLES[colorScheme]}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(region, { isGesture = false }) => {
          isMovePending.current = false;
          onBoundsChange?.(toBounds(region), isGesture);
        }}
      >
        {lines.map((line, index) => (
          <GoogleMapLine key={line.id} line={line} zIndex={index} />
        ))}
        {markers.map(marker => (
          <GoogleMapMarker
            key={`${marker.id}:${marker.contentKey}:${colorScheme}`}
            marker={marker}
            isScreenReaderEnabled={isScreenReaderEnabled}
            onPress={onMarkerPress}
          />
        ))}
      </MapView>
    </View>
  );
}
