// Reservation detail, read from the phone's own copy.

import type { StaticScreenProps } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ReservationView from '../../components/reservations/ReservationView';
import Screen from '../../components/Screen';
import { useReservationEntry } from '../../hooks/useReservations';

type ReservationScreenProps = StaticScreenProps<{ reservationId: string }>;

export default function ReservationScreen({ route }: ReservationScreenProps) {
  const { t } = useTranslation();
  const entry = useReservationEntry(route.params.reservationId);
  if (entry) return <ReservationView entry={entry} />;
  return (
    <Screen title={t('reservations.detailTitle')}>
      <EmptyState
        icon={CalendarX}
        title={t('reservations.missingTitle')}
        message={t('reservations.missingMessage')}
      />
    </Screen>
  );
}
