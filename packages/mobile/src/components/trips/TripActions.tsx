// Saves the planned trip, or opens it in the navigation app.

import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openNavigation } from '../../helpers/openNavigation';
import { useSaveTrip } from '../../hooks/useSaveTrip';
import type { TripPlanner } from '../../hooks/useTripPlanner';
import type { TripLegs } from '../../stores/savedTripsStore';
import { spacing } from '../../theme/theme';
import Button from '../Button';

interface TripActionsProps {
  planner: TripPlanner;
  legs: TripLegs;
}

export default function TripActions({ planner, legs }: TripActionsProps) {
  const { t } = useTranslation();
  const { isSaved, saveTrip } = useSaveTrip(legs, planner.vehicle?.id ?? null);
  const [{ origin, destination, avoidTolls }] = legs;

  // Given an origin, a navigation app previews the route instead of guiding.
  function startNavigation(): void {
    openNavigation({
      origin: planner.endpoints.startsAtUserPosition ? undefined : origin,
      destination,
      avoidTolls,
    });
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={isSaved ? Check : Bookmark}
        label={t(isSaved ? 'trips.saved.done' : 'common.save')}
        onPress={saveTrip}
        style={styles.button}
      />
      <Button
        icon={Navigation}
        label={t('trips.plan.navigate')}
        onPress={startNavigation}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  button: { flexGrow: 1 },
});
