// The completed and cancelled reservations. The oldest show on request.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReservationEntries } from '../../hooks/useReservations';
import Button from '../Button';
import Section from '../Section';
import ReservationRow from './ReservationRow';

const COLLAPSED_ROW_COUNT = 3;

export default function PastReservationsSection() {
  const { t } = useTranslation();
  const { pastEntries } = useReservationEntries();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  if (pastEntries.length === 0) return null;

  return (
    <Section title={t('reservations.pastSection')}>
      {pastEntries.slice(0, rowLimit).map(entry => (
        <ReservationRow key={entry.reservation.id} entry={entry} />
      ))}
      {pastEntries.length > rowLimit && (
        <Button
          variant="plain"
          label={t('reservations.showAll', { total: pastEntries.length })}
          onPress={() => setRowLimit(Infinity)}
        />
      )}
    </Section>
  );
}
