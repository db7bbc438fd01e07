// The cheapest fuel stations along a route, or its fast chargers.

import type { UseQueryResult } from '@tanstack/react-query';
import type { TripStopsResponse } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { formatFuelPrice } from '../../helpers/placeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import QueryView from '../QueryView';
import Section from '../Section';
import StopRow from './StopRow';

interface StopsSectionProps {
  query: UseQueryResult<TripStopsResponse>;
  isElectric: boolean;
}

export default function StopsSection({ query, isElectric }: StopsSectionProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();

  function getCaption({
    items,
    grade,
    motorwayPriceMilliEuro,
  }: TripStopsResponse): string {
    if (items.length === 0) {
      return t(isElectric ? 'trips.stops.noCharger' : 'trips.stops.noStation');
    }
    if (!grade) return t('trips.stops.chargersCaption');
    const gradeName = t(`places.grades.${grade}`);
    if (motorwayPriceMilliEuro === null) return gradeName;
    return t('trips.stops.motorwayPrice', {
      grade: gradeName,
      price: formatFuelPrice(motorwayPriceMilliEuro, language),
    });
  }

  return (
    <Section
      title={t(
        isElectric ? 'trips.stops.chargersTitle' : 'trips.stops.fuelTitle'
      )}
    >
      <QueryView query={query}>
        {stops => (
          <>
            <AppText variant="caption" color="secondary">
              {getCaption(stops)}
            </AppText>
            {stops.items.map(stop => (
              <StopRow key={stop.id} stop={stop} />
            ))}
          </>
        )}
      </QueryView>
    </Section>
  );
}
