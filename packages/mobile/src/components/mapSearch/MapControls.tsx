// The buttons that float on the map: "Search this area" and "Near me".

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import type { MapSearch } from '../../hooks/useMapSearch';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

interface MapControlsProps {
  search: MapSearch;
  onAreaPress: () => void;
  onNearMePress: () => void;
}

export default function MapControls({
  search,
  onAreaPress,
  onNearMePress,
}: MapControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.row, { top: insets.top + spacing.m }]}>
      <View style={styles.center}>
        {search.hasUserMovedMap && search.isOnline && (
          <Touchable
            onPress={onAreaPress}
            style={[styles.areaButton, { backgroundColor: colors.card }]}
          >
            <AppText variant="label" color="action">
              {t('places.search.thisArea')}
            </AppText>
          </Touchable>
        )}
      </View>
      <IconButton
        isFloating
        icon={LocateFixed}
        label={t('places.search.nearMe')}
        isDisabled={!search.isOnline || search.isLocating}
        onPress={onNearMePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: MIN_TOUCH_SIZE,
    right: spacing.m,
    flexDirection: 'row',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  center: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  areaButton: {
    justifyContent: 'center',
    paddingHorizontal: spacing.l,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
