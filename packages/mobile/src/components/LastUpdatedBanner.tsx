// Says when cached data was loaded, while offline or after a failed refresh.

import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../helpers/errors';
import { NO_BREAK_SPACE } from '../helpers/formatters';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOnline } from '../hooks/useIsOnline';
import Banner from './Banner';

interface LastUpdatedBannerProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'error'>;
}

export default function LastUpdatedBanner({ query }: LastUpdatedBannerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOffline = !useIsOnline() || query.error instanceof NetworkError;
  if (!query.dataUpdatedAt || (!isOffline && !query.error)) return null;

  const time = formatDateTime(query.dataUpdatedAt).replace(
    / /g,
    NO_BREAK_SPACE
  );
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t(isOffline ? 'common.offlineSince' : 'common.staleSince', {
        time,
      })}
    />
  );
}
