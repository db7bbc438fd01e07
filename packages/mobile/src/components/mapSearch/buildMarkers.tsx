// Builds the markers of Map search.

import type { Coordinates } from '@voiela/shared';
import type { TFunction } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import type { MapMarker } from '../../context/deviceViews';
import type { PinCluster } from '../../helpers/clusterPins';
import type { PlaceResult, SearchArea } from '../../helpers/placeSearch';
import PillPin from '../map/PillPin';
import PositionDot from '../map/PositionDot';
import { ICON_BY_PLACE_KIND } from '../places/placeIcons';

export function buildPlaceMarker(
  { best, members }: PinCluster<PlaceResult>,
  t: TFunction
): MapMarker {
  const otherCount = members.length - 1;
  const badge = otherCount > 0 ? `+${otherCount}` : undefined;
  // Grey marks an outdated or missing price, a full station or a refused tag.
  const tone =
    best.status && best.status.tone !== 'success' ? 'secondary' : 'action';
  // Voice control needs the label to hold the pin's text as it is drawn.
  const descriptions = [
    best.name,
    best.status?.label,
    best.pinLabel ?? best.value,
    otherCount > 0 && t('places.search.otherPlaces', { count: otherCount }),
  ];

  return {
    id: best.id,
    position: { lat: best.lat, lng: best.lng },
    accessibilityLabel: descriptions.filter(Boolean).join(', '),
    content: (
      <PillPin
        label={best.pinLabel}
        icon={best.pinLabel ? undefined : ICON_BY_PLACE_KIND[best.kind]}
        badge={badge}
        tone={tone}
      />
    ),
    contentKey: [best.pinLabel, badge, tone].join(),
    zIndex: 1,
  };
}

/** Returns the markers of the user's position and of the searched destination. */
export function buildReferenceMarkers(
  position: Coordinates | undefined,
  area: SearchArea | undefined,
  t: TFunction
): MapMarker[] {
  const markers: MapMarker[] = [];
  if (position) {
    markers.push({
      id: 'position',
      position,
      accessibilityLabel: t('places.search.yourPosition'),
      content: <PositionDot />,
      contentKey: 'position',
    });
  }
  if (area?.label) {
    markers.push({
      id: 'destination',
      position: area.center,
      accessibilityLabel: area.label,
      content: <PillPin icon={Flag} tone="text" />,
      contentKey: 'destination',
    });
  }
  return markers;
}
