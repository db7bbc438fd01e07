// A labelled text input with its hint or error below it.

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import { fonts, MAX_FONT_SCALE } from '../theme/typography';
import AppText from './AppText';
import FieldMessage from './FieldMessage';
import IconButton from './IconButton';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  errorMessage?: string;
}

export default function TextField({
  label,
  hint,
  errorMessage,
  secureTextEntry,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.action : colors.inset;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[styles.box, { backgroundColor: colors.inset, borderColor }]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          // On iOS, a field that scrolls keeps the page from following its caret.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            color="secondary"
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword'
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.m,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: spacing.m,
    borderRadius: radii.m,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
});
