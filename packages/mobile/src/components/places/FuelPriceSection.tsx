// A station's price for each grade, with its update time.

import { isFuelPriceOutdated, type FuelDetails } from '@voiela/shared';
import { formatFuelPrice } from '../../helpers/placeFormatters';
import { usePlaceFormatContext } from '../../hooks/usePlaceFormatContext';
import ListRow from '../ListRow';
import Section from '../Section';
import StatusLabel from '../StatusLabel';

interface FuelPriceSectionProps {
  details: FuelDetails;
}

export default function FuelPriceSection({
  details: { fuelPrices, outOfStockGrades },
}: FuelPriceSectionProps) {
  const { t, now, language, formatDate, formatDateTime } =
    usePlaceFormatContext();

  return (
    <Section title={t('places.fuel.prices')}>
      {fuelPrices.map(price => {
        const isOutdated = isFuelPriceOutdated(price, now);
        // An old price can date from another year.
        const time = (isOutdated ? formatDate : formatDateTime)(
          price.updatedAt
        );
        return (
          <ListRow
            key={price.grade}
            title={t(`places.grades.${price.grade}`)}
            subtitle={t('places.fuel.updatedAt', { time })}
            amount={formatFuelPrice(price.priceMilliEuro, language)}
          >
            {isOutdated && (
              <StatusLabel label={t('places.fuel.outdated')} tone="warning" />
            )}
          </ListRow>
        );
      })}
      {outOfStockGrades.map(grade => (
        <ListRow key={grade} title={t(`places.grades.${grade}`)}>
          <StatusLabel label={t('places.fuel.outOfStock')} tone="error" />
        </ListRow>
      ))}
      {fuelPrices.length + outOfStockGrades.length === 0 && (
        <ListRow title={t('places.priceNotPublished')} />
      )}
    </Section>
  );
}
