// The vehicles stored on this phone.

import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import VehicleCard from '../../components/vehicles/VehicleCard';
import { useVehicles } from '../../hooks/useVehicles';

export default function VehiclesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicles } = useVehicles();

  return (
    <Screen
      title={t('trips.vehicles.title')}
      footer={
        <Button
          label={t('trips.vehicles.add')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      }
    >
      {vehicles.length === 0 && (
        <EmptyState
          icon={Car}
          title={t('trips.vehicles.emptyTitle')}
          message={t('trips.vehicles.emptyMessage')}
        />
      )}
      {vehicles.map(vehicle => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() =>
            navigation.navigate('VehicleForm', { vehicleId: vehicle.id })
          }
        />
      ))}
    </Screen>
  );
}
