// Keyboard and autofill props for the kinds of field that several forms share.

import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

/** Makes the return key move to the next field without closing the keyboard. */
export function buildNextKeyProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}
