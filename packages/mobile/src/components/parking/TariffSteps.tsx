// A tariff's steps, side by side.

import type { TariffStep } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';

interface TariffStepsProps {
  steps: TariffStep[];
}

export default function TariffSteps({ steps }: TariffStepsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration, formatMoney } = useFormatters();
  const labels = steps.map(({ maxHours, priceCents }) => ({
    duration: formatDuration(maxHours * 60),
    price: formatMoney(priceCents),
  }));

  return (
    <View role="list" style={[styles.steps, { backgroundColor: colors.inset }]}>
      {labels.map(({ duration, price }) => (
        <View
          key={duration}
          role="listitem"
          accessible
          aria-label={t('parking.tariffStep', { duration, price })}
          style={styles.step}
        >
          <AppText variant="caption" color="secondary">
            {duration}
          </AppText>
          <AppText variant="label" isNumeric>
            {price}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.s,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.m,
    borderRadius: radii.m,
  },
  step: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
