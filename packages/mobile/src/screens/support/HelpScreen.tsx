// Questions and answers.

import { useTranslation } from 'react-i18next';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import HelpBrowser from '../../components/support/HelpBrowser';
import { useHelpArticles } from '../../hooks/useHelp';

export default function HelpScreen() {
  const { t } = useTranslation();
  const helpQuery = useHelpArticles();
  return (
    <Screen title={t('support.help.title')}>
      <QueryView query={helpQuery}>
        {articles => <HelpBrowser articles={articles} />}
      </QueryView>
    </Screen>
  );
}
