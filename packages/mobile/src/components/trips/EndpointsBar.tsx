// Floats over a trip's map: the back button, the origin and the destination.

import { useNavigation } from '@react-navigation/native';
import type { LabeledPosition } from '@voiela/shared';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import type { EndpointName } from '../../hooks/useTripEndpoints';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import EndpointMarker from './EndpointMarker';

/** The height of the map that the bar covers, below the safe area. */
export const ENDPOINTS_BAR_HEIGHT = 2 * MIN_TOUCH_SIZE + spacing.s;

interface EndpointsBarProps {
  endpoints: Partial<Record<EndpointName, LabeledPosition>>;
  /** Without the two handlers, the bar is read-only. */
  onEdit?: (name: EndpointName) => void;
  onSwap?: () => void;
}

export default function EndpointsBar({
  endpoints,
  onEdit,
  onSwap,
}: EndpointsBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  function renderEndpoint(name: EndpointName) {
    const role = t(`trips.plan.${name}`);
    const label = endpoints[name]?.label;
    const content = (
      <>
        <EndpointMarker name={name} />
        <AppText
          color={label ? 'text' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.fill}
        >
          {label ?? role}
        </AppText>
      </>
    );
    if (!onEdit) return <View style={styles.row}>{content}</View>;
    return (
      <Touchable
        aria-label={label ? `${role}, ${label}` : role}
        onPress={() => onEdit(name)}
        style={styles.row}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { top, backgroundColor: colors.card }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.endpoints}>
        {renderEndpoint('origin')}
        <View style={[styles.divider, { backgroundColor: colors.hairline }]} />
        {renderEndpoint('destination')}
      </View>
      {onSwap && (
        <IconButton
          icon={ArrowUpDown}
          label={t('trips.plan.swap')}
          onPress={onSwap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.m,
    right: spacing.m,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.s,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.l,
    boxShadow: FLOATING_SHADOW,
  },
  endpoints: { flex: 1, marginRight: spacing.s },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: spacing.xl },
  fill: { flex: 1 },
});
