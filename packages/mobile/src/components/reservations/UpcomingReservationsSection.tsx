// The pending and confirmed reservations, and the way to the partner's car parks.

import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import {
  useReservationEntries,
  useReservationSync,
} from '../../hooks/useReservations';
import Banner from '../Banner';
import ListRow from '../ListRow';
import Section from '../Section';
import ReservationRow from './ReservationRow';

export default function UpcomingReservationsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isError, isSuccess, refetch } = useReservationSync({
    notifyOnChangeProps: ['status'],
  });
  const { upcomingEntries } = useReservationEntries();
  const isEmpty = isSuccess && upcomingEntries.length === 0;

  return (
    <>
      <Section title={t('reservations.upcomingSection')}>
        {upcomingEntries.map(entry => (
          <ReservationRow key={entry.reservation.id} entry={entry} />
        ))}
        <ListRow
          icon={CalendarPlus}
          title={t('reservations.formTitle')}
          subtitle={isEmpty ? t('reservations.noUpcoming') : undefined}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Map',
              params: { kind: 'partner_parking' },
            })
          }
        />
      </Section>
      {isError && (
        <Banner
          tone="warning"
          message={t('reservations.syncFailed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
