// The newest invoice: its month, amount and status.

import type { Invoice } from '@voiela/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMonthTitle } from '../../helpers/billingMonths';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import InvoiceStatusLabel from '../billing/InvoiceStatusLabel';
import Card from '../Card';
import Icon from '../Icon';
import SplitRow from '../SplitRow';

interface LastInvoiceCardProps {
  invoice: Invoice;
  onPress: () => void;
}

export default function LastInvoiceCard({
  invoice,
  onPress,
}: LastInvoiceCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Card onPress={onPress}>
      <AppText variant="caption" color="secondary">
        {t('home.lastInvoice')}
      </AppText>
      <View style={styles.row}>
        <SplitRow
          style={styles.body}
          trailing={
            <AppText variant="strong" isNumeric>
              {formatters.formatMoney(invoice.totalCents)}
            </AppText>
          }
        >
          <AppText variant="strong">
            {formatMonthTitle(formatters, invoice.periodMonth)}
          </AppText>
        </SplitRow>
        <Icon icon={ChevronRight} color="secondary" size={18} />
      </View>
      <InvoiceStatusLabel invoice={invoice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  body: { flex: 1 },
});
