// The bottom tab bar.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';

const ICON_BY_TAB = {
  Home: House,
  Map: MapIcon,
  Trips: Route,
  Account: UserRound,
  Menu,
};
/** On iOS, the role "tab" maps to no accessibility trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.page,
    borderTopColor: colors.hairline,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof ICON_BY_TAB;
        const isSelected = index === state.index;
        const color = isSelected ? 'action' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <Icon icon={ICON_BY_TAB[name]} color={color} size={24} />
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11, lineHeight: 14 },
});
