// The tag and partner car parks nearest to a destination, if there are any.

import { useNavigation } from '@react-navigation/native';
import type { Coordinates } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlaceSearch } from '../../hooks/usePlaces';
import ListRow from '../ListRow';
import { ICON_BY_PLACE_KIND } from '../places/placeIcons';
import Section from '../Section';

const SEARCH_LIMITS = { radius: 3000, limit: 2 };

interface DestinationParkingSectionProps {
  destination: Coordinates;
}

export default function DestinationParkingSection({
  destination: { lat, lng },
}: DestinationParkingSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const area = { ...SEARCH_LIMITS, lat, lng };
  const carParks = [
    usePlaceSearch({ ...area, kind: 'car_park', tagAccepted: true }),
    usePlaceSearch({ ...area, kind: 'partner_parking' }),
  ].flatMap(query => query.data?.items ?? []);
  if (carParks.length === 0) return null;

  return (
    <Section title={t('trips.parking.title')}>
      {carParks.map(({ id, kind, name, distanceM }) => (
        <ListRow
          key={id}
          icon={ICON_BY_PLACE_KIND[kind]}
          title={toDisplayCase(name)}
          subtitle={t(
            kind === 'car_park'
              ? 'trips.parking.tagAccepted'
              : 'trips.parking.reservable'
          )}
          value={formatDistance(distanceM)}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: id })}
        />
      ))}
    </Section>
  );
}
