// A car park's tag compatibility and tariff.

import type { CarParkPlace, PartnerParkingPlace } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import Banner from '../Banner';
import ListRow from '../ListRow';
import Section from '../Section';

interface CarParkSectionsProps {
  place: CarParkPlace | PartnerParkingPlace;
}

export default function CarParkSections({ place }: CarParkSectionsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (place.kind === 'partner_parking')
    return <Banner message={t('places.partner.notice')} />;

  const { isFree, tariffSteps, hasEntryButton } = place.details;
  const acceptedNotice = hasEntryButton ? 'button' : 'tagOnly';
  return (
    <>
      <Banner
        tone={place.tagCompatible ? 'success' : 'action'}
        message={t(
          `places.carPark.notices.${place.tagCompatible ? acceptedNotice : 'noTag'}`
        )}
      />
      <Section title={t('places.carPark.tariff')}>
        {isFree && <ListRow title={t('places.free')} />}
        {!isFree && tariffSteps.length === 0 && (
          <ListRow title={t('places.priceNotPublished')} />
        )}
        {!isFree &&
          tariffSteps.map(({ maxHours, priceCents }) => (
            <ListRow
              key={maxHours}
              title={t('places.carPark.upToHours', { hours: maxHours })}
              amount={formatMoney(priceCents)}
            />
          ))}
      </Section>
    </>
  );
}
