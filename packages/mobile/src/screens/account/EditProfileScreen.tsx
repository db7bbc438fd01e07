// Edits the subscriber's name, phone and postal address.

import { useTranslation } from 'react-i18next';
import ProfileForm from '../../components/account/ProfileForm';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useProfile } from '../../hooks/useAccount';

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  if (profileQuery.data) return <ProfileForm user={profileQuery.data} />;
  return (
    <Screen title={t('accounts.profile.title')}>
      <QueryView query={profileQuery}>{() => null}</QueryView>
    </Screen>
  );
}
