// A reservation's times, vehicle and price.

import type { Reservation } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHeight } from '../../helpers/placeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import ListRow from '../ListRow';
import SavingLabel from './SavingLabel';

interface ReservationTermRowsProps {
  reservation: Reservation;
}

export default function ReservationTermRows({
  reservation,
}: ReservationTermRowsProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatMoney, language } = useFormatters();
  const { from, to, plate, place, state, accessCode, priceCents } = reservation;
  const isCancelled = state === 'cancelled';
  const formatInstant = (instant: string) =>
    `${formatDay(instant)}, ${formatTime(instant)}`;

  return (
    <View>
      <ListRow title={t('reservations.from')} value={formatInstant(from)} />
      <ListRow title={t('reservations.to')} value={formatInstant(to)} />
      <ListRow title={t('reservations.vehicle')} value={plate} />
      {place.maxHeightCm !== null && (
        <ListRow
          title={t('reservations.maxHeight')}
          value={formatHeight(place.maxHeightCm, language)}
        />
      )}
      {/* A driver who leaves late still needs the code. */}
      {state === 'completed' && !!accessCode && (
        <ListRow title={t('reservations.accessCode')} amount={accessCode} />
      )}
      <ListRow
        title={t(
          state === 'confirmed'
            ? 'reservations.payAtCarPark'
            : 'reservations.price'
        )}
        amount={formatMoney(priceCents)}
        isAmountStruck={isCancelled}
      >
        {!isCancelled && <SavingLabel prices={reservation} />}
      </ListRow>
    </View>
  );
}
