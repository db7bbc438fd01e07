// Loads MapLibre on first use. A fitBounds call made meanwhile sets the first view.

import type {
  MapHandle,
  MapViewProps,
} from '@voiela/mobile/src/context/deviceViews';
import { useImperativeHandle, useRef, useState } from 'react';
import { createLazyView } from '../createLazyView';

const BrowserMapView = createLazyView(() => import('./BrowserMapView'));

export default function LazyMapView({ ref, ...props }: MapViewProps) {
  const mapRef = useRef<MapHandle>(null);
  const [initialBounds, setInitialBounds] = useState(props.initialBounds);

  useImperativeHandle(ref, () => ({
    fitBounds(bounds) {
      if (mapRef.current) mapRef.current.fitBounds(bounds);
      else setInitialBounds(bounds);
    },
  }));

  return (
    <BrowserMapView {...props} ref={mapRef} initialBounds={initialBounds} />
  );
}
