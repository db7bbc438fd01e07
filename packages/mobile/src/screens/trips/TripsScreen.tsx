import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';

export default function TripsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Trips')}>{null}</Screen>;
}
