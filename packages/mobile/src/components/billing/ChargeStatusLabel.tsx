// A charge's invoice, credit note or reason for having neither.

import type { BillingStatus, Charge } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import StatusLabel, { type StatusTone } from '../StatusLabel';

const TONE_BY_STATUS: Record<BillingStatus, StatusTone> = {
  pending: 'action',
  invoiced: 'secondary',
  held: 'warning',
  cancelled: 'success',
  credited: 'success',
};

interface ChargeStatusLabelProps {
  charge: Charge;
}

export default function ChargeStatusLabel({ charge }: ChargeStatusLabelProps) {
  const { t } = useTranslation();
  const number = (charge.creditNote ?? charge.invoice)?.number;
  return (
    <StatusLabel
      tone={TONE_BY_STATUS[charge.billingStatus]}
      label={t(`billing.charge.status.${charge.billingStatus}`, { number })}
    />
  );
}
