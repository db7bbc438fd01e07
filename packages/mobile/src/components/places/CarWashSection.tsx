// The types of wash that a car wash offers.

import type { CarWashDetails } from '@voiela/shared';
import CarFront from 'lucide-react-native/icons/car-front';
import SprayCan from 'lucide-react-native/icons/spray-can';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';
import Section from '../Section';

const ICON_BY_WASH_TYPE = { automatic: CarFront, self_service: SprayCan };

interface CarWashSectionProps {
  details: CarWashDetails;
}

export default function CarWashSection({ details }: CarWashSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('places.carWash.types')}>
      {details.washTypes.map(type => (
        <ListRow
          key={type}
          icon={ICON_BY_WASH_TYPE[type]}
          title={t(`places.washTypes.${type}`)}
        />
      ))}
      {details.washTypes.length === 0 && (
        <ListRow title={t('places.carWash.typeUnknown')} />
      )}
    </Section>
  );
}
