// A session that has not closed: its timer, its terms and the Exit button.

import { useNavigation } from '@react-navigation/native';
import { isStayRunning } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { getParkingPhase } from '../../helpers/parkingDisplay';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useParkingExit } from '../../hooks/useParkingExit';
import { useSessionPolling } from '../../hooks/useParkingSync';
import { useSessionStatus } from '../../hooks/useSession';
import type { TrackedSession } from '../../stores/parkingStore';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import FooterNotices from '../FooterNotices';
import Screen from '../Screen';
import CarParkTerms from './CarParkTerms';
import IntercomButton from './IntercomButton';
import SessionBanner from './SessionBanner';
import StayMeterCard from './StayMeterCard';

interface OpenSessionProps {
  tracked: TrackedSession;
  /** Exit has just replaced Enter, under a finger that may tap again. */
  isAfterEntry?: boolean;
}

export default function OpenSession({
  tracked,
  isAfterEntry = false,
}: OpenSessionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, queuedExit } = tracked;
  const exit = useParkingExit(session);
  const isSignedIn = useSessionStatus() === 'signed_in';
  const isConnected = useIsOnline() && isSignedIn;
  const isExitGuarded = useDoubleTapGuard(isAfterEntry);
  useSessionPolling();

  const phase =
    exit.isSending && isConnected ? 'exiting' : getParkingPhase(tracked);
  const isOpening = phase === 'exiting' && isConnected;
  // With an expired sign-in, Exit queues the press and then gives way to Sign in.
  const canExit = isStayRunning(session) && (isSignedIn || !queuedExit);
  const footer = (
    <>
      <FooterNotices>
        <SessionBanner phase={phase} failureReason={session.failureReason} />
        <ErrorBanner error={exit.error} />
      </FooterNotices>
      {(phase !== 'parked' || !isConnected || !!exit.error) && (
        <IntercomButton phone={session.carPark.intercomPhone} />
      )}
      {!canExit && !isSignedIn && (
        <Button
          label={t('parking.signIn')}
          onPress={() => navigation.navigate('SignIn', { shouldGoBack: true })}
        />
      )}
      {canExit && (
        <Button
          label={t(isOpening ? 'parking.opening' : 'parking.exit')}
          isLoading={isOpening || exit.isConfirming}
          isDisabled={isExitGuarded}
          onPress={exit.pressExit}
        />
      )}
    </>
  );

  return (
    <Screen title={toDisplayCase(session.carPark.name)} footer={footer}>
      {phase !== 'entry_failed' && (
        <StayMeterCard session={session} phase={phase} />
      )}
      <CarParkTerms carPark={session.carPark} />
    </Screen>
  );
}
