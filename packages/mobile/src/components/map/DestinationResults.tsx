// The results of an address search, or the recent searches while it is empty.

import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import type { GeocodeResult } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import type { DestinationSearch } from '../../hooks/useDestinationSearch';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import Section from '../Section';

const ICON_BY_KIND = { town: Building, street: Signpost, address: MapPin };

interface DestinationResultsProps {
  search: DestinationSearch;
}

export default function DestinationResults({
  search,
}: DestinationResultsProps) {
  const { t } = useTranslation();

  function renderRow(result: GeocodeResult) {
    return (
      <ListRow
        key={`${result.label}:${result.lat}:${result.lng}`}
        icon={search.hasQuery ? ICON_BY_KIND[result.kind] : Clock}
        title={result.name}
        subtitle={result.area}
        onPress={() => search.selectResult(result)}
      />
    );
  }

  function renderResults(results: GeocodeResult[]) {
    if (results.length > 0) return results.map(renderRow);
    return (
      <EmptyState
        icon={SearchX}
        title={t('places.destination.emptyTitle')}
        message={t('places.destination.emptyMessage')}
      />
    );
  }

  if (search.hasQuery) {
    return <QueryView query={search.resultsQuery}>{renderResults}</QueryView>;
  }
  if (search.recentSearches.length === 0) {
    return (
      <AppText variant="caption" color="secondary">
        {t('places.destination.hint')}
      </AppText>
    );
  }
  return (
    <Section title={t('places.destination.recent')}>
      {search.recentSearches.map(renderRow)}
      <Button
        variant="plain"
        label={t('places.destination.clearRecent')}
        onPress={search.clearRecentSearches}
      />
    </Section>
  );
}
