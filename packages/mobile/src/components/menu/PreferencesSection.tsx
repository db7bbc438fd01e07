// The menu's rows for the navigation app, language and appearance.

import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Navigation from 'lucide-react-native/icons/navigation';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import ListRow from '../ListRow';
import Section from '../Section';

export default function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useSettings();
  return (
    <Section title={t('menu.preferences')}>
      <ListRow
        icon={Navigation}
        title={t('menu.navApp')}
        subtitle={t(`menu.navApps.${settings.navApp}`)}
        onPress={() => navigation.navigate('NavApp')}
      />
      <ListRow
        icon={Languages}
        title={t('menu.language')}
        value={t(`menu.languages.${settings.language}`)}
        onPress={() => navigation.navigate('Language')}
      />
      <ListRow
        icon={SunMoon}
        title={t('menu.appearance')}
        value={t(`menu.appearances.${settings.appearance}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
    </Section>
  );
}
