// The menu's rows for suggestions, About, and signing in or out.

import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSessionStatus, useSignOut } from '../../hooks/useSession';
import ListRow from '../ListRow';
import Section from '../Section';

export default function ApplicationSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVisitor = useSessionStatus() === 'visitor';
  const signOut = useSignOut();
  return (
    <Section title={t('menu.application')}>
      <ListRow
        icon={Lightbulb}
        title={t('menu.suggest')}
        onPress={() => navigation.navigate('Suggestion')}
      />
      <ListRow
        icon={Info}
        title={t('menu.about.title')}
        onPress={() => navigation.navigate('About')}
      />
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
    </Section>
  );
}
