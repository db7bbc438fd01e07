// Preferences, support and sign-out.

import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import PreferencesSection from '../../components/menu/PreferencesSection';
import Screen from '../../components/Screen';
import { useSessionStatus, useSignOut } from '../../hooks/useSession';

export default function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVisitor = useSessionStatus() === 'visitor';
  const signOut = useSignOut();

  return (
    <Screen title={t('tabs.Menu')}>
      <PreferencesSection />
      {isVisitor ? (
        <ListRow
          icon={LogIn}
          title={t('accounts.signIn.submit')}
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <ListRow
          isDestructive
          icon={LogOut}
          title={t('menu.signOut')}
          onPress={signOut.mutate}
        />
      )}
    </Screen>
  );
}
