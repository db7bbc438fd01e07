// The buttons at the foot of Place detail.

import type { Place } from '@voiela/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { openNavigation } from '../../helpers/openNavigation';
import Button from '../Button';
import StartSessionButton from '../parking/StartSessionButton';

interface PlaceActionsProps {
  place: Place;
}

export default function PlaceActions({ place }: PlaceActionsProps) {
  const { t } = useTranslation();
  const destination = { label: place.name, lat: place.lat, lng: place.lng };
  const canStartSession =
    place.kind === 'car_park' && place.details.hasEntryButton;

  return (
    <>
      {canStartSession && <StartSessionButton carPark={place} />}
      <Button
        variant={canStartSession ? 'secondary' : 'primary'}
        icon={Navigation}
        label={t('places.navigate')}
        onPress={() => openNavigation({ destination })}
      />
    </>
  );
}
