// A car park's tag compatibility and tariff.

import type { CarParkPlace, PartnerParkingPlace } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import Banner from '../Banner';
import ListRow from '../ListRow';
import TariffSteps from '../parking/TariffSteps';
import ReservationSteps from '../reservations/ReservationSteps';
import Section from '../Section';

interface CarParkSectionsProps {
  place: CarParkPlace | PartnerParkingPlace;
}

export default function CarParkSections({ place }: CarParkSectionsProps) {
  const { t } = useTranslation();

  if (place.kind === 'partner_parking') return <ReservationSteps />;

  const { isFree, tariffSteps, hasEntryButton } = place.details;
  const hasTariff = !isFree && tariffSteps.length > 0;
  const acceptedNotice = hasEntryButton ? 'button' : 'tagOnly';
  return (
    <>
      <Banner
        tone={place.tagCompatible ? 'success' : 'action'}
        message={t(
          `places.carPark.notices.${place.tagCompatible ? acceptedNotice : 'noTag'}`
        )}
      />
      <Section title={t('places.carPark.tariff')} hasGap={hasTariff}>
        {isFree && <ListRow title={t('places.free')} />}
        {!isFree && tariffSteps.length === 0 && (
          <ListRow title={t('places.priceNotPublished')} />
        )}
        {hasTariff && <TariffSteps steps={tariffSteps} />}
      </Section>
    </>
  );
}
