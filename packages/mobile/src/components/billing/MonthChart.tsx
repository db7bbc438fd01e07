// Twelve bars of monthly spending, scrolled to the selected one. A bar picks its month.

import { listHistoryMonths, type MonthlyTotal } from '@voiela/shared';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getChartLastMonth } from '../../helpers/billingMonths';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const COLUMN_WIDTH = MIN_TOUCH_SIZE;
const EDGE_PADDING = spacing.l;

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
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const months = listHistoryMonths(getChartLastMonth(selectedMonth));
  const maxCents = Math.max(1, ...totals.map(total => total.totalCents));
  const selectedCenterX =
    EDGE_PADDING + (months.indexOf(selectedMonth) + 0.5) * COLUMN_WIDTH;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: selectedCenterX - width / 2,
      animated: false,
    });
  }, [selectedCenterX, width]);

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
          maxFontSizeMultiplier={1.2}
          style={styles.month}
        >
          {formatShortMonth(month)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('billing.consumption.chart')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
      contentContainerStyle={styles.columns}
    >
      {months.map(renderBar)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins extend the chart to the edges of its card.
  chart: {
    marginTop: spacing.m,
    marginHorizontal: -spacing.xl,
    marginBottom: -spacing.s,
  },
  columns: { paddingHorizontal: EDGE_PADDING },
  column: { width: COLUMN_WIDTH, gap: spacing.s },
  track: {
    height: MAX_BAR_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.s,
  },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: 6 },
  month: { textAlign: 'center' },
});
