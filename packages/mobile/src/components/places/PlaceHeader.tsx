// A place's kind, brand, name, address and distance from the user.

import {
  computeDistanceM,
  normalizeSearchText,
  type Place,
} from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/usePosition';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import PageTitle from '../PageTitle';
import { ICON_BY_PLACE_KIND } from './placeIcons';

interface PlaceHeaderProps {
  place: Place;
}

export default function PlaceHeader({ place }: PlaceHeaderProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { position } = usePosition();
  const brand = place.details.brand ?? '';
  const isBrandInName = normalizeSearchText(place.name).includes(
    normalizeSearchText(brand)
  );
  const labels = [
    t(`places.kinds.${place.kind}`),
    !isBrandInName && brand,
    place.kind === 'fuel' &&
      place.details.isOnMotorway &&
      t('places.fuel.motorway'),
  ];

  return (
    <View style={styles.header}>
      <View style={styles.kindRow}>
        <Icon icon={ICON_BY_PLACE_KIND[place.kind]} color="action" size={18} />
        <AppText variant="label" color="action" style={styles.kind}>
          {labels.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <PageTitle>{toDisplayCase(place.name)}</PageTitle>
      {!!place.address && (
        <AppText selectable color="secondary">
          {toDisplayCase(place.address)}
        </AppText>
      )}
      {position && (
        <AppText variant="caption" color="secondary">
          {t('places.distanceFromUser', {
            distance: formatDistance(computeDistanceM(position, place)),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  kindRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  kind: { flex: 1 },
});
