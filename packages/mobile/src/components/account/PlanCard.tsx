// One subscription plan: name, description and fee.

import type { Plan } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';

interface PlanCardProps {
  plan: Plan;
}

export default function PlanCard({ plan }: PlanCardProps) {
  const { t } = useTranslation();
  const { formatMoney, language } = useFormatters();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {plan.name[language]}
      </AppText>
      <AppText color="secondary">{plan.description[language]}</AppText>
      <View style={styles.fee}>
        <AppText variant="title" color="action">
          {formatMoney(plan.feeCents)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t(`accounts.plans.feeKind.${plan.feeKind}`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fee: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.s,
    marginTop: spacing.s,
  },
});
