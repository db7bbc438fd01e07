import { MINUTE_MS } from '@voiela/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceFormatContext } from '../helpers/placeFormatters';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

/** `now` advances each minute, so that a charger's status expires on screen. */
export function usePlaceFormatContext(): PlaceFormatContext {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const timeMs = useCurrentTime(MINUTE_MS);
  return useMemo(
    () => ({ ...formatters, t, now: new Date(timeMs) }),
    [formatters, t, timeMs]
  );
}
