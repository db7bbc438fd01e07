// Replaces content that could not be loaded, with a Retry button.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { NetworkError, translateError } from '../helpers/errors';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={translateError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
