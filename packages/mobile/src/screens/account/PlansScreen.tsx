// Become a customer: the plans, and the link to the operator's sign-up page.

import ExternalLink from 'lucide-react-native/icons/external-link';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import PlanCard from '../../components/account/PlanCard';
import TagPicture from '../../components/account/TagPicture';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { openLink } from '../../helpers/openLink';
import { useOperatorContacts, usePlans } from '../../hooks/useAccount';

export default function PlansScreen() {
  const { t } = useTranslation();
  const plansQuery = usePlans();
  const contactsQuery = useOperatorContacts();
  const contacts = contactsQuery.data;

  return (
    <Screen
      title={t('accounts.plans.title')}
      onRefresh={() =>
        Promise.all([plansQuery.refetch(), contactsQuery.refetch()])
      }
      footer={
        contacts && (
          <Button
            icon={ExternalLink}
            label={t('accounts.plans.subscribe')}
            onPress={() => openLink(contacts.signUpUrl)}
          />
        )
      }
    >
      <AppText color="secondary">{t('accounts.plans.intro')}</AppText>
      {!plansQuery.isLoadingError && <TagPicture isActive />}
      <LastUpdatedBanner query={plansQuery} />
      {plansQuery.data && contactsQuery.isLoadingError && (
        <Banner
          tone="error"
          message={t('accounts.plans.linkFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => void contactsQuery.refetch(),
          }}
        />
      )}
      <QueryView query={plansQuery}>
        {plans => plans.map(plan => <PlanCard key={plan.code} plan={plan} />)}
      </QueryView>
      {plansQuery.data?.length === 0 && (
        <EmptyState
          icon={Tag}
          title={t('accounts.plans.emptyTitle')}
          message={t('accounts.plans.emptyMessage')}
        />
      )}
    </Screen>
  );
}
