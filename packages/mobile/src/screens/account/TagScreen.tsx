// One tag, with the action that declares it lost.

import type { StaticScreenProps } from '@react-navigation/native';
import TagDetails from '../../components/account/TagDetails';
import TagLoader from '../../components/account/TagLoader';

type TagScreenProps = StaticScreenProps<{ tagId: string }>;

export default function TagScreen({ route }: TagScreenProps) {
  return (
    <TagLoader tagId={route.params.tagId}>
      {tag => <TagDetails tag={tag} />}
    </TagLoader>
  );
}
