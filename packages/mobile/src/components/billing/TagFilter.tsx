// Chips that pick one tag or all of them. Renders nothing for a single tag.

import { useTranslation } from 'react-i18next';
import { getTagLabel } from '../../helpers/tagDisplay';
import { useTags } from '../../hooks/useTags';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

interface TagFilterProps {
  tagId: string | undefined;
  onChange: (tagId: string | undefined) => void;
}

export default function TagFilter({ tagId, onChange }: TagFilterProps) {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  if (tags.length < 2) return null;

  return (
    <ChipRow>
      <Chip
        label={t('billing.allTags')}
        isSelected={tagId === undefined}
        onPress={() => onChange(undefined)}
      />
      {tags.map(tag => (
        <Chip
          key={tag.id}
          label={getTagLabel(tag)}
          isSelected={tag.id === tagId}
          onPress={() => onChange(tag.id)}
        />
      ))}
    </ChipRow>
  );
}
