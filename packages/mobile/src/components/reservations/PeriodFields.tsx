// The arrival and departure of a booking.

import {
  MAX_RESERVATION_DURATION_MS,
  MAX_RESERVATION_LEAD_TIME_MS,
  MIN_RESERVATION_DURATION_MS,
} from '@voiela/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReservationBooking } from '../../hooks/useReservationBooking';
import DateField from '../DateField';

interface PeriodFieldsProps {
  booking: ReservationBooking;
}

export default function PeriodFields({ booking }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const [mountTimeMs] = useState(Date.now);
  const startMs = Date.parse(booking.period.from);
  return (
    <View>
      <DateField
        mode="datetime"
        title={t('reservations.from')}
        value={new Date(startMs)}
        minimumDate={new Date(mountTimeMs)}
        maximumDate={new Date(mountTimeMs + MAX_RESERVATION_LEAD_TIME_MS)}
        onChange={booking.setFrom}
      />
      <DateField
        mode="datetime"
        title={t('reservations.to')}
        value={new Date(booking.period.to)}
        minimumDate={new Date(startMs + MIN_RESERVATION_DURATION_MS)}
        maximumDate={new Date(startMs + MAX_RESERVATION_DURATION_MS)}
        onChange={booking.setTo}
      />
    </View>
  );
}
