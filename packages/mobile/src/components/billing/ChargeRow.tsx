// One passage or stay. An amount that is not in the total is struck through.

import {
  formatChargeTitle,
  getChargeTime,
  isChargePayable,
  type Charge,
} from '@voiela/shared';
import Route from 'lucide-react-native/icons/route';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import ListRow from '../ListRow';
import ChargeStatusLabel from './ChargeStatusLabel';

interface ChargeRowProps {
  charge: Charge;
  onPress: () => void;
}

export default function ChargeRow({ charge, onPress }: ChargeRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatTime } = useFormatters();
  const time = getChargeTime(charge);
  const details = [formatDay(time), formatTime(time)];
  if (charge.isBusiness) details.push(t('billing.charge.businessShort'));

  return (
    <ListRow
      icon={charge.kind === 'toll' ? Route : SquareParking}
      title={formatChargeTitle(charge)}
      subtitle={details.join(' · ')}
      amount={formatMoney(charge.amountCents)}
      isAmountStruck={!isChargePayable(charge)}
      onPress={onPress}
    >
      <ChargeStatusLabel charge={charge} />
    </ListRow>
  );
}
