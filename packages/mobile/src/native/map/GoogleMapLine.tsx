// A line on the map. Its points are converted once, as a route has thousands.

import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapLine } from '../../context/deviceViews';
import { toLatLng } from './regions';

interface GoogleMapLineProps {
  line: MapLine;
  zIndex: number;
}

export default function GoogleMapLine({ line, zIndex }: GoogleMapLineProps) {
  const coordinates = useMemo(() => line.points.map(toLatLng), [line.points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={zIndex}
    />
  );
}
