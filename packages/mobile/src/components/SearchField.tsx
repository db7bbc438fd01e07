// The rounded grey search field, with a clear button once it holds text.

import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/theme';
import { fonts, MAX_FONT_SCALE } from '../theme/typography';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps extends TextInputProps {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  /** Also called with '' by the clear button. */
  onChangeText: (text: string) => void;
}

export default function SearchField({
  label,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.box, { backgroundColor: colors.inset }]}>
      <Icon icon={Search} color="secondary" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={[styles.input, { color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          color="secondary"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.m,
    borderRadius: radii.xl,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.s,
    paddingVertical: 0,
    borderRadius: radii.xl,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
