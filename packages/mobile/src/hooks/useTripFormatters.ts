import { useTranslation } from 'react-i18next';
import { createTripFormatters } from '../helpers/tripDisplay';
import { useFormatters } from './useFormatters';

export function useTripFormatters() {
  const { t } = useTranslation();
  return createTripFormatters(t, useFormatters());
}
