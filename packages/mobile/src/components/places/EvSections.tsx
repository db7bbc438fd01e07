// A charging station's availability, connectors and price.

import type { EvPlace } from '@voiela/shared';
import Plug from 'lucide-react-native/icons/plug';
import {
  formatPower,
  getAvailabilityStatus,
} from '../../helpers/placeFormatters';
import { usePlaceFormatContext } from '../../hooks/usePlaceFormatContext';
import Banner from '../Banner';
import ListRow from '../ListRow';
import Section from '../Section';
import EvPriceRows from './EvPriceRows';

interface EvSectionsProps {
  place: EvPlace;
}

export default function EvSections({ place }: EvSectionsProps) {
  const context = usePlaceFormatContext();
  const { t, formatTime } = context;
  const status = getAvailabilityStatus(place, context);
  const { connectorGroups } = place.details;

  return (
    <>
      {status && place.availability && (
        <Banner
          tone={status.tone === 'success' ? 'success' : 'warning'}
          message={t('places.ev.statusAt', {
            status: status.label,
            time: formatTime(place.availability.updatedAt),
          })}
        />
      )}
      <Section title={t('places.ev.connectors')}>
        {connectorGroups.map(({ connector, pointCount, maxPowerKw }) => (
          <ListRow
            key={connector}
            icon={Plug}
            title={t(`places.connectors.${connector}`)}
            subtitle={t('places.ev.pointCount', { count: pointCount })}
            amount={maxPowerKw ? formatPower(maxPowerKw, context) : undefined}
            value={maxPowerKw ? undefined : t('places.ev.powerUnknown')}
          />
        ))}
        {connectorGroups.length === 0 && (
          <ListRow title={t('places.ev.connectorsUnknown')} />
        )}
      </Section>
      <Section title={t('places.ev.price')}>
        <EvPriceRows details={place.details} />
      </Section>
    </>
  );
}
