// A trip's total as a large figure, marked "at least" if a toll is not known.

import type { TripTotals } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';

interface TotalAmountProps {
  totals: TripTotals;
}

export default function TotalAmount({ totals }: TotalAmountProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View style={styles.amount}>
      {!totals.isComplete && (
        <AppText variant="caption" color="secondary">
          {t('trips.costs.atLeastLabel')}
        </AppText>
      )}
      <AppText variant="heading" isNumeric>
        {formatMoney(totals.totalCents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' } });
