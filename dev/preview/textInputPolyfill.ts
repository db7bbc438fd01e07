// react-native-web has only the former name of a function that
// @gorhom/bottom-sheet calls when a text input loses the focus.

import { TextInput } from 'react-native';

Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
