// A reservation in a list. A swipe cancels an upcoming one, or deletes a past one.

import { useNavigation } from '@react-navigation/native';
import { isReservationUpcoming } from '@voiela/shared';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../helpers/reservationDisplay';
import { useCancelReservation } from '../../hooks/useCancelReservation';
import { useFormatters } from '../../hooks/useFormatters';
import { useHideReservation } from '../../hooks/useReservations';
import type { ReservationEntry } from '../../stores/reservationsStore';
import Banner from '../Banner';
import ListRow from '../ListRow';
import StatusLabel from '../StatusLabel';
import SwipeRow from '../SwipeRow';
import ReservationStatusLabel from './ReservationStatusLabel';

interface ReservationRowProps {
  entry: ReservationEntry;
}

export default function ReservationRow({ entry }: ReservationRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { canCancel, isCancelling, errorMessage, requestCancellation } =
    useCancelReservation(entry);
  const { reservation } = entry;
  const hideReservation = useHideReservation(reservation.id);

  const row = (
    <ListRow
      title={reservation.place.name}
      subtitle={formatPeriod(reservation, formatters)}
      amount={formatters.formatMoney(reservation.priceCents)}
      isAmountStruck={reservation.state === 'cancelled'}
      onPress={() =>
        navigation.navigate('Reservation', { reservationId: reservation.id })
      }
    >
      {isCancelling ? (
        <StatusLabel label={t('reservations.cancelling')} tone="warning" />
      ) : (
        <ReservationStatusLabel reservation={reservation} />
      )}
    </ListRow>
  );
  if (!isReservationUpcoming(reservation)) {
    return (
      <SwipeRow actionLabel={t('common.delete')} onAction={hideReservation}>
        {row}
      </SwipeRow>
    );
  }
  return (
    <>
      {canCancel ? (
        <SwipeRow
          actionLabel={t('common.cancel')}
          actionIcon={CalendarX}
          onAction={requestCancellation}
        >
          {row}
        </SwipeRow>
      ) : (
        row
      )}
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
    </>
  );
}
