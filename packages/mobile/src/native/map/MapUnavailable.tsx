// Replaces the map in a build that has no Google Maps key.

import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import type { MapViewProps } from '../../context/deviceViews';
import { useTheme } from '../../context/ThemeContext';

export default function MapUnavailable({ padding }: MapViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const areaStyle = {
    backgroundColor: colors.inset,
    paddingTop: padding.top,
    paddingBottom: padding.bottom,
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.area, areaStyle]}>
      <EmptyState
        icon={MapIcon}
        title={t('device.mapUnavailableTitle')}
        message={t('device.mapUnavailableMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ area: { justifyContent: 'center' } });
