import { useMutation } from '@tanstack/react-query';
import { ApiError } from '@voiela/shared';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

export interface FormSubmission {
  /** A failure that no field shows. */
  error: Error | null;
  isPending: boolean;
  submitForm: () => void;
}

/**
 * Sends a valid form, and shows the server's field errors beside their fields.
 * `onSuccess` is not called if the screen has closed meanwhile.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  onSuccess?: (values: Output) => void
): FormSubmission {
  function listFieldErrors(error: Error | null) {
    const fields = error instanceof ApiError ? error.fields : undefined;
    return Object.entries(fields ?? {})
      .map(([name, message]) => ({ name: name as FieldPath<Values>, message }))
      .filter(({ name }) => form.getValues(name) !== undefined);
  }

  const { mutate, error, isPending } = useMutation({
    mutationFn: sendValues,
    onError(mutationError) {
      for (const { name, message } of listFieldErrors(mutationError)) {
        form.setError(name, { message }, { shouldFocus: true });
      }
    },
  });

  function submitValues(values: Output): void {
    // The keyboard's return key stays enabled during the request.
    if (!isPending) mutate(values, { onSuccess: () => onSuccess?.(values) });
  }

  return {
    error: listFieldErrors(error).length > 0 ? null : error,
    isPending,
    submitForm: () => void form.handleSubmit(submitValues)(),
  };
}
