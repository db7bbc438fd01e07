// A fuel station or charger along a route.

import { useNavigation } from '@react-navigation/native';
import type { TripStop } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { formatFuelPrice } from '../../helpers/placeFormatters';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import ListRow from '../ListRow';
import StatusLabel from '../StatusLabel';

const MAX_ON_ROUTE_DISTANCE_M = 200;

interface StopRowProps {
  stop: TripStop;
}

export default function StopRow({ stop }: StopRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatStopFigure, language } = useTripFormatters();
  const isOnRoute = stop.distanceM <= MAX_ON_ROUTE_DISTANCE_M;
  return (
    <ListRow
      title={toDisplayCase(stop.name)}
      subtitle={t(isOnRoute ? 'trips.stops.onRoute' : 'trips.stops.position', {
        kilometre: Math.round(stop.routeOffsetM / 1000),
        distance: formatDistance(stop.distanceM),
      })}
      amount={formatStopFigure(stop)}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: stop.id })}
    >
      {stop.savingMilliEuro !== null && (
        <StatusLabel
          tone="success"
          label={t('trips.stops.saving', {
            amount: formatFuelPrice(stop.savingMilliEuro, language),
          })}
        />
      )}
    </ListRow>
  );
}
