// The count above the results, and the notices that qualify them.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapSearch } from '../../hooks/useMapSearch';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import LastUpdatedBanner from '../LastUpdatedBanner';

interface ResultSummaryProps {
  search: MapSearch;
}

export default function ResultSummary({
  search: { area, kind, query, results },
}: ResultSummaryProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const count = results.length;

  function formatSummary(): string | undefined {
    if (!area || count === 0) return undefined;
    return query.data?.truncated
      ? t('places.search.truncated', { count })
      : t('places.search.summary', {
          places: t(`places.counts.${kind}`, { count }),
          radius: formatDistance(area.radiusM),
        });
  }

  const summary = formatSummary();
  useAnnouncement(summary);
  if (!summary) return null;

  return (
    <View style={styles.summary}>
      <LastUpdatedBanner query={query} />
      <AppText variant="caption" color="secondary">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.s, paddingTop: spacing.xs },
});
