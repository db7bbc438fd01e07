// Explains how a partner car park is reserved, entered and paid.

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';
import Section from '../Section';

const STEPS = [
  { name: 'reserve', icon: CalendarCheck },
  { name: 'enter', icon: KeyRound },
  { name: 'pay', icon: CreditCard },
] as const;

export default function ReservationSteps() {
  const { t } = useTranslation();
  return (
    <Section title={t('reservations.steps.title')}>
      {STEPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`reservations.steps.${name}.title`)}
          subtitle={t(`reservations.steps.${name}.detail`)}
        />
      ))}
    </Section>
  );
}
