// A running stay's timer and cost.

import type { ParkingSession } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatTimer, type ParkingPhase } from '../../helpers/parkingDisplay';
import { useFormatters } from '../../hooks/useFormatters';
import { useStayMeter } from '../../hooks/useParkingSessions';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import HeroCard from '../HeroCard';

interface StayMeterCardProps {
  session: ParkingSession;
  phase: ParkingPhase;
}

export default function StayMeterCard({ session, phase }: StayMeterCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatDateTime } = useFormatters();
  const { durationMs, costCents } = useStayMeter(session);
  const figures = [
    { label: t('parking.runningCost'), value: formatMoney(costCents) },
    { label: t('parking.vehicle'), value: session.plate },
  ];

  return (
    <HeroCard>
      <AppText variant="label" color="onHeroSecondary">
        {t(`parking.phases.${phase}`)}
      </AppText>
      <AppText role="timer" variant="hero" color="onHero" isNumeric>
        {formatTimer(durationMs)}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary">
        {t('parking.since', { time: formatDateTime(session.startedAt) })}
      </AppText>
      <View style={[styles.figures, { borderTopColor: colors.heroInset }]}>
        {figures.map(({ label, value }) => (
          <View key={label}>
            <AppText variant="caption" color="onHeroSecondary">
              {label}
            </AppText>
            <AppText variant="heading" color="onHero">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.m,
    marginTop: spacing.m,
    paddingTop: spacing.l,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
