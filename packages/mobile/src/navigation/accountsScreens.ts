import PlansScreen from '../screens/account/PlansScreen';
import SignInScreen from '../screens/account/SignInScreen';

export const ACCOUNTS_SCREENS = { SignIn: SignInScreen, Plans: PlansScreen };
