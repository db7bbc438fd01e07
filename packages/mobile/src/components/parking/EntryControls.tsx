// The Enter button, under the outcome of the last press or what prevents one.

import type { CarParkSnapshot } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import type { ParkingEntry } from '../../hooks/useParkingEntry';
import Banner from '../Banner';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import FooterNotices from '../FooterNotices';
import EligibilityBanner from './EligibilityBanner';
import IntercomButton from './IntercomButton';

interface EntryControlsProps {
  entry: ParkingEntry;
  carPark: CarParkSnapshot;
}

export default function EntryControls({ entry, carPark }: EntryControlsProps) {
  const { t } = useTranslation();
  const { eligibility, isSending, isUnconfirmed, failureReason, error } = entry;
  const isBlocked = eligibility.blocker !== null;
  const hasProblem = isUnconfirmed || !!failureReason || !!error;
  const isEligibilityShown =
    !isSending && !isUnconfirmed && (isBlocked || !hasProblem);

  return (
    <>
      <FooterNotices>
        {isUnconfirmed && (
          <Banner tone="warning" message={t('parking.entryUnconfirmed')} />
        )}
        {failureReason && (
          <Banner
            tone="error"
            message={t(`parking.failures.${failureReason}`)}
          />
        )}
        <ErrorBanner error={error} />
        {isEligibilityShown && <EligibilityBanner eligibility={eligibility} />}
      </FooterNotices>
      {hasProblem && <IntercomButton phone={carPark.intercomPhone} />}
      <Button
        label={t(isSending ? 'parking.opening' : 'parking.enter')}
        isLoading={isSending}
        isDisabled={isBlocked || isUnconfirmed}
        onPress={entry.pressEnter}
      />
    </>
  );
}
