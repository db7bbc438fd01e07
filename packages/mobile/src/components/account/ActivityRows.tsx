// The Account tab's entries to Consumption, Invoices and Vehicles.

import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListRow from '../ListRow';

export default function ActivityRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <ListRow
        icon={ChartColumn}
        title={t('accounts.activity.consumption')}
        onPress={() => navigation.navigate('Consumption')}
      />
      <ListRow
        icon={ReceiptText}
        title={t('accounts.activity.invoices')}
        onPress={() => navigation.navigate('Invoices')}
      />
      <ListRow
        icon={Car}
        title={t('accounts.activity.vehicles')}
        onPress={() => navigation.navigate('Vehicles')}
      />
    </View>
  );
}
