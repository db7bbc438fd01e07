// The invoices, newest first, each followed by its credit notes.

import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { Invoice } from '@voiela/shared';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import InvoiceRows from '../../components/billing/InvoiceRows';
import EmptyState from '../../components/EmptyState';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import QueryView from '../../components/QueryView';
import ScreenFrame from '../../components/ScreenFrame';
import { buildDocumentParams } from '../../helpers/billingFiles';
import { useInvoices } from '../../hooks/useInvoices';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme/theme';

export default function InvoicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useInvoices();
  const refreshProps = usePullToRefresh(query.refetch);
  const { items = [], creditNotes = [] } = query.data ?? {};

  const renderInvoice = useCallback<ListRenderItem<Invoice>>(
    ({ item }) => (
      <InvoiceRows
        invoice={item}
        creditNotes={creditNotes.filter(note => note.invoiceId === item.id)}
        onOpen={link =>
          navigation.navigate('Document', buildDocumentParams(link))
        }
      />
    ),
    [navigation, creditNotes]
  );

  return (
    <ScreenFrame>
      <FlashList
        {...refreshProps}
        data={items}
        keyExtractor={invoice => invoice.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={renderInvoice}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText role="heading" variant="title">
              {t('billing.invoices.title')}
            </AppText>
            <LastUpdatedBanner query={query} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={ReceiptText}
                title={t('billing.invoices.emptyTitle')}
                message={t('billing.invoices.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.l, paddingBottom: spacing.xl },
  header: { gap: spacing.m, marginBottom: spacing.s },
});
