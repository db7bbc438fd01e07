// A trip's full-bleed map: the chosen route in blue, the other in grey, and stops.

import { useNavigation } from '@react-navigation/native';
import type { LabeledPosition, TripStop } from '@voiela/shared';
import { useEffect, useMemo, useRef } from 'react';
import { getDevice } from '../../context/deviceServices';
import type {
  MapHandle,
  MapMarker,
  MapViewProps,
} from '../../context/deviceViews';
import { useTheme } from '../../context/ThemeContext';
import {
  COUNTRY_BOUNDS,
  expandBounds,
  getEnclosingBounds,
} from '../../helpers/mapBounds';
import { decodeRoute } from '../../helpers/routeShapes';
import { pickSpacedStops } from '../../helpers/tripStops';
import type { EndpointName } from '../../hooks/useTripEndpoints';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import PillPin from '../map/PillPin';
import EndpointMarker from './EndpointMarker';
import { ENDPOINTS_BAR_HEIGHT } from './EndpointsBar';

const ROUTE_MARGIN_RATIO = 0.12;

interface TripMapProps {
  endpoints: Partial<Record<EndpointName, LabeledPosition>>;
  polyline?: string;
  alternativePolyline?: string;
  stops?: TripStop[];
  padding: MapViewProps['padding'];
}

export default function TripMap({
  endpoints,
  polyline = '',
  alternativePolyline = '',
  stops = [],
  padding,
}: TripMapProps) {
  const { colors, colorScheme } = useTheme();
  const { formatStopFigure } = useTripFormatters();
  const navigation = useNavigation();
  const { MapView } = getDevice();
  const mapRef = useRef<MapHandle>(null);

  const lines = useMemo(
    () =>
      [
        {
          id: 'alternative',
          points: decodeRoute(alternativePolyline),
          color: colors.secondary,
          width: 3,
        },
        {
          id: 'route',
          points: decodeRoute(polyline),
          color: colors.action,
          width: 4,
        },
      ].filter(line => line.points.length > 0),
    [polyline, alternativePolyline, colors]
  );
  const routeBounds = useMemo(() => {
    const points = lines.flatMap(line => line.points);
    return points.length > 0
      ? expandBounds(getEnclosingBounds(points), ROUTE_MARGIN_RATIO)
      : undefined;
  }, [lines]);
  useEffect(() => {
    if (routeBounds) mapRef.current?.fitBounds(routeBounds);
  }, [routeBounds]);

  const endpointMarkers = (['origin', 'destination'] as const).flatMap(
    (name): MapMarker[] => {
      const position = endpoints[name];
      if (!position) return [];
      return [
        {
          id: name,
          position,
          accessibilityLabel: position.label,
          content: <EndpointMarker name={name} />,
          contentKey: colorScheme,
        },
      ];
    }
  );
  const stopMarkers = pickSpacedStops(
    stops,
    endpointMarkers.map(marker => marker.position)
  ).map((stop): MapMarker => {
    const label = formatStopFigure(stop);
    return {
      id: stop.id,
      position: stop,
      accessibilityLabel: `${stop.name}, ${label}`,
      content: (
        <PillPin
          label={label}
          tone={stop.savingMilliEuro ? 'success' : 'text'}
        />
      ),
      contentKey: [label, stop.savingMilliEuro, colorScheme].join(),
    };
  });

  function handleMarkerPress(markerId: string): void {
    if (stops.some(({ id }) => id === markerId)) {
      navigation.navigate('PlaceDetail', { placeId: markerId });
    }
  }

  return (
    <MapView
      ref={mapRef}
      initialBounds={routeBounds ?? COUNTRY_BOUNDS}
      padding={{ ...padding, top: padding.top + ENDPOINTS_BAR_HEIGHT }}
      colorScheme={colorScheme}
      markers={[...stopMarkers, ...endpointMarkers]}
      lines={lines}
      onMarkerPress={handleMarkerPress}
    />
  );
}
