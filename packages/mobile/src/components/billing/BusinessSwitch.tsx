// Marks a charge as business. It changes at once, and changes back if the save fails.

import type { Charge } from '@voiela/shared';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { useSaveBusinessFlag } from '../../hooks/useConsumption';
import ChoiceCard from '../ChoiceCard';
import ErrorBanner from '../ErrorBanner';

interface BusinessSwitchProps {
  month: string;
  charge: Charge;
}

export default function BusinessSwitch({ month, charge }: BusinessSwitchProps) {
  const { t } = useTranslation();
  const mutation = useSaveBusinessFlag(month, charge.id);
  const isBusiness = mutation.isPending
    ? mutation.variables
    : charge.isBusiness;

  return (
    <>
      <ChoiceCard
        role="switch"
        icon={Briefcase}
        title={t('billing.charge.business')}
        subtitle={t('billing.charge.businessHint')}
        isSelected={isBusiness}
        onPress={() => mutation.mutate(!isBusiness)}
      />
      <ErrorBanner error={mutation.error} />
    </>
  );
}
