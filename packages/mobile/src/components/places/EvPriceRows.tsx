// The cost of charging: an itemized tariff, else the publisher's own text.

import type { EvDetails } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { openLink } from '../../helpers/openLink';
import { formatTariffAmount } from '../../helpers/placeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import ListRow from '../ListRow';

/** Some networks publish the address of their price list in place of a price. */
const WEB_URL_PATTERN = /^https?:\/\/\S+$/;

const TARIFF_COMPONENTS = [
  'perKwhMilli',
  'perChargingHourMilli',
  'perSessionMilli',
  'perIdleHourMilli',
] as const;

interface EvPriceRowsProps {
  details: EvDetails;
}

export default function EvPriceRows({
  details: { isFree, evTariff, evPrice },
}: EvPriceRowsProps) {
  const { t } = useTranslation();
  const { language, formatDuration } = useFormatters();
  if (isFree) return <ListRow title={t('places.free')} />;
  if (evPrice && WEB_URL_PATTERN.test(evPrice)) {
    return (
      <ListRow
        title={t('places.ev.priceOnWebsite')}
        subtitle={evPrice}
        onPress={() => openLink(evPrice)}
      />
    );
  }
  if (!evTariff)
    return <ListRow title={evPrice ?? t('places.priceNotPublished')} />;

  const notes = [
    evTariff.isStartingPrice && t('places.ev.startingPrice'),
    !evTariff.includesVat && t('places.ev.excludingVat'),
  ];
  const delayMinByComponent = {
    perKwhMilli: undefined,
    perChargingHourMilli: evTariff.chargingFeeDelayMin,
    perSessionMilli: undefined,
    perIdleHourMilli: evTariff.idleFeeDelayMin,
  };
  return TARIFF_COMPONENTS.map(component => {
    const amountMilli = evTariff[component];
    if (amountMilli === null) return null;
    const delayMin = delayMinByComponent[component];
    const delayNote =
      delayMin &&
      t('places.ev.feeDelay', { duration: formatDuration(delayMin) });
    return (
      <ListRow
        key={component}
        title={t(`places.ev.tariff.${component}`)}
        subtitle={[delayNote, ...notes].filter(Boolean).join(' · ')}
        amount={formatTariffAmount(amountMilli, evTariff.currency, language)}
      />
    );
  });
}
