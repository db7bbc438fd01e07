// Edits a tag's nickname and plate.

import type { StaticScreenProps } from '@react-navigation/native';
import TagForm from '../../components/account/TagForm';
import TagLoader from '../../components/account/TagLoader';

type EditTagScreenProps = StaticScreenProps<{ tagId: string }>;

export default function EditTagScreen({ route }: EditTagScreenProps) {
  return (
    <TagLoader tagId={route.params.tagId}>
      {tag => <TagForm tag={tag} />}
    </TagLoader>
  );
}
