// Says why Enter is disabled, or that the driver is close enough.

import { MAX_ENTRY_DISTANCE_M } from '@voiela/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../context/deviceServices';
import type { EntryEligibility } from '../../hooks/useEntryEligibility';
import { useFormatters } from '../../hooks/useFormatters';
import Banner from '../Banner';

/** formatDistance rounds to 10 m, and would show 302 m as the limit itself. */
const MIN_REFUSED_DISTANCE_M = MAX_ENTRY_DISTANCE_M + 10;

interface EligibilityBannerProps {
  eligibility: EntryEligibility;
}

export default function EligibilityBanner({
  eligibility: { blocker, distanceM, accuracyM },
}: EligibilityBannerProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const limit = formatDistance(MAX_ENTRY_DISTANCE_M);
  const distance = formatDistance(
    blocker ? Math.max(distanceM, MIN_REFUSED_DISTANCE_M) : distanceM
  );

  switch (blocker) {
    case null:
      return (
        <Banner
          tone="success"
          message={t('parking.entryReady', { distance })}
          announcementKey="ready"
        />
      );
    case 'locating':
      return (
        <Banner
          icon={LocateFixed}
          message={t('parking.entryBlockers.locating')}
        />
      );
    case 'position_denied':
    case 'position_imprecise':
      return (
        <Banner
          tone="warning"
          message={t(`parking.entryBlockers.${blocker}`, {
            limit,
            accuracy: formatDistance(accuracyM),
          })}
          announcementKey={blocker}
          action={{
            label: t('parking.openSettings'),
            onPress: () => void getDevice().openSystemSettings(),
          }}
        />
      );
    case 'offline':
    case 'position_unavailable':
    case 'too_far_from_car_park':
      return (
        <Banner
          tone="warning"
          message={t(`parking.entryBlockers.${blocker}`, { distance, limit })}
          announcementKey={blocker}
        />
      );
    default:
      return <Banner tone="warning" message={t(`errors.${blocker}`)} />;
  }
}
