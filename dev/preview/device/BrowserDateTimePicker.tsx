// A dialog with the browser's date input, in Europe/Paris time.

import type { DateTimePickerProps } from '@voiela/mobile/src/context/deviceViews';
import { fromParisWallClock, toParisWallClock } from '@voiela/shared';
import { useRef } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export default function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const formatInputValue = (date?: Date) =>
    date &&
    toParisWallClock(date)
      .toISOString()
      .slice(0, mode === 'date' ? 10 : 16);

  function submitValue(): void {
    if (inputRef.current)
      onConfirm(fromParisWallClock(inputRef.current.valueAsNumber));
  }

  return createPortal(
    <dialog ref={openDialog} aria-label={title} onCancel={onCancel}>
      <form action={submitValue}>
        <h2>{title}</h2>
        <input
          ref={inputRef}
          required
          aria-label={title}
          type={mode === 'date' ? 'date' : 'datetime-local'}
          defaultValue={formatInputValue(value)}
          min={formatInputValue(minimumDate)}
          max={formatInputValue(maximumDate)}
        />
        <button>{t('common.confirm')}</button>
        <button type="button" onClick={onCancel}>
          {t('common.cancel')}
        </button>
      </form>
    </dialog>,
    document.body
  );
}
