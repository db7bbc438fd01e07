import HelpScreen from '../screens/support/HelpScreen';

export const SUPPORT_SCREENS = { Help: HelpScreen };
