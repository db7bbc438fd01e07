// A TextField bound to react-hook-form. It translates the schema's error code.

import type { FieldErrorCode } from '@voiela/shared';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField, { type TextFieldProps } from './TextField';

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export default function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={
        errorCode && t([`fieldErrors.${errorCode}`, 'fieldErrors.invalid'])
      }
      {...fieldProps}
    />
  );
}
