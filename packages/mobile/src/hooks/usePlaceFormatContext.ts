import { MINUTE_MS } from '@voiela/shared';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceFormatContext } from '../helpers/placeFormatters';
import { useFormatters } from './useFormatters';

/** `now` advances each minute, so that a charger's status expires on screen. */
export function usePlaceFormatContext(): PlaceFormatContext {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return useMemo(() => ({ ...formatters, t, now }), [formatters, t, now]);
}
