// The browser's stand-in for the phone's map, drawn offline by MapLibre.

import type {
  MapBounds,
  MapViewProps,
} from '@voiela/mobile/src/context/deviceViews';
import {
  Map as MapLibreMap,
  setWorkerUrl,
  type LngLatBoundsLike,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import BrowserMarker from './BrowserMarker';
import { createMapStyle } from './createMapStyle';
import { drawBlockPattern } from './drawBlockPattern';
import './map.css';

type Padding = MapViewProps['padding'];

const CAMERA_ANIMATION_MS = 400;

setWorkerUrl(workerUrl);

function toLngLatBounds(bounds: MapBounds): LngLatBoundsLike {
  return [bounds.west, bounds.south, bounds.east, bounds.north];
}

function toFitOptions(padding: Padding) {
  return { padding: { ...padding, left: 0, right: 0 }, linear: true };
}

function getVisibleBounds(map: MapLibreMap, padding: Padding): MapBounds {
  const { clientWidth, clientHeight } = map.getContainer();
  const northWest = map.unproject([0, padding.top]);
  const southEast = map.unproject([clientWidth, clientHeight - padding.bottom]);
  return {
    north: northWest.lat,
    west: northWest.lng,
    south: southEast.lat,
    east: southEast.lng,
  };
}

export default function BrowserMapView({
  ref,
  initialBounds,
  padding,
  colorScheme,
  markers,
  lines,
  onMarkerPress,
  onBoundsChange,
}: MapViewProps) {
  const { i18n } = useTranslation();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [map, setMap] = useState<MapLibreMap>();

  const reportBounds = useEffectEvent(
    (source: MapLibreMap, isGesture: boolean) =>
      onBoundsChange?.(getVisibleBounds(source, padding), isGesture)
  );

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        style: createMapStyle(colorScheme, lines),
        bounds: toLngLatBounds(initialBounds),
        fitBoundsOptions: toFitOptions(padding),
        minZoom: 2,
        maxZoom: 19,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        renderWorldCopies: false,
        // Fading labels would cost dozens of frames under software WebGL.
        fadeDuration: 0,
      })
  );

  useLayoutEffect(() => {
    if (!containerRef.current) return undefined;
    const newMap = createMap(containerRef.current);
    mapRef.current = newMap;
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    // The style's only image is the block pattern, whose id is its colour.
    newMap.setMissingStyleImageResolver(color => {
      if (!newMap.hasImage(color))
        newMap.addImage(color, drawBlockPattern(color), { pixelRatio: 1.5 });
    });

    // A wheel zoom's moveend event has no originalEvent.
    let isWheelZoom = false;
    newMap.on('wheel', () => (isWheelZoom = true));
    newMap.on('moveend', event => {
      reportBounds(newMap, isWheelZoom || event.originalEvent !== undefined);
      isWheelZoom = false;
    });
    newMap.on('style.load', () => setMap(newMap));
    reportBounds(newMap, false);
    return () => newMap.remove();
  }, []);

  // setStyle applies only what differs from the current style.
  useEffect(() => {
    map?.setStyle(createMapStyle(colorScheme, lines));
  }, [map, colorScheme, lines]);

  useImperativeHandle(ref, () => ({
    fitBounds(bounds) {
      mapRef.current?.fitBounds(toLngLatBounds(bounds), {
        ...toFitOptions(padding),
        duration: CAMERA_ANIMATION_MS,
      });
    },
  }));

  return (
    <div ref={containerRef} className="map-view" data-testid="map">
      <small className="map-attribution" style={{ bottom: padding.bottom }}>
        {i18n.language === 'fr'
          ? 'Routes et prix de démonstration'
          : 'Roads and prices are a demo'}
      </small>
      {map &&
        markers.map(marker => (
          <BrowserMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
    </div>
  );
}
