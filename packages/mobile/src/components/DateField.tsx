// A row that shows a date, and opens the phone's picker to change it.

import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { getDevice } from '../context/deviceServices';
import type { DateTimePickerProps } from '../context/deviceViews';
import { useFormatters } from '../hooks/useFormatters';
import ListRow from './ListRow';

interface DateFieldProps extends Omit<
  DateTimePickerProps,
  'onConfirm' | 'onCancel'
> {
  onChange: (value: Date) => void;
}

export default function DateField({
  onChange,
  ...pickerProps
}: DateFieldProps) {
  const { DateTimePicker } = getDevice();
  const { formatDate, formatDateTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = pickerProps.mode === 'date' ? formatDate : formatDateTime;

  function handleConfirm(value: Date): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        title={pickerProps.title}
        value={formatValue(pickerProps.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
