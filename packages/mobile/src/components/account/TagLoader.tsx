// Renders a tag's screen once the tag is known, else a loading or error screen.

import type { Tag } from '@voiela/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTags } from '../../hooks/useTags';
import Banner from '../Banner';
import QueryView from '../QueryView';
import Screen from '../Screen';

interface TagLoaderProps {
  tagId: string;
  children: (tag: Tag) => ReactNode;
}

export default function TagLoader({ tagId, children }: TagLoaderProps) {
  const { t } = useTranslation();
  const tagsQuery = useTags();
  const tag = tagsQuery.data?.find(({ id }) => id === tagId);
  if (tag) return children(tag);
  return (
    <Screen title={t('accounts.tag.title')}>
      <QueryView query={tagsQuery}>
        {() => <Banner tone="error" message={t('errors.not_found')} />}
      </QueryView>
    </Screen>
  );
}
