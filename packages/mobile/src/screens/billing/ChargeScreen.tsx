// One passage or stay. It reads the month's cached list, so it opens offline.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {
  ApiError,
  mergeCharges,
  type Consumption,
  type DocumentLink,
} from '@voiela/shared';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import BusinessSwitch from '../../components/billing/BusinessSwitch';
import ChargeDetails from '../../components/billing/ChargeDetails';
import ChargeSummary from '../../components/billing/ChargeSummary';
import ErrorState from '../../components/ErrorState';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import DisputeChargeButton from '../../components/support/DisputeChargeButton';
import { buildDocumentParams } from '../../helpers/billingFiles';
import { useConsumption } from '../../hooks/useConsumption';

export default function ChargeScreen({
  route,
}: StaticScreenProps<{ month: string; chargeId: string }>) {
  const { month, chargeId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConsumption(month);

  function renderDocumentRow(title: string, link: DocumentLink | null) {
    return (
      link && (
        <ListRow
          icon={FileText}
          title={title}
          value={link.number}
          onPress={() =>
            navigation.navigate('Document', buildDocumentParams(link))
          }
        />
      )
    );
  }

  function renderCharge(consumption: Consumption) {
    const charge = mergeCharges(consumption).find(({ id }) => id === chargeId);
    if (!charge) {
      const error = new ApiError('not_found', `No such charge in ${month}.`);
      return <ErrorState error={error} onRetry={() => void query.refetch()} />;
    }
    return (
      <>
        <ChargeSummary charge={charge} />
        <BusinessSwitch month={month} charge={charge} />
        <ChargeDetails charge={charge} />
        {charge.invoice && (
          <Section title={t('billing.charge.documents')}>
            {renderDocumentRow(t('billing.invoice'), charge.invoice)}
            {renderDocumentRow(t('billing.creditNote'), charge.creditNote)}
          </Section>
        )}
        <DisputeChargeButton charge={charge} />
      </>
    );
  }

  return (
    <Screen title={t('billing.charge.title')} onRefresh={query.refetch}>
      <LastUpdatedBanner query={query} />
      <QueryView query={query}>{renderCharge}</QueryView>
    </Screen>
  );
}
