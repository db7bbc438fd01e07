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
