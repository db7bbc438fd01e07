// The root stack. Route params are inferred from each screen's StaticScreenProps.

import {
  createStaticNavigation,
  DefaultTheme,
  StackActions,
  useNavigationContainerRef,
  type ParamListBase,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '../context/ThemeContext';
import { useUserChangeListener } from '../hooks/useUserChangeListener';
import { ACCOUNTS_SCREENS } from './accountsScreens';
import { BILLING_SCREENS } from './billingScreens';
import { MENU_SCREENS } from './menuScreens';
import { PARKING_SCREENS } from './parkingScreens';
import { PLACES_SCREENS } from './placesScreens';
import { RESERVATIONS_SCREENS } from './reservationsScreens';
import { SUPPORT_SCREENS } from './supportScreens';
import { TRIPS_SCREENS } from './tripsScreens';
import { renderPublicLayout } from './layouts';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: renderPublicLayout,
  screens: {
    Tabs: TabNavigator,
    ...ACCOUNTS_SCREENS,
    ...BILLING_SCREENS,
    ...MENU_SCREENS,
    ...PARKING_SCREENS,
    ...PLACES_SCREENS,
    ...RESERVATIONS_SCREENS,
    ...SUPPORT_SCREENS,
    ...TRIPS_SCREENS,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
/* eslint-enable */

const Navigation = createStaticNavigation(RootStack);

export default function AppNavigator() {
  const { colors, colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  // Route params hold the previous user's data, such as a disputed charge.
  useUserChangeListener(() =>
    navigationRef.dispatch(StackActions.popTo('Tabs'))
  );

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <Navigation
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    />
  );
}
