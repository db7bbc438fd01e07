// The help articles by topic, with a search field and topic chips.

import {
  groupHelpArticles,
  searchHelpArticles,
  type HelpArticle,
} from '@voiela/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import Section from '../Section';
import HelpArticleRow from './HelpArticleRow';

interface HelpBrowserProps {
  articles: HelpArticle[];
}

export default function HelpBrowser({ articles }: HelpBrowserProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [query, setQuery] = useState('');
  const [topicId, setTopicId] = useState<string | null>(null);
  const isSearching = query.trim() !== '';
  const visibleArticles = isSearching
    ? searchHelpArticles(articles, query, language)
    : articles.filter(({ topic }) => topicId === null || topic.id === topicId);

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          label={t('support.help.search')}
          value={query}
          onChangeText={setQuery}
        />
        {!isSearching && (
          <ChipRow>
            <Chip
              label={t('support.help.allTopics')}
              isSelected={topicId === null}
              onPress={() => setTopicId(null)}
            />
            {groupHelpArticles(articles).map(({ topic }) => (
              <Chip
                key={topic.id}
                label={topic.title[language]}
                isSelected={topic.id === topicId}
                onPress={() => setTopicId(topic.id)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {groupHelpArticles(visibleArticles).map(section => (
        <Section key={section.topic.id} title={section.topic.title[language]}>
          {section.articles.map(({ id, question, answer }) => (
            <HelpArticleRow
              key={id}
              question={question[language]}
              answer={answer[language]}
            />
          ))}
        </Section>
      ))}
      {visibleArticles.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('support.help.emptyTitle')}
          message={t('support.help.emptyMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.s } });
