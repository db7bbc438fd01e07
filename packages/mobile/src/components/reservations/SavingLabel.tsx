// The saving on the public rate, or nothing if there is none.

import { computeSaving, type ReservationPrices } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';

interface SavingLabelProps {
  prices: ReservationPrices;
}

export default function SavingLabel({ prices }: SavingLabelProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const saving = computeSaving(prices);
  if (!saving) return null;
  const { cents, percent } = saving;
  return (
    <AppText variant="label" color="success">
      {t(
        percent > 0 ? 'reservations.savingWithPercent' : 'reservations.saving',
        { amount: formatMoney(cents), percent }
      )}
    </AppText>
  );
}
