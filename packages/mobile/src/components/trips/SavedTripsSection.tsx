// The saved trips, newest first. A swipe deletes one.

import { useNavigation } from '@react-navigation/native';
import { sumTripLegs } from '@voiela/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { useSavedTrips } from '../../hooks/useSavedTrips';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import type { SavedTrip } from '../../stores/savedTripsStore';
import ListRow from '../ListRow';
import Section from '../Section';
import SwipeRow from '../SwipeRow';

export default function SavedTripsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trips, deleteTripWithUndo } = useSavedTrips();
  const { formatCost, formatLength } = useTripFormatters();

  function renderTrip(trip: SavedTrip) {
    const [{ origin, destination, avoidTolls }] = trip.legs;
    const totals = sumTripLegs(trip.legs);
    const arrow = trip.legs.length > 1 ? '⇄' : '→';
    const details = [
      formatLength(totals),
      avoidTolls && t('trips.options.tollFree'),
    ];
    return (
      <SwipeRow
        key={trip.id}
        actionLabel={t('common.delete')}
        onAction={() => deleteTripWithUndo(trip)}
      >
        <ListRow
          title={`${origin.label} ${arrow} ${destination.label}`}
          subtitle={details.filter(Boolean).join(' · ')}
          amount={formatCost(totals.totalCents, totals.isComplete)}
          onPress={() => navigation.navigate('SavedTrip', { tripId: trip.id })}
        />
      </SwipeRow>
    );
  }

  return (
    <Section title={t('trips.saved.title')}>
      {trips.length === 0 && (
        <ListRow
          icon={Bookmark}
          title={t('trips.saved.emptyTitle')}
          subtitle={t('trips.saved.empty')}
        />
      )}
      {trips.map(renderTrip)}
    </Section>
  );
}
