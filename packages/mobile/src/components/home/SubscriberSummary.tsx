// What a subscriber sees on Home: this month's spending and the last invoice.

import { useNavigation } from '@react-navigation/native';
import { buildDocumentParams } from '../../helpers/billingFiles';
import { getCurrentMonth } from '../../helpers/billingMonths';
import { useConsumption } from '../../hooks/useConsumption';
import { useInvoices } from '../../hooks/useInvoices';
import ErrorBanner from '../ErrorBanner';
import LastUpdatedBanner from '../LastUpdatedBanner';
import LastInvoiceCard from './LastInvoiceCard';
import SpendingCard from './SpendingCard';

export default function SubscriberSummary() {
  const navigation = useNavigation();
  const consumptionQuery = useConsumption(getCurrentMonth());
  const lastInvoice = useInvoices().data?.items[0];

  return (
    <>
      <LastUpdatedBanner query={consumptionQuery} />
      {!consumptionQuery.data && <ErrorBanner error={consumptionQuery.error} />}
      <SpendingCard
        totalCents={consumptionQuery.data?.totalCents}
        onPress={() => navigation.navigate('Consumption')}
      />
      {lastInvoice && (
        <LastInvoiceCard
          invoice={lastInvoice}
          onPress={() =>
            navigation.navigate('Document', buildDocumentParams(lastInvoice))
          }
        />
      )}
    </>
  );
}
