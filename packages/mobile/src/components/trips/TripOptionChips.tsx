// The choices that change a trip's cost: return trip and vehicle.

import Car from 'lucide-react-native/icons/car';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TripPlanner } from '../../hooks/useTripPlanner';
import { spacing } from '../../theme/theme';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EstimateNotice from './EstimateNotice';

interface TripOptionChipsProps {
  planner: TripPlanner;
}

export default function TripOptionChips({ planner }: TripOptionChipsProps) {
  const { t } = useTranslation();
  const returnTripChip = (
    <Chip
      role="checkbox"
      icon={Repeat}
      label={t('trips.plan.returnTrip')}
      isSelected={planner.isReturnTrip}
      onPress={() => planner.setIsReturnTrip(!planner.isReturnTrip)}
    />
  );

  if (!planner.vehicle) {
    return (
      <View style={styles.row}>
        {returnTripChip}
        <EstimateNotice />
      </View>
    );
  }
  return (
    <ChipRow>
      {returnTripChip}
      {planner.vehicles.map(({ id, name }) => (
        <Chip
          key={id}
          icon={Car}
          label={name}
          isSelected={id === planner.vehicle?.id}
          onPress={() => planner.setVehicleId(id)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
});
