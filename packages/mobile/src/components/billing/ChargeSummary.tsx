// A charge's amount and status, with the reason if it is not to be paid.

import { formatChargeTitle, type Charge } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Card from '../Card';
import ChargeStatusLabel from './ChargeStatusLabel';

interface ChargeSummaryProps {
  charge: Charge;
}

export default function ChargeSummary({ charge }: ChargeSummaryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <AppText variant="strong">{formatChargeTitle(charge)}</AppText>
      <AppText variant="hero" isNumeric>
        {formatMoney(charge.amountCents)}
      </AppText>
      <ChargeStatusLabel charge={charge} />
      {charge.billingStatus !== 'invoiced' && (
        <AppText variant="caption" color="secondary">
          {t(`billing.charge.explanation.${charge.billingStatus}`)}
        </AppText>
      )}
    </Card>
  );
}
