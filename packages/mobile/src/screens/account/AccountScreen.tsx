// The Account tab: profile, activity, tags, subscription, security and contract.

import { useTranslation } from 'react-i18next';
import ActivityRows from '../../components/account/ActivityRows';
import ContractSection from '../../components/account/ContractSection';
import ProfileCard from '../../components/account/ProfileCard';
import SecuritySection from '../../components/account/SecuritySection';
import SubscriptionSection from '../../components/account/SubscriptionSection';
import TagsSection from '../../components/account/TagsSection';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { refreshAccount, useProfile } from '../../hooks/useAccount';

export default function AccountScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  return (
    <Screen title={t('tabs.Account')} onRefresh={refreshAccount}>
      <LastUpdatedBanner query={profileQuery} />
      <QueryView query={profileQuery}>
        {user => (
          <>
            <ProfileCard user={user} />
            <ActivityRows />
            <TagsSection />
            <SubscriptionSection />
            <SecuritySection />
            <ContractSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
