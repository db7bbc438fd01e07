// The Trips tab's way to the vehicles.

import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../hooks/useVehicles';
import ListRow from '../ListRow';
import Section from '../Section';

export default function VehiclesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useVehicles().vehicles.map(vehicle => vehicle.name);
  return (
    <Section title={t('trips.vehicles.sectionTitle')}>
      <ListRow
        icon={Car}
        title={t('trips.vehicles.title')}
        subtitle={names.join(', ') || t('trips.vehicles.emptyMessage')}
        onPress={() => navigation.navigate('Vehicles')}
      />
    </Section>
  );
}
