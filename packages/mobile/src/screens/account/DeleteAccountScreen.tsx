// Says what a deletion erases and keeps, then deletes the account.

import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Euro from 'lucide-react-native/icons/euro';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SubmitFooter from '../../components/account/SubmitFooter';
import FormField from '../../components/FormField';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { PASSWORD_INPUT_PROPS } from '../../helpers/inputProps';
import { useDeletionForm } from '../../hooks/useSecurityForms';

const EFFECTS = [
  { name: 'contract', icon: Nfc },
  { name: 'erased', icon: Eraser },
  { name: 'owed', icon: Euro },
  { name: 'kept', icon: Archive },
] as const;

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { control, submission } = useDeletionForm();
  return (
    <Screen
      title={t('accounts.deletion.title')}
      footer={
        <SubmitFooter
          variant="destructive"
          label={t('accounts.deletion.submit')}
          submission={submission}
        />
      }
    >
      <View>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`accounts.deletion.${name}.title`)}
            subtitle={t(`accounts.deletion.${name}.detail`)}
          />
        ))}
      </View>
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="currentPassword"
        label={t('accounts.password.current')}
        returnKeyType="done"
      />
    </Screen>
  );
}
