// Signs in, then goes to Home.

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import SignInForm from '../../components/account/SignInForm';
import { useSessionStatus } from '../../hooks/useSession';

export default function SignInScreen() {
  const navigation = useNavigation();
  const isSignedIn = useSessionStatus() === 'signed_in';

  useEffect(() => {
    if (isSignedIn)
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }, [isSignedIn, navigation]);

  return <SignInForm />;
}
