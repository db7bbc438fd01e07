// The five bottom tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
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
  screens: {
    Home: HomeScreen,
    Map: MapSearchScreen,
    Trips: TripsScreen,
    Account: { screen: AccountScreen, layout: renderSubscriberLayout },
    Menu: MenuScreen,
  },
});
