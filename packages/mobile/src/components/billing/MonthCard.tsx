// Consumption's gradient card: the month picker, the month's total and the chart.

import { addMonths } from '@voiela/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMonthTitle, getCurrentMonth } from '../../helpers/billingMonths';
import { useMonthlyTotals } from '../../hooks/useConsumption';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import HeroCard from '../HeroCard';
import IconButton from '../IconButton';
import HeroAmount from './HeroAmount';
import MonthChart from './MonthChart';

interface MonthCardProps {
  month: string;
  tagId: string | undefined;
  totalCents: number | undefined;
  onMonthChange: (month: string) => void;
}

export default function MonthCard({
  month,
  tagId,
  totalCents,
  onMonthChange,
}: MonthCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: totals = [] } = useMonthlyTotals(month, tagId);

  return (
    <HeroCard>
      <View style={styles.picker}>
        <AppText
          role="heading"
          variant="label"
          color="onHeroSecondary"
          style={styles.month}
        >
          {formatMonthTitle(formatters, month)}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          color="onHero"
          label={t('billing.consumption.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          color="onHero"
          label={t('billing.consumption.nextMonth')}
          isDisabled={month >= getCurrentMonth()}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <HeroAmount cents={totalCents} />
      <MonthChart
        totals={totals}
        selectedMonth={month}
        onSelect={onMonthChange}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the buttons' icons with the card's padding.
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.m,
    marginRight: -spacing.l,
    marginBottom: -spacing.xs,
  },
  month: { flex: 1 },
});
