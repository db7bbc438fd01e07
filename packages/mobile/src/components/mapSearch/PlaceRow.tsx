// One search result: name, distance, address, status and figure.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PlaceResult } from '../../helpers/placeSearch';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import SplitRow from '../SplitRow';
import StatusLabel from '../StatusLabel';
import Touchable from '../Touchable';

interface PlaceRowProps {
  result: PlaceResult;
  onPress: (placeId: string) => void;
}

export default memo(function PlaceRow({ result, onPress }: PlaceRowProps) {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();

  const figure = (
    <>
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
    </>
  );

  return (
    <Touchable
      testID="place-row"
      onPress={() => onPress(result.id)}
      style={[styles.row, { borderBottomColor: colors.hairline }]}
    >
      <SplitRow trailing={figure}>
        <AppText numberOfLines={2}>{toDisplayCase(result.name)}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {[formatDistance(result.distanceM), toDisplayCase(result.address)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {result.status && <StatusLabel {...result.status} />}
      </SplitRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  caption: { textAlign: 'right' },
});
