// Explains why "Near me" asks for an address.

import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../../context/deviceServices';
import Banner from '../Banner';

interface PositionFailureBannerProps {
  failure: 'denied' | 'unavailable';
}

export default function PositionFailureBanner({
  failure,
}: PositionFailureBannerProps) {
  const { t } = useTranslation();
  const { openSystemSettings, reportError } = getDevice();
  const settingsAction = {
    label: t('places.search.openSettings'),
    onPress: () => void openSystemSettings().catch(reportError),
  };
  return (
    <Banner
      icon={LocateOff}
      message={t(`places.search.positionFailures.${failure}`)}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
