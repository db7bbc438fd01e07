// Tells the driver what has happened to an open session, and what to do next.

import type { SessionFailureReason } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import type { ParkingPhase } from '../../helpers/parkingDisplay';
import { useSessionStatus } from '../../hooks/useSession';
import Banner from '../Banner';

interface SessionBannerProps {
  phase: ParkingPhase;
  failureReason: SessionFailureReason | null;
}

export default function SessionBanner({
  phase,
  failureReason,
}: SessionBannerProps) {
  const { t } = useTranslation();
  const isSignedIn = useSessionStatus() === 'signed_in';

  if (!isSignedIn) {
    return (
      <Banner
        tone="warning"
        message={t(
          phase === 'exit_queued'
            ? 'parking.exitQueuedSignedOut'
            : 'parking.signedOut'
        )}
      />
    );
  }
  switch (phase) {
    case 'entry_unconfirmed':
      return <Banner tone="warning" message={t('parking.entryUnconfirmed')} />;
    case 'exit_queued':
      return <Banner tone="warning" message={t('parking.exitQueued')} />;
    case 'exit_expired':
      return <Banner tone="warning" message={t('parking.exitExpired')} />;
    case 'entry_failed':
    case 'exit_failed':
      return (
        <Banner
          tone="error"
          message={t(`parking.failures.${failureReason ?? 'no_response'}`)}
        />
      );
    case 'parked':
    case 'exiting':
    case 'closed':
      return null;
  }
}
