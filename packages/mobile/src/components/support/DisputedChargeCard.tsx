// The charge that a ticket disputes.

import type { DisputedCharge } from '@voiela/shared';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';

interface DisputedChargeCardProps {
  charge: DisputedCharge;
}

export default function DisputedChargeCard({
  charge,
}: DisputedChargeCardProps) {
  const { formatDate, formatMoney, formatTime } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <AppText variant="strong">{charge.label}</AppText>
        <AppText variant="caption" color="secondary">
          {formatDate(charge.occurredAt)} · {formatTime(charge.occurredAt)}
        </AppText>
      </View>
      <AppText variant="heading" isNumeric>
        {formatMoney(charge.amountCents)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  body: { flex: 1, gap: 2 },
});
