// The subscription, read-only.

import type { SubscriptionStatus } from '@voiela/shared';
import Calendar from 'lucide-react-native/icons/calendar';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useSubscription } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import Section from '../Section';
import StatusLabel, { type StatusTone } from '../StatusLabel';

const TONE_BY_STATUS: Record<SubscriptionStatus, StatusTone> = {
  active: 'success',
  suspended: 'warning',
  closed: 'secondary',
};

export default function SubscriptionSection() {
  const { t } = useTranslation();
  const { language, formatDate, formatMoney } = useFormatters();
  const subscriptionQuery = useSubscription();
  return (
    <Section title={t('accounts.subscription.section')}>
      <QueryView query={subscriptionQuery}>
        {({ plan, status, startDate, paymentLast4 }) => (
          <>
            <ListRow
              icon={FileText}
              title={plan.name[language]}
              subtitle={`${formatMoney(plan.feeCents)} ${t(`accounts.plans.feeKind.${plan.feeKind}`)}`}
            >
              <StatusLabel
                label={t(`accounts.subscription.statuses.${status}`)}
                tone={TONE_BY_STATUS[status]}
              />
            </ListRow>
            <ListRow
              icon={Calendar}
              title={t('accounts.subscription.startDate')}
              value={formatDate(startDate)}
            />
            <ListRow
              icon={CreditCard}
              title={t('accounts.subscription.payment')}
              value={`•••• ${paymentLast4}`}
            />
          </>
        )}
      </QueryView>
    </Section>
  );
}
