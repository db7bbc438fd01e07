// Signs in, then goes to Home or, with `shouldGoBack`, to the previous screen.

import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect } from 'react';
import SignInForm from '../../components/account/SignInForm';
import { useSessionStatus } from '../../hooks/useSession';

type SignInScreenProps = StaticScreenProps<
  { shouldGoBack: boolean } | undefined
>;

export default function SignInScreen({ route }: SignInScreenProps) {
  const shouldGoBack = route.params?.shouldGoBack;
  const navigation = useNavigation();
  const isSignedIn = useSessionStatus() === 'signed_in';

  useEffect(() => {
    if (!isSignedIn) return;
    if (shouldGoBack) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }, [isSignedIn, navigation, shouldGoBack]);

  return <SignInForm />;
}
