// A parking session after Enter: the timer and Exit, then the summary.

import type { StaticScreenProps } from '@react-navigation/native';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import OpenSession from '../../components/parking/OpenSession';
import StaySummary from '../../components/parking/StaySummary';
import Screen from '../../components/Screen';
import {
  useMarkSummarySeen,
  useTrackedSession,
} from '../../hooks/useParkingSessions';

type ParkingSessionScreenProps = StaticScreenProps<{
  sessionId: string;
  isAfterEntry?: boolean;
}>;

export default function ParkingSessionScreen({
  route,
}: ParkingSessionScreenProps) {
  const { t } = useTranslation();
  const tracked = useTrackedSession(route.params.sessionId);
  useMarkSummarySeen(tracked?.session);

  if (!tracked) {
    return (
      <Screen title={t('parking.title')}>
        <EmptyState
          icon={SquareParking}
          title={t('parking.missingTitle')}
          message={t('parking.missingMessage')}
        />
      </Screen>
    );
  }
  return tracked.session.state === 'closed' ? (
    <StaySummary session={tracked.session} />
  ) : (
    <OpenSession tracked={tracked} isAfterEntry={route.params.isAfterEntry} />
  );
}
