import type { MapViewProps } from '@voiela/mobile/src/context/deviceViews';

export default function BrowserMapView({ markers }: MapViewProps) {
  return <div>{markers.length}</div>;
}
