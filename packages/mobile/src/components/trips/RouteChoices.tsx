// The fastest route beside the toll-free one, with their difference in words.

import { hasErrorCode, sumTripLegs, type TripTotals } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import type { TripPlanner } from '../../hooks/useTripPlanner';
import type { TripLegs } from '../../stores/savedTripsStore';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import ChoiceCard from '../ChoiceCard';
import TotalAmount from './TotalAmount';

interface RouteChoicesProps {
  planner: TripPlanner;
  fastestLegs: TripLegs;
}

export default function RouteChoices({
  planner,
  fastestLegs,
}: RouteChoicesProps) {
  const { t } = useTranslation();
  const { formatLength, formatLabeledToll, formatDifference } =
    useTripFormatters();
  const { tollFreeQuery, isTollFreeSelected } = planner;
  const fastest = sumTripLegs(fastestLegs);
  const tollFree = tollFreeQuery.data && sumTripLegs(tollFreeQuery.data);
  const hasNoTollFreeRoute = hasErrorCode(tollFreeQuery.error, 'no_route');

  function describeRoute(totals: TripTotals, via?: string): string {
    const summary = [formatLength(totals), via].filter(Boolean).join(' · ');
    return `${summary}\n${formatLabeledToll(totals)}`;
  }

  function describeTollFreeRoute(): string {
    if (tollFree) {
      return tollFree.tollStatus === 'none'
        ? formatLength(tollFree)
        : describeRoute(tollFree);
    }
    if (hasNoTollFreeRoute) return t('trips.options.noTollFreeRoute');
    return t(
      tollFreeQuery.isError
        ? 'trips.options.tollFreeFailed'
        : 'trips.options.tollFreeLoading'
    );
  }

  function selectTollFreeRoute(): void {
    planner.setPrefersTollFree(true);
    if (tollFreeQuery.isError) void tollFreeQuery.refetch();
  }

  return (
    <View role="radiogroup" style={styles.choices}>
      <ChoiceCard
        title={t('trips.options.fastest')}
        subtitle={describeRoute(fastest, fastestLegs[0].via)}
        trailing={<TotalAmount totals={fastest} />}
        isSelected={!isTollFreeSelected}
        onPress={() => planner.setPrefersTollFree(false)}
      />
      {planner.hasTolls && (
        <ChoiceCard
          title={t('trips.options.tollFree')}
          subtitle={describeTollFreeRoute()}
          trailing={tollFree && <TotalAmount totals={tollFree} />}
          isSelected={isTollFreeSelected}
          isDisabled={hasNoTollFreeRoute}
          onPress={selectTollFreeRoute}
        />
      )}
      {tollFree && (
        <AppText variant="label" style={styles.difference}>
          {formatDifference(fastest, tollFree)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.s },
  difference: { textAlign: 'center' },
});
