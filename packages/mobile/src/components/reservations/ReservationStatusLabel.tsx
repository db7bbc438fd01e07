// A reservation's state, as a dot and a word.

import type { Reservation } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { getDisplayState } from '../../helpers/reservationDisplay';
import StatusLabel from '../StatusLabel';

const TONE_BY_STATE = {
  pending: 'warning',
  confirmed: 'success',
  completed: 'secondary',
  cancelled: 'secondary',
  failed: 'error',
} as const;

interface ReservationStatusLabelProps {
  reservation: Reservation;
}

export default function ReservationStatusLabel({
  reservation,
}: ReservationStatusLabelProps) {
  const { t } = useTranslation();
  const state = getDisplayState(reservation);
  return (
    <StatusLabel
      label={t(`reservations.states.${state}`)}
      tone={TONE_BY_STATE[state]}
    />
  );
}
