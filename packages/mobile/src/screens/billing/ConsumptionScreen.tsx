// A month's passages and parking stays, under its total and the 12-month chart.

import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { Charge } from '@voiela/shared';
import FileDown from 'lucide-react-native/icons/file-down';
import Route from 'lucide-react-native/icons/route';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChargeRow from '../../components/billing/ChargeRow';
import MonthCard from '../../components/billing/MonthCard';
import TagFilter from '../../components/billing/TagFilter';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import QueryView from '../../components/QueryView';
import ScreenFrame from '../../components/ScreenFrame';
import { getCurrentMonth } from '../../helpers/billingMonths';
import {
  refreshConsumption,
  useMonthCharges,
} from '../../hooks/useConsumption';
import { useFormatters } from '../../hooks/useFormatters';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/theme';

export default function ConsumptionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [month, setMonth] = useState(getCurrentMonth);
  const [tagId, setTagId] = useState<string>();
  const { query, charges, totalCents } = useMonthCharges(month, tagId);
  const refreshProps = usePullToRefresh(refreshConsumption);
  const { formatMonth } = useFormatters();
  const emptyTitle =
    month === getCurrentMonth()
      ? t('billing.consumption.emptyTitle')
      : t('billing.consumption.emptyPastTitle', { month: formatMonth(month) });

  // FlashList renders every mounted row again when `renderItem` changes.
  const renderCharge = useCallback<ListRenderItem<Charge>>(
    ({ item }) => (
      <ChargeRow
        charge={item}
        onPress={() =>
          navigation.navigate('Charge', { month, chargeId: item.id })
        }
      />
    ),
    [navigation, month]
  );

  return (
    <ScreenFrame
      barActions={
        <Button
          variant="plain"
          icon={FileDown}
          label={t('billing.report.title')}
          onPress={() => navigation.navigate('TripReport', { month, tagId })}
          style={styles.barButton}
        />
      }
    >
      <FlashList
        {...refreshProps}
        data={charges}
        keyExtractor={charge => charge.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={renderCharge}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText role="heading" variant="title">
              {t('billing.consumption.title')}
            </AppText>
            <LastUpdatedBanner query={query} />
            <MonthCard
              month={month}
              tagId={tagId}
              totalCents={totalCents}
              onMonthChange={setMonth}
            />
            <TagFilter tagId={tagId} onChange={setTagId} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={Route}
                title={emptyTitle}
                message={t('billing.consumption.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  barButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: spacing.m,
  },
  content: { paddingHorizontal: spacing.l, paddingBottom: spacing.xl },
  header: { gap: spacing.m },
});
