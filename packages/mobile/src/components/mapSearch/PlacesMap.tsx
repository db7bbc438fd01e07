// The full-bleed map of Map search: its pins and its camera.

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../context/deviceServices';
import type { MapHandle, MapViewProps } from '../../context/deviceViews';
import { useTheme } from '../../context/ThemeContext';
import {
  COUNTRY_BOUNDS,
  expandBounds,
  getBoundsAround,
  getBoundsRadiusM,
  getEnclosingBounds,
} from '../../helpers/mapBounds';
import { getFrameRadiusM } from '../../helpers/placeSearch';
import type { MapSearch } from '../../hooks/useMapSearch';
import { usePinClusters } from '../../hooks/usePinClusters';
import { buildPlaceMarker, buildReferenceMarkers } from './buildMarkers';

/** Zooming does not separate places that lie within this radius. */
const SAME_SPOT_RADIUS_M = 25;
const CLUSTER_MARGIN_RATIO = 0.4;

interface PlacesMapProps {
  search: MapSearch;
  width: number;
  padding: MapViewProps['padding'];
  onPlacePress: (placeId: string) => void;
  /** Called for a cluster whose places share one spot. */
  onGroupPress: (placeIds: string[]) => void;
}

export default function PlacesMap({
  search,
  width,
  padding,
  onPlacePress,
  onGroupPress,
}: PlacesMapProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { MapView } = getDevice();
  const mapRef = useRef<MapHandle>(null);
  const { area, results } = search;
  const clusters = usePinClusters(results, search.visibleBounds, width);

  const frameRadiusM = getFrameRadiusM(results);
  const canMoveCamera = !search.hasUserMovedMap && !search.query.isLoading;
  useEffect(() => {
    if (!canMoveCamera || !area || area.isMapView) return;
    mapRef.current?.fitBounds(
      getBoundsAround(area.center, frameRadiusM ?? area.radiusM)
    );
  }, [canMoveCamera, area, frameRadiusM]);

  function handleMarkerPress(markerId: string): void {
    const members = clusters.find(({ best }) => best.id === markerId)?.members;
    if (!members) return;
    const bounds = getEnclosingBounds(members);
    if (members.length === 1) {
      onPlacePress(markerId);
    } else if (getBoundsRadiusM(bounds) < SAME_SPOT_RADIUS_M) {
      onGroupPress(members.map(({ id }) => id));
    } else {
      mapRef.current?.fitBounds(expandBounds(bounds, CLUSTER_MARGIN_RATIO));
    }
  }

  const markers = [
    ...buildReferenceMarkers(search.position, area, t),
    ...clusters.map(cluster => buildPlaceMarker(cluster, t)),
  ].map(marker => ({
    ...marker,
    contentKey: `${marker.contentKey},${colorScheme}`,
  }));

  return (
    <MapView
      ref={mapRef}
      initialBounds={COUNTRY_BOUNDS}
      padding={padding}
      colorScheme={colorScheme}
      markers={markers}
      onMarkerPress={handleMarkerPress}
      onBoundsChange={search.handleBoundsChange}
    />
  );
}
