// The form that edits a tag's nickname and plate, with its screen frame.

import { MAX_NICKNAME_LENGTH, type Tag } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { buildNextKeyProps } from '../../helpers/inputProps';
import { useTagForm } from '../../hooks/useTagActions';
import FormField from '../FormField';
import Screen from '../Screen';
import SubmitFooter from './SubmitFooter';

interface TagFormProps {
  tag: Tag;
}

export default function TagForm({ tag }: TagFormProps) {
  const { t } = useTranslation();
  const { control, setFocus, submission } = useTagForm(tag);
  return (
    <Screen
      title={t('accounts.tag.editTitle')}
      footer={<SubmitFooter label={t('common.save')} submission={submission} />}
    >
      <FormField
        {...buildNextKeyProps(() => setFocus('plate'))}
        control={control}
        name="nickname"
        label={t('accounts.tag.nickname')}
        hint={t('accounts.tag.nicknameHint')}
        maxLength={MAX_NICKNAME_LENGTH}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="plate"
        label={t('accounts.tag.plate')}
        hint={t('accounts.tag.plateHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
}
