// One search result: name, distance, address, status and figure.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PlaceResult } from '../../helpers/placeSearch';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import StatusLabel from '../StatusLabel';
import Touchable from '../Touchable';

interface PlaceRowProps {
  result: PlaceResult;
  onPress: (placeId: string) => void;
}

export default memo(function PlaceRow({ result, onPress }: PlaceRowProps) {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();

  return (
    <Touchable
      testID="place-row"
      onPress={() => onPress(result.id)}
      style={[styles.row, { borderBottomColor: colors.hairline }]}
    >
      <View style={styles.body}>
        <AppText numberOfLines={2}>{toDisplayCase(result.name)}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {[formatDistance(result.distanceM), toDisplayCase(result.address)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {result.status && <StatusLabel {...result.status} />}
      </View>
      <View style={styles.figure}>
        {!!result.value && (
          <AppText variant="strong" isNumeric>
            {result.value}
          </AppText>
        )}
        {!!result.caption && (
          <AppText variant="caption" color="secondary" style={styles.caption}>
            {result.caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.m,
    paddingVertical: spacing.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1, gap: 2 },
  figure: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
  caption: { textAlign: 'right' },
});
