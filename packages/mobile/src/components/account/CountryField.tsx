// The chips that choose a postal address's country.

import { COUNTRIES, type Profile } from '@voiela/shared';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Chip from '../Chip';

interface CountryFieldProps {
  control: Control<Profile>;
}

export default function CountryField({ control }: CountryFieldProps) {
  const { t } = useTranslation();
  const label = t('accounts.profile.country');
  const { field } = useController({
    control,
    name: 'address.country',
    rules: { deps: ['address.postcode', 'phone'] },
  });
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {COUNTRIES.map(country => (
          <Chip
            key={country}
            label={t(`accounts.profile.countries.${country}`)}
            isSelected={country === field.value}
            onPress={() => field.onChange(country)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
});
