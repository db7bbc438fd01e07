// The count above the results, and the notices that qualify them.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  if (!area || count === 0) return null;

  return (
    <View style={styles.summary}>
      <LastUpdatedBanner query={query} />
      <AppText aria-live="polite" variant="caption" color="secondary">
        {query.data?.truncated
          ? t('places.search.truncated', { count })
          : t('places.search.summary', {
              places: t(`places.counts.${kind}`, { count }),
              radius: formatDistance(area.radiusM),
            })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.s, paddingTop: spacing.xs },
});
