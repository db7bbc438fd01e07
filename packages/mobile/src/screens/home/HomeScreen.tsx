import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';

export default function HomeScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Home')}>{null}</Screen>;
}
