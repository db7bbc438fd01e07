import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';

export default function MapSearchScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Map')}>{null}</Screen>;
}
