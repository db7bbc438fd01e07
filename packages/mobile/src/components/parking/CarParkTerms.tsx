// A car park's tariff, height limit and intercom number.

import { formatPhone, type CarParkSnapshot } from '@voiela/shared';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { dialPhoneNumber } from '../../helpers/openLink';
import { formatHeight } from '../../helpers/placeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import ListRow from '../ListRow';
import Section from '../Section';
import TariffSteps from './TariffSteps';

interface CarParkTermsProps {
  carPark: CarParkSnapshot;
}

export default function CarParkTerms({
  carPark: { tariffSteps, maxHeightCm, intercomPhone },
}: CarParkTermsProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const height =
    maxHeightCm === null
      ? t('parking.notPublished')
      : formatHeight(maxHeightCm, language);

  return (
    <>
      <Section title={t('parking.tariffSection')} hasGap>
        <TariffSteps steps={tariffSteps} />
        <AppText variant="caption" color="secondary">
          {t('parking.tariffNote')}
        </AppText>
      </Section>
      <Section title={t('parking.detailsSection')}>
        <ListRow
          icon={MoveVertical}
          title={t('parking.maxHeight')}
          value={height}
        />
        {intercomPhone ? (
          <ListRow
            icon={Phone}
            title={t('parking.intercom')}
            value={formatPhone(intercomPhone)}
            onPress={() => dialPhoneNumber(intercomPhone)}
          />
        ) : (
          <ListRow
            icon={Phone}
            title={t('parking.intercom')}
            value={t('parking.intercomAtBarrier')}
          />
        )}
      </Section>
    </>
  );
}
