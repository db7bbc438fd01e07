// Downloads the subscriber's data as one file, to share or save.

import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SquareParking from 'lucide-react-native/icons/square-parking';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FooterNotices from '../../components/FooterNotices';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useDataExport } from '../../hooks/useDataExport';

const CONTENTS = [
  { name: 'account', icon: UserRound },
  { name: 'billing', icon: ReceiptText },
  { name: 'parking', icon: SquareParking },
  { name: 'support', icon: MessageSquare },
] as const;

export default function ExportDataScreen() {
  const { t } = useTranslation();
  const { error, pendingAction, startExport } = useDataExport();
  return (
    <Screen
      title={t('accounts.export.title')}
      footer={
        <>
          {!!error && (
            <FooterNotices>
              <ErrorBanner error={error} />
            </FooterNotices>
          )}
          <Button
            label={t('accounts.export.save')}
            isLoading={pendingAction === 'exportFile'}
            onPress={() => startExport('exportFile')}
          />
          <Button
            variant="plain"
            label={t('accounts.export.share')}
            isLoading={pendingAction === 'shareFile'}
            onPress={() => startExport('shareFile')}
          />
        </>
      }
    >
      <AppText color="secondary">{t('accounts.export.intro')}</AppText>
      <Section title={t('accounts.export.contentsSection')}>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`accounts.export.contents.${name}`)}
          />
        ))}
      </Section>
      <AppText variant="caption" color="secondary">
        {t('accounts.export.note')}
      </AppText>
    </Screen>
  );
}
