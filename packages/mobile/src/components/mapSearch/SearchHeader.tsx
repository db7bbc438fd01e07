// The top of the map's sheet: the destination, the list toggle and the categories.

import type { PlaceKind } from '@voiela/shared';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { MapSearch } from '../../hooks/useMapSearch';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import CategoryChips from './CategoryChips';

interface SearchHeaderProps {
  search: MapSearch;
  isListShown: boolean;
  onDestinationPress: () => void;
  onListToggle: () => void;
  onKindChange: (kind: PlaceKind) => void;
}

export default function SearchHeader({
  search: { area, kind, isOnline },
  isListShown,
  onDestinationPress,
  onListToggle,
  onKindChange,
}: SearchHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Touchable
          disabled={!isOnline}
          onPress={onDestinationPress}
          style={[styles.destination, { backgroundColor: colors.inset }]}
        >
          <Icon icon={Search} color="secondary" size={20} />
          <AppText
            color={area?.label ? 'text' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {area?.label ?? t('places.search.destination')}
          </AppText>
        </Touchable>
        <IconButton
          icon={isListShown ? MapIcon : List}
          label={t(
            isListShown ? 'places.search.showMap' : 'places.search.showList'
          )}
          onPress={onListToggle}
        />
      </View>
      <CategoryChips selectedKind={kind} onKindChange={onKindChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.l },
  row: { flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.xs },
  destination: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radii.xl,
  },
  label: { flex: 1 },
});
