// A row of tiles with a place's headline figures.

import type { Place } from '@voiela/shared';
import { StyleSheet, View } from 'react-native';
import { getPlaceFacts } from '../../helpers/placeFacts';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePlaceFormatContext } from '../../hooks/usePlaceFormatContext';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';

interface PlaceFactsProps {
  place: Place;
}

export default function PlaceFacts({ place }: PlaceFactsProps) {
  const isLargeText = useIsLargeText();
  const facts = getPlaceFacts(place, usePlaceFormatContext());
  if (facts.length === 0) return null;

  return (
    <View style={styles.row}>
      {facts.map(({ value, label }) => (
        <Card key={label} style={[styles.tile, !isLargeText && styles.column]}>
          <View accessible>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  tile: { flexGrow: 1, maxWidth: '100%', padding: spacing.m },
  column: { flexBasis: 104 },
});
