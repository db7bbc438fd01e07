// The form that edits the name, phone and postal address, with its screen frame.

import type { Profile, User } from '@voiela/shared';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildNextKeyProps } from '../../helpers/inputProps';
import { useProfileForm } from '../../hooks/useProfileForm';
import { spacing } from '../../theme/theme';
import FormField from '../FormField';
import Screen from '../Screen';
import Section from '../Section';
import CountryField from './CountryField';
import SubmitFooter from './SubmitFooter';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

interface ProfileFormProps {
  user: User;
}

export default function ProfileForm({ user }: ProfileFormProps) {
  const { t } = useTranslation();
  const { control, setFocus, submission } = useProfileForm(user);
  const buildNextProps = (name: FieldPath<Profile>) =>
    buildNextKeyProps(() => setFocus(name));

  return (
    <Screen
      title={t('accounts.profile.title')}
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      <FormField
        {...NAME_INPUT_PROPS}
        {...buildNextProps('lastName')}
        control={control}
        name="firstName"
        label={t('accounts.profile.firstName')}
        autoComplete="given-name"
      />
      <FormField
        {...NAME_INPUT_PROPS}
        {...buildNextProps('phone')}
        control={control}
        name="lastName"
        label={t('accounts.profile.lastName')}
        autoComplete="family-name"
      />
      <FormField
        {...buildNextProps('address.line1')}
        control={control}
        name="phone"
        label={t('accounts.profile.phone')}
        inputMode="tel"
        inputAccessoryViewButtonLabel={t('common.next')}
        autoComplete="tel"
      />
      <Section title={t('accounts.profile.addressSection')} hasGap>
        <View style={styles.fields}>
          <FormField
            {...buildNextProps('address.postcode')}
            control={control}
            name="address.line1"
            label={t('accounts.profile.line1')}
            autoComplete="street-address"
            textContentType="streetAddressLine1"
            autoCorrect={false}
          />
          <FormField
            {...buildNextProps('address.city')}
            control={control}
            name="address.postcode"
            label={t('accounts.profile.postcode')}
            inputMode="numeric"
            inputAccessoryViewButtonLabel={t('common.next')}
            autoComplete="postal-code"
          />
          <FormField
            {...NAME_INPUT_PROPS}
            control={control}
            name="address.city"
            label={t('accounts.profile.city')}
            autoComplete="postal-address-locality"
            textContentType="addressCity"
            returnKeyType="done"
          />
          <CountryField control={control} />
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.l } });
