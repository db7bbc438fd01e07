// The subscriber's tags. Each opens Tag detail.

import { useNavigation } from '@react-navigation/native';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import { formatTagNumber, getTagLabel } from '../../helpers/tagDisplay';
import { useTags } from '../../hooks/useTags';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import Section from '../Section';
import TagStatusLabel from './TagStatusLabel';

export default function TagsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tagsQuery = useTags();
  return (
    <Section title={t('accounts.tag.section')}>
      <QueryView query={tagsQuery}>
        {tags =>
          tags.map(tag => (
            <ListRow
              key={tag.id}
              icon={Nfc}
              title={getTagLabel(tag)}
              subtitle={t('accounts.tag.numbered', {
                number: formatTagNumber(tag.number),
              })}
              onPress={() => navigation.navigate('Tag', { tagId: tag.id })}
            >
              <TagStatusLabel status={tag.status} />
            </ListRow>
          ))
        }
      </QueryView>
    </Section>
  );
}
