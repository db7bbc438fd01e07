// One vehicle in the list: its picture, name and cost properties.

import type { Vehicle } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';
import StatusLabel from '../StatusLabel';
import VehiclePicture from './VehiclePicture';

interface VehicleCardProps {
  vehicle: Vehicle;
  onPress: () => void;
}

export default function VehicleCard({ vehicle, onPress }: VehicleCardProps) {
  const { t } = useTranslation();
  const { formatVehicle } = useTripFormatters();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.body}>
        <AppText variant="strong">{vehicle.name}</AppText>
        <AppText variant="caption" color="secondary">
          {formatVehicle(vehicle)}
        </AppText>
        {!!vehicle.plate && (
          <AppText variant="caption" color="secondary">
            {vehicle.plate}
          </AppText>
        )}
        {vehicle.isDefault && (
          <StatusLabel label={t('trips.vehicles.default')} tone="action" />
        )}
      </View>
      <VehiclePicture
        vehicleClass={vehicle.vehicleClass}
        isHighlighted={vehicle.isDefault}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  body: { flex: 1, gap: 2 },
});
