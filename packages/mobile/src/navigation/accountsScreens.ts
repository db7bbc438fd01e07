import ChangeEmailScreen from '../screens/account/ChangeEmailScreen';
import ChangePasswordScreen from '../screens/account/ChangePasswordScreen';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import EditProfileScreen from '../screens/account/EditProfileScreen';
import EditTagScreen from '../screens/account/EditTagScreen';
import ExportDataScreen from '../screens/account/ExportDataScreen';
import PlansScreen from '../screens/account/PlansScreen';
import SignInScreen from '../screens/account/SignInScreen';
import TagScreen from '../screens/account/TagScreen';
import { renderSubscriberLayout } from './layouts';

export const ACCOUNTS_SCREENS = {
  SignIn: SignInScreen,
  Plans: PlansScreen,
  ChangeEmail: { screen: ChangeEmailScreen, layout: renderSubscriberLayout },
  ChangePassword: {
    screen: ChangePasswordScreen,
    layout: renderSubscriberLayout,
  },
  DeleteAccount: {
    screen: DeleteAccountScreen,
    layout: renderSubscriberLayout,
  },
  EditProfile: { screen: EditProfileScreen, layout: renderSubscriberLayout },
  EditTag: { screen: EditTagScreen, layout: renderSubscriberLayout },
  ExportData: { screen: ExportDataScreen, layout: renderSubscriberLayout },
  Tag: { screen: TagScreen, layout: renderSubscriberLayout },
};
