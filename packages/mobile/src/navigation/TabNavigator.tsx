// The five bottom tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { refetchStaleUserQueries } from '../hooks/useUserQuery';
import AccountScreen from '../screens/account/AccountScreen';
import HomeScreen from '../screens/home/HomeScreen';
import MapSearchScreen from '../screens/map/MapSearchScreen';
import MenuScreen from '../screens/menu/MenuScreen';
import TripsScreen from '../screens/trips/TripsScreen';
import { renderPublicLayout, renderSubscriberLayout } from './layouts';
import TabBar from './TabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: renderPublicLayout,
  // Tabs stay mounted, so returning to one refetches nothing by itself.
  screenListeners: { focus: () => void refetchStaleUserQueries() },
  screens: {
    Home: HomeScreen,
    Map: MapSearchScreen,
    Trips: TripsScreen,
    Account: { screen: AccountScreen, layout: renderSubscriberLayout },
    Menu: MenuScreen,
  },
});
