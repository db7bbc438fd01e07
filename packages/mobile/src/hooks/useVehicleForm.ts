import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { vehicleSchema, type Vehicle } from '@voiela/shared';
import { useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { getDevice } from '../context/deviceServices';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormatters } from './useFormatters';
import { useVehicles } from './useVehicles';

/** The form holds the consumption as typed; the schema casts it to a number. */
type VehicleFormValues = Omit<Vehicle, 'consumptionPer100'> & {
  consumptionPer100: string | number;
};

const resolver = yupResolver(vehicleSchema) as Resolver<
  VehicleFormValues,
  unknown,
  Vehicle
>;

/** Edits the vehicle `vehicleId`, or a new one without it. */
export function useVehicleForm(vehicleId: string | undefined) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { vehicles, saveVehicle, deleteVehicle } = useVehicles();
  const [vehicle] = useState(vehicles.find(({ id }) => id === vehicleId));

  const { control, handleSubmit, formState, getValues } = useForm({
    resolver,
    defaultValues: {
      id: createUuid(),
      name: '',
      vehicleClass: 1,
      fuel: 'petrol',
      isDefault: false,
      ...vehicle,
      plate: vehicle?.plate ?? '',
      consumptionPer100: vehicle
        ? formatNumber(vehicle.consumptionPer100, 3)
        : '',
    },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const saving = useMutation({
    mutationFn: saveVehicle,
    onSuccess: closeScreen,
  });
  const deletion = useMutation({
    mutationFn: deleteVehicle,
    onSuccess: closeScreen,
  });

  async function confirmDeletion({ id, name }: Vehicle): Promise<void> {
    const isConfirmed = await getDevice().requestConfirmation({
      title: t('trips.vehicles.deleteTitle', { name }),
      message: t('trips.vehicles.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return {
    control,
    /** The default vehicle changes only by making another one the default. */
    canBecomeDefault:
      !vehicle?.isDefault && vehicles.some(({ id }) => id !== getValues('id')),
    isSaving: saving.isPending,
    hasSaveFailed: saving.isError || deletion.isError,
    submitForm: () => void handleSubmit(values => saving.mutate(values))(),
    requestDeletion: vehicle && (() => void confirmDeletion(vehicle)),
  };
}
