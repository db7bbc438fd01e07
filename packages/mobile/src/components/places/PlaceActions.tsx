// The buttons at the foot of Place detail.

import type { Place } from '@voiela/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { openNavigation } from '../../helpers/openNavigation';
import Button from '../Button';

interface PlaceActionsProps {
  place: Place;
}

export default function PlaceActions({ place }: PlaceActionsProps) {
  const { t } = useTranslation();
  const destination = { label: place.name, lat: place.lat, lng: place.lng };

  return (
    <Button
      icon={Navigation}
      label={t('places.navigate')}
      onPress={() => openNavigation({ destination })}
    />
  );
}
