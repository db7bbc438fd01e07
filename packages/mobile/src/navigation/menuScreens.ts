import AboutScreen from '../screens/menu/AboutScreen';
import AppearanceScreen from '../screens/menu/AppearanceScreen';
import LanguageScreen from '../screens/menu/LanguageScreen';
import NavAppScreen from '../screens/menu/NavAppScreen';

export const MENU_SCREENS = {
  About: AboutScreen,
  Appearance: AppearanceScreen,
  Language: LanguageScreen,
  NavApp: NavAppScreen,
};
