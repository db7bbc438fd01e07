import { useMemo } from 'react';
import type { MapBounds } from '../context/deviceViews';
import { createPinClusterer, getZoom } from '../helpers/clusterPins';
import { expandBounds, isInsideBounds } from '../helpers/mapBounds';
import type { PlaceResult } from '../helpers/placeSearch';

/** Pins this far outside the view are ready before a pan reveals them. */
const OFFSCREEN_MARGIN_RATIO = 0.6;

/** Returns the pins in and around the view. Native markers are costly, so no others. */
export function usePinClusters(
  results: PlaceResult[],
  visibleBounds: MapBounds,
  mapWidth: number
) {
  const zoom = getZoom(visibleBounds, mapWidth);
  const getClusters = useMemo(() => createPinClusterer(results), [results]);
  const clusters = useMemo(() => getClusters(zoom), [getClusters, zoom]);

  return useMemo(() => {
    const bounds = expandBounds(visibleBounds, OFFSCREEN_MARGIN_RATIO);
    return clusters.filter(({ best }) => isInsideBounds(best, bounds));
  }, [clusters, visibleBounds]);
}
