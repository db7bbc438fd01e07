// Says why Map search has no results to list, and offers the next step.

import { useTranslation } from 'react-i18next';
import { translateError } from '../../helpers/errors';
import { getWiderRadiusM } from '../../helpers/placeSearch';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapSearch } from '../../hooks/useMapSearch';
import SkeletonRows from '../SkeletonRows';
import SheetNotice from './SheetNotice';

interface SearchStatusProps {
  search: MapSearch;
  onAddressPress: () => void;
}

export default function SearchStatus({
  search,
  onAddressPress,
}: SearchStatusProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { area, query, positionFailure } = search;

  if (!search.isOnline) {
    return (
      <SheetNotice
        title={t('common.offlineTitle')}
        message={t('places.search.offlineMessage')}
      />
    );
  }
  if (!area && positionFailure) {
    return (
      <SheetNotice
        title={t('places.search.noAreaTitle')}
        message={t(`places.search.positionFailures.${positionFailure}`)}
        action={{
          label: t('places.search.enterAddress'),
          onPress: onAddressPress,
        }}
      />
    );
  }
  if (query.isError) {
    return (
      <SheetNotice
        title={t('common.errorTitle')}
        message={translateError(t, query.error)}
        action={{
          label: t('common.retry'),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }
  if (!area || query.isPending) return <SkeletonRows />;

  const widerRadiusM = getWiderRadiusM(area.radiusM);
  const hasFilter = Object.values(search.filters).some(Boolean);
  return (
    <SheetNotice
      title={t('places.search.emptyTitle', {
        radius: formatDistance(area.radiusM),
      })}
      message={t(
        hasFilter
          ? 'places.search.emptyWithFilters'
          : 'places.search.emptyMessage'
      )}
      action={
        widerRadiusM === undefined
          ? { label: t('places.search.elsewhere'), onPress: onAddressPress }
          : {
              label: t('places.search.widen', {
                radius: formatDistance(widerRadiusM),
              }),
              onPress: () => search.changeRadius(widerRadiusM),
            }
      }
    />
  );
}
