import { yupResolver } from '@hookform/resolvers/yup';
import {
  reservationFormSchema,
  visitorReservationFormSchema,
} from '@voiela/shared';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useVisitorReservationsStore } from '../stores/reservationsStore';
import { useSessionStore } from '../stores/sessionStore';
import { useDiscardGuard } from './useDiscardGuard';
import type { ReservationBooking } from './useReservationBooking';
import { useSessionStatus } from './useSession';
import { useTags } from './useTags';
import { useUserChangeListener } from './useUserChangeListener';
import { useVehicles } from './useVehicles';

export type ReservationForm = ReturnType<typeof useReservationForm>;

/** Each known plate once: the default vehicle's, the other vehicles', the tags'. */
function usePlateOptions() {
  const vehicleOptions = [...useVehicles().vehicles]
    .sort((first, second) => Number(second.isDefault) - Number(first.isDefault))
    .flatMap(({ plate, name }) => (plate ? [{ plate, name }] : []));
  const tagOptions = (useTags().data ?? [])
    .filter(({ plate, status }) => plate && status !== 'returned')
    .map(({ plate, nickname }) => ({ plate, name: nickname }));
  return [...vehicleOptions, ...tagOptions].filter(
    (option, index, options) =>
      options.findIndex(({ plate }) => plate === option.plate) === index
  );
}

/** An expired session's email, else that of the last listed visitor booking. */
function useDefaultEmail(): string {
  const userEmail = useSessionStore(state => state.user?.email);
  const visitorEmail = useVisitorReservationsStore(
    ({ entries }) =>
      entries.filter(entry => !entry.isHidden).pop()?.reservation.email
  );
  return userEmail ?? visitorEmail ?? '';
}

export function useReservationForm({
  bookQuote,
  isBooking,
}: ReservationBooking) {
  const sessionStatus = useSessionStatus();
  const isEmailRequired = sessionStatus !== 'signed_in';
  const defaultEmail = useDefaultEmail();
  const { control, handleSubmit, setValue, setFocus, formState } = useForm({
    resolver: yupResolver(
      isEmailRequired ? visitorReservationFormSchema : reservationFormSchema
    ),
    defaultValues: { plate: '', email: defaultEmail },
  });
  useDiscardGuard(Object.keys(formState.dirtyFields).length > 0 && !isBooking);

  const plateOptions = usePlateOptions();
  const [chosenPlate, selectPlate] = useState<string>();
  useUserChangeListener(() => selectPlate(undefined));
  /** Empty while the plate is typed. */
  const selectedPlate = chosenPlate ?? plateOptions[0]?.plate ?? '';
  useEffect(() => setValue('plate', selectedPlate), [selectedPlate, setValue]);

  return {
    control,
    setFocus,
    isEmailRequired,
    isSessionExpired: sessionStatus === 'expired',
    plateOptions,
    selectedPlate,
    selectPlate,
    submitForm: () => void handleSubmit(bookQuote)(),
  };
}
