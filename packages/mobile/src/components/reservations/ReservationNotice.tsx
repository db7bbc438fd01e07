// Explains why a reservation has no access code.

import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { ReservationEntry } from '../../stores/reservationsStore';
import AppText from '../AppText';
import Banner from '../Banner';

interface ReservationNoticeProps {
  entry: ReservationEntry;
}

export default function ReservationNotice({ entry }: ReservationNoticeProps) {
  const { t } = useTranslation();
  const { state, cancellationReason, refusalMessage } = entry.reservation;

  if (state === 'pending') {
    return (
      <Banner
        tone="warning"
        icon={Clock}
        message={t(
          entry.unacknowledgedQuoteId
            ? 'reservations.unacknowledgedNotice'
            : 'reservations.pendingNotice'
        )}
      />
    );
  }
  if (!cancellationReason) return null;
  return (
    <>
      {cancellationReason !== 'user' && (
        <Banner
          tone="error"
          message={
            refusalMessage ??
            t(`reservations.cancellationNotices.${cancellationReason}`)
          }
        />
      )}
      <AppText>{t('reservations.nothingDue')}</AppText>
    </>
  );
}
