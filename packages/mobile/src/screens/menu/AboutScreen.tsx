// The word mark, version, privacy link and data credits.

import { DATA_CREDITS } from '@voiela/shared';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import WordMark from '../../components/home/WordMark';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { APP_VERSION } from '../../config/version';
import { openLink } from '../../helpers/openLink';
import { useOperatorContacts } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';

export default function AboutScreen() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const contacts = useOperatorContacts().data;
  return (
    <Screen title={t('menu.about.title')}>
      <Card>
        <WordMark />
        <AppText>{t('menu.about.tagline')}</AppText>
        <AppText selectable variant="caption" color="secondary">
          {t('menu.about.version', { version: APP_VERSION })}
        </AppText>
      </Card>
      {contacts && (
        <ListRow
          icon={ShieldCheck}
          title={t('menu.about.privacy')}
          subtitle={contacts.name}
          onPress={() => openLink(contacts.privacyUrl)}
        />
      )}
      <Section title={t('menu.about.dataCredits')}>
        {DATA_CREDITS.map(({ subject, publisher, license, url }) => (
          <ListRow
            key={`${subject.en} ${publisher}`}
            title={subject[language]}
            subtitle={`${publisher} · ${license}`}
            onPress={() => openLink(url)}
          />
        ))}
      </Section>
    </Screen>
  );
}
