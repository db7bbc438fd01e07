// Adds a vehicle, or edits the one given.

import type { StaticScreenProps } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChoiceCard from '../../components/ChoiceCard';
import FormField from '../../components/FormField';
import Screen from '../../components/Screen';
import FuelField from '../../components/vehicles/FuelField';
import VehicleClassField from '../../components/vehicles/VehicleClassField';
import { getEnergyUnit } from '../../helpers/tripDisplay';
import { useVehicleForm } from '../../hooks/useVehicleForm';

type VehicleFormScreenProps = StaticScreenProps<
  { vehicleId: string } | undefined
>;

export default function VehicleFormScreen({ route }: VehicleFormScreenProps) {
  const { t } = useTranslation();
  const { control, ...form } = useVehicleForm(route.params?.vehicleId);
  const unit = getEnergyUnit(useWatch({ control, name: 'fuel' }));

  return (
    <Screen
      title={t(
        route.params ? 'trips.vehicles.editTitle' : 'trips.vehicles.newTitle'
      )}
      footer={
        <>
          {form.hasSaveFailed && (
            <Banner tone="error" message={t('common.saveFailed')} />
          )}
          <Button
            label={t('common.save')}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('trips.vehicles.name')}
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="fuel"
        render={({ field }) => (
          <FuelField value={field.value} onChange={field.onChange} />
        )}
      />
      <FormField
        control={control}
        name="consumptionPer100"
        label={t('trips.vehicles.consumption', { unit })}
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="vehicleClass"
        render={({ field }) => (
          <VehicleClassField value={field.value} onChange={field.onChange} />
        )}
      />
      <FormField
        control={control}
        name="plate"
        label={t('trips.vehicles.plate')}
        hint={t('trips.vehicles.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {form.canBecomeDefault && (
        <Controller
          control={control}
          name="isDefault"
          render={({ field }) => (
            <ChoiceCard
              role="switch"
              icon={Star}
              title={t('trips.vehicles.makeDefault')}
              isSelected={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          )}
        />
      )}
      {form.requestDeletion && (
        <Button
          variant="destructive"
          label={t('trips.vehicles.delete')}
          onPress={form.requestDeletion}
        />
      )}
    </Screen>
  );
}
