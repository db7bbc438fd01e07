import { useIsFocused } from '@react-navigation/native';
import {
  DEFAULT_SEARCH_RADIUS_M,
  MAX_SEARCH_RADIUS_M,
  type LabeledPosition,
} from '@voiela/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import type { MapBounds } from '../context/deviceViews';
import {
  COUNTRY_BOUNDS,
  getBoundsCenter,
  getBoundsRadiusM,
} from '../helpers/mapBounds';
import type { SearchArea } from '../helpers/placeSearch';
import { usePosition } from './usePosition';
import { useUserChangeListener } from './useUserChangeListener';

/** Where Map search looks: near the user at first, then a destination or the map's view. */
export function useSearchArea() {
  const { position, positionRequest, positionFailure } = usePosition();
  const [area, setArea] = useState<SearchArea>();
  const [visibleBounds, setVisibleBounds] = useState(COUNTRY_BOUNDS);
  const [hasUserMovedMap, setHasUserMovedMap] = useState(false);

  /** Also discards a pending position, which must not replace the user's choice. */
  function changeArea(newArea: SearchArea | undefined): void {
    positionRequest.reset();
    setArea(newArea);
    setHasUserMovedMap(false);
  }

  function searchNearUser(onPositionMissing?: () => void): void {
    positionRequest.mutate(undefined, {
      onSuccess(result) {
        if (result.status !== 'available') onPositionMissing?.();
        else
          changeArea({
            center: result.position,
            radiusM: DEFAULT_SEARCH_RADIUS_M,
          });
      },
    });
  }

  const startFirstSearch = useEffectEvent(() => searchNearUser());
  const needsFirstSearch =
    useIsFocused() && !area && !positionRequest.isPending && !positionFailure;
  useEffect(() => {
    if (needsFirstSearch) startFirstSearch();
  }, [needsFirstSearch]);

  // A searched address is personal, so it goes when its user signs out.
  useUserChangeListener(() => changeArea(undefined));

  return {
    area,
    position,
    positionFailure,
    isLocating: positionRequest.isPending,
    visibleBounds,
    hasUserMovedMap,
    searchNearUser,
    searchNearDestination: ({ label, lat, lng }: LabeledPosition) =>
      changeArea({
        center: { lat, lng },
        radiusM: DEFAULT_SEARCH_RADIUS_M,
        label,
      }),
    searchVisibleArea: () =>
      changeArea({
        center: getBoundsCenter(visibleBounds),
        radiusM: Math.min(
          Math.ceil(getBoundsRadiusM(visibleBounds)),
          MAX_SEARCH_RADIUS_M
        ),
        isMapView: true,
      }),
    changeRadius: (radiusM: number) => {
      if (area) changeArea({ ...area, radiusM, isMapView: false });
    },
    handleBoundsChange: (bounds: MapBounds, isGesture: boolean) => {
      setVisibleBounds(bounds);
      if (isGesture) setHasUserMovedMap(true);
    },
  };
}
