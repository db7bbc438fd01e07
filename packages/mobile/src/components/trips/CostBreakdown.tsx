// A trip's costs, way by way, and their total.

import { sumTripLegs, type TripPlan } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import LegCosts from './LegCosts';
import TotalAmount from './TotalAmount';

interface CostBreakdownProps {
  legs: TripPlan[];
  onPriceEdit?: () => void;
}

export default function CostBreakdown({
  legs,
  onPriceEdit,
}: CostBreakdownProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLength } = useTripFormatters();

  function getLegTitle(leg: TripPlan, index: number): string {
    if (legs.length === 1) return t('trips.costs.title');
    const direction = t(
      index === 0 ? 'trips.costs.outbound' : 'trips.costs.inbound'
    );
    return `${direction} · ${formatLength(sumTripLegs([leg]))}`;
  }

  return (
    <>
      {legs.map((leg, index) => (
        <LegCosts
          key={index}
          title={getLegTitle(leg, index)}
          leg={leg}
          onPriceEdit={onPriceEdit}
        />
      ))}
      <View
        accessible
        style={[styles.total, { borderTopColor: colors.hairline }]}
      >
        <AppText variant="heading">{t('trips.costs.total')}</AppText>
        <TotalAmount totals={sumTripLegs(legs)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: spacing.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
