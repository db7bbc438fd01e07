// A tag's picture, facts and actions, with its screen frame.

import { useNavigation } from '@react-navigation/native';
import type { Tag } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTagNumber } from '../../helpers/tagDisplay';
import { useLostTagDeclaration } from '../../hooks/useTagActions';
import { useTags } from '../../hooks/useTags';
import Banner from '../Banner';
import Button from '../Button';
import LastUpdatedBanner from '../LastUpdatedBanner';
import ListRow from '../ListRow';
import Screen from '../Screen';
import CallSupportCard from '../support/CallSupportCard';
import TagPicture from './TagPicture';
import TagStatusLabel from './TagStatusLabel';

interface TagDetailsProps {
  tag: Tag;
}

export default function TagDetails({ tag }: TagDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tagsQuery = useTags();
  const declaration = useLostTagDeclaration(tag);
  const { status, vehicleClass } = tag;
  const openForm =
    status === 'returned'
      ? undefined
      : () => navigation.navigate('EditTag', { tagId: tag.id });

  return (
    <Screen
      title={tag.nickname ?? t('accounts.tag.title')}
      onRefresh={tagsQuery.refetch}
      footer={
        status === 'active' && (
          <>
            {declaration.isError && (
              <Banner tone="error" message={t('accounts.tag.lostFailed')} />
            )}
            <Button
              variant="destructive"
              label={t('accounts.tag.declareLost')}
              isLoading={declaration.isPending}
              onPress={declaration.mutate}
            />
          </>
        )
      }
    >
      <TagStatusLabel status={status} />
      <LastUpdatedBanner query={tagsQuery} />
      <TagPicture isActive={status === 'active'} plate={tag.plate} />
      {status !== 'active' && (
        <Banner message={t(`accounts.tag.notices.${status}`)} />
      )}
      <View>
        <ListRow
          title={t('accounts.tag.nickname')}
          value={tag.nickname ?? t('accounts.tag.noNickname')}
          onPress={openForm}
        />
        <ListRow
          title={t('accounts.tag.plate')}
          value={tag.plate}
          onPress={openForm}
        />
        <ListRow
          title={t('accounts.tag.number')}
          value={formatTagNumber(tag.number)}
        />
        <ListRow
          title={t('accounts.tag.vehicleClass')}
          value={`${vehicleClass} · ${t(`trips.classes.class${vehicleClass}.name`)}`}
        />
      </View>
      <CallSupportCard />
    </Screen>
  );
}
