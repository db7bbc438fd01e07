// The chips that choose a vehicle's fuel.

import { VEHICLE_FUELS, type VehicleFuel } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Chip from '../Chip';

interface FuelFieldProps {
  value: VehicleFuel;
  onChange: (fuel: VehicleFuel) => void;
}

export default function FuelField({ value, onChange }: FuelFieldProps) {
  const { t } = useTranslation();
  const label = t('trips.vehicles.fuel');
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {VEHICLE_FUELS.map(fuel => (
          <Chip
            key={fuel}
            label={t(`trips.fuels.${fuel}`)}
            isSelected={fuel === value}
            onPress={() => onChange(fuel)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
});
