// The subscriber's profile.

import { useTranslation } from 'react-i18next';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useProfile } from '../../hooks/useAccount';

export default function AccountScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  return (
    <Screen title={t('tabs.Account')} onRefresh={profileQuery.refetch}>
      <LastUpdatedBanner query={profileQuery} />
      <QueryView query={profileQuery}>
        {user => (
          <ListRow
            title={`${user.firstName} ${user.lastName}`}
            subtitle={user.email}
          />
        )}
      </QueryView>
    </Screen>
  );
}
