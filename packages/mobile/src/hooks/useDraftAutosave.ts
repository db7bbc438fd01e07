import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Calls `saveDraft` with a form's values after each edit by the user. */
export function useDraftAutosave<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  saveDraft: (values: Values) => Promise<void>
): void {
  const onEdit = useEffectEvent(saveDraft);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') void onEdit(values);
        },
      }),
    [subscribe]
  );
}
