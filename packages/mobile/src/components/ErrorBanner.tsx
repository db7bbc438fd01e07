// Shows a failed action's translated error, or nothing if there is none.

import { useTranslation } from 'react-i18next';
import { translateError } from '../helpers/errors';
import Banner from './Banner';

interface ErrorBannerProps {
  error: unknown;
}

export default function ErrorBanner({ error }: ErrorBannerProps) {
  const { t } = useTranslation();
  return error ? (
    <Banner tone="error" message={translateError(t, error)} />
  ) : null;
}
