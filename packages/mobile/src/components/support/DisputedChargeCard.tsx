// The charge that a ticket disputes.

import type { DisputedCharge } from '@voiela/shared';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Card from '../Card';
import SplitRow from '../SplitRow';

interface DisputedChargeCardProps {
  charge: DisputedCharge;
}

export default function DisputedChargeCard({
  charge,
}: DisputedChargeCardProps) {
  const { formatDate, formatMoney, formatTime } = useFormatters();
  return (
    <Card>
      <SplitRow
        trailing={
          <AppText variant="heading" isNumeric>
            {formatMoney(charge.amountCents)}
          </AppText>
        }
      >
        <AppText variant="strong">{charge.label}</AppText>
        <AppText variant="caption" color="secondary">
          {formatDate(charge.occurredAt)} · {formatTime(charge.occurredAt)}
        </AppText>
      </SplitRow>
    </Card>
  );
}
