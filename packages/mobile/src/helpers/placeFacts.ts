import type { Place } from '@voiela/shared';
import {
  formatHeight,
  formatPower,
  type PlaceFormatContext,
} from './placeFormatters';

interface PlaceFact {
  value: string;
  label: string;
}

/** Returns the headline figures of `place` that its source publishes. */
export function getPlaceFacts(
  { details }: Place,
  context: PlaceFormatContext
): PlaceFact[] {
  const { t, formatNumber, language } = context;
  const facts: PlaceFact[] = [];

  if ('maxSavingPercent' in details && details.maxSavingPercent) {
    facts.push({
      value: t('places.partner.saving', { percent: details.maxSavingPercent }),
      label: t('places.facts.maxSaving'),
    });
  }
  if ('capacity' in details && details.capacity) {
    facts.push({
      value: formatNumber(details.capacity),
      label: t('places.facts.capacity', { count: details.capacity }),
    });
  }
  if ('maxPowerKw' in details && details.maxPowerKw) {
    facts.push({
      value: formatPower(details.maxPowerKw, context),
      label: t('places.facts.maxPower'),
    });
  }
  if ('evPoints' in details) {
    facts.push({
      value: formatNumber(details.evPoints),
      label: t('places.facts.evPoints', { count: details.evPoints }),
    });
  }
  if (details.maxHeightCm) {
    facts.push({
      value: formatHeight(details.maxHeightCm, language),
      label: t('places.facts.maxHeight'),
    });
  }
  return facts;
}
