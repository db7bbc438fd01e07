// Opens Android's date dialog, then its time dialog in datetime mode.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { PARIS_TIME_ZONE } from '@voiela/shared';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../context/deviceViews';

export default function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The time dialog does not enforce the limits.
  const confirmWithinLimits = useEffectEvent((date: Date) => {
    if (minimumDate && date < minimumDate) onConfirm(minimumDate);
    else if (maximumDate && date > maximumDate) onConfirm(maximumDate);
    else onConfirm(date);
  });

  const openDialogs = useEffectEvent(() => {
    const commonOptions = {
      timeZoneName: PARIS_TIME_ZONE,
      onDismiss: onCancel,
      onError: onCancel,
    };
    const openTimeDialog = (date: Date) =>
      DateTimePickerAndroid.open({
        ...commonOptions,
        mode: 'time',
        value: date,
        is24Hour: true,
        onValueChange: (_event, dateTime) => confirmWithinLimits(dateTime),
      });
    DateTimePickerAndroid.open({
      ...commonOptions,
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) =>
        mode === 'date' ? confirmWithinLimits(date) : openTimeDialog(date),
    });
  });

  useEffect(() => {
    openDialogs();
    return () => {
      // dismiss rejects when the activity is gone, and its dialogs with it.
      void Promise.allSettled([
        DateTimePickerAndroid.dismiss('date'),
        DateTimePickerAndroid.dismiss('time'),
      ]);
    };
  }, []);

  return null;
}
