// The five toll classes, each with its rule and picture.

import { VEHICLE_CLASSES, type VehicleClass } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import ChoiceCard from '../ChoiceCard';
import VehiclePicture from './VehiclePicture';

interface VehicleClassFieldProps {
  value: VehicleClass;
  onChange: (vehicleClass: VehicleClass) => void;
}

export default function VehicleClassField({
  value,
  onChange,
}: VehicleClassFieldProps) {
  const { t } = useTranslation();
  const label = t('trips.vehicles.vehicleClass');
  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {VEHICLE_CLASSES.map(vehicleClass => (
        <ChoiceCard
          key={vehicleClass}
          title={`${vehicleClass} · ${t(`trips.classes.class${vehicleClass}.name`)}`}
          subtitle={t(`trips.classes.class${vehicleClass}.rule`)}
          trailing={
            <VehiclePicture
              vehicleClass={vehicleClass}
              isHighlighted={vehicleClass === value}
            />
          }
          isSelected={vehicleClass === value}
          onPress={() => onChange(vehicleClass)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.s } });
