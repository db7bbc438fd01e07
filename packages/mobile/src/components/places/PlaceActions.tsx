// The buttons at the foot of Place detail.

import { toReservedPlace, type Place } from '@voiela/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { openNavigation } from '../../helpers/openNavigation';
import Button from '../Button';
import StartSessionButton from '../parking/StartSessionButton';
import ReserveButton from '../reservations/ReserveButton';

interface PlaceActionsProps {
  place: Place;
}

export default function PlaceActions({ place }: PlaceActionsProps) {
  const { t } = useTranslation();
  const destination = { label: place.name, lat: place.lat, lng: place.lng };
  const canStartSession =
    place.kind === 'car_park' && place.details.hasEntryButton;
  const canReserve = place.kind === 'partner_parking';

  return (
    <>
      {canStartSession && <StartSessionButton carPark={place} />}
      {canReserve && (
        <ReserveButton
          label={t('reservations.reserve')}
          placeId={place.id}
          place={toReservedPlace(place)}
        />
      )}
      <Button
        variant={canStartSession || canReserve ? 'secondary' : 'primary'}
        icon={Navigation}
        label={t('places.navigate')}
        onPress={() => openNavigation({ destination })}
      />
    </>
  );
}
