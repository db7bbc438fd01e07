// Questions and answers, and the way to customer service.

import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import HelpBrowser from '../../components/support/HelpBrowser';
import { useHelpArticles } from '../../hooks/useHelp';

export default function HelpScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const helpQuery = useHelpArticles();
  return (
    <Screen
      title={t('support.help.title')}
      footer={
        <Button
          variant="secondary"
          icon={MessageSquareText}
          label={t('support.contact.title')}
          onPress={() => navigation.navigate('Contact')}
        />
      }
    >
      <QueryView query={helpQuery}>
        {articles => <HelpBrowser articles={articles} />}
      </QueryView>
    </Screen>
  );
}
