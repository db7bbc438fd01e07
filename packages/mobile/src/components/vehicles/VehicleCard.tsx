// One vehicle in the list: its picture, name and cost properties.

import type { Vehicle } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import AppText from '../AppText';
import Card from '../Card';
import SplitRow from '../SplitRow';
import StatusLabel from '../StatusLabel';
import VehiclePicture from './VehiclePicture';

interface VehicleCardProps {
  vehicle: Vehicle;
  onPress: () => void;
}

export default function VehicleCard({ vehicle, onPress }: VehicleCardProps) {
  const { t } = useTranslation();
  const { formatVehicle } = useTripFormatters();
  const picture = (
    <VehiclePicture
      vehicleClass={vehicle.vehicleClass}
      isHighlighted={vehicle.isDefault}
    />
  );

  return (
    <Card onPress={onPress}>
      <SplitRow trailing={picture}>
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
      </SplitRow>
    </Card>
  );
}
