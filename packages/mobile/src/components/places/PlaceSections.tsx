// The sections of Place detail, which depend on the kind of place.

import type { Place } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import Banner from '../Banner';
import CarParkSections from './CarParkSections';
import CarWashSection from './CarWashSection';
import EvSections from './EvSections';
import FuelPriceSection from './FuelPriceSection';
import FuelServiceSection from './FuelServiceSection';
import OpeningHoursSection from './OpeningHoursSection';
import PlaceFacts from './PlaceFacts';

interface PlaceSectionsProps {
  place: Place;
}

export default function PlaceSections({ place }: PlaceSectionsProps) {
  const { t } = useTranslation();
  const { openingHours, isAccessRestricted } = place.details;
  return (
    <>
      {isAccessRestricted && (
        <Banner tone="warning" message={t('places.accessRestrictedNotice')} />
      )}
      <PlaceFacts place={place} />
      {place.kind === 'fuel' && <FuelPriceSection details={place.details} />}
      {place.kind === 'ev' && <EvSections place={place} />}
      {place.kind === 'car_wash' && <CarWashSection details={place.details} />}
      {(place.kind === 'car_park' || place.kind === 'partner_parking') && (
        <CarParkSections place={place} />
      )}
      {openingHours && <OpeningHoursSection openingHours={openingHours} />}
      {place.kind === 'fuel' && (
        <FuelServiceSection services={place.details.services} />
      )}
    </>
  );
}
