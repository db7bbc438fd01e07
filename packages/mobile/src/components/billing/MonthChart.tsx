// Twelve bars of monthly spending. Pressing one picks its month.

import { listHistoryMonths, type MonthlyTotal } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getChartLastMonth } from '../../helpers/billingMonths';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

interface MonthChartProps {
  /** Empty until loaded. The months can be picked meanwhile. */
  totals: MonthlyTotal[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

export default function MonthChart({
  totals,
  selectedMonth,
  onSelect,
}: MonthChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatMonth, formatShortMonth } = useFormatters();
  const maxCents = Math.max(1, ...totals.map(total => total.totalCents));

  function renderBar(month: string) {
    const total = totals.find(candidate => candidate.month === month);
    const amountSuffix = total ? `, ${formatMoney(total.totalCents)}` : '';
    const isSelected = month === selectedMonth;
    const barStyle = {
      height: ((total?.totalCents ?? 0) / maxCents) * MAX_BAR_HEIGHT,
      backgroundColor: isSelected ? colors.heroAction : colors.heroInset,
    };
    return (
      <Touchable
        key={month}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatMonth(month) + amountSuffix}
        onPress={() => onSelect(month)}
        style={styles.column}
      >
        <View style={styles.track}>
          <View style={[styles.bar, barStyle]} />
        </View>
        <AppText
          variant="caption"
          color={isSelected ? 'heroAction' : 'onHeroSecondary'}
          maxFontSizeMultiplier={1.3}
          style={styles.initial}
        >
          {formatShortMonth(month).charAt(0).toUpperCase()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('billing.consumption.chart')}
      style={styles.chart}
    >
      {listHistoryMonths(getChartLastMonth(selectedMonth)).map(renderBar)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    marginTop: spacing.m,
    marginHorizontal: -spacing.xs,
    marginBottom: -spacing.s,
  },
  // Twelve 44-point columns do not fit a phone. The picker's arrows are full size.
  column: { flex: 1, minWidth: 0, gap: spacing.s },
  track: {
    height: MAX_BAR_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: spacing.xs },
  initial: { textAlign: 'center' },
});
