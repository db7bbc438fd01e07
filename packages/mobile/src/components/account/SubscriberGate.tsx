// Shows the sign-in form in place of a subscriber-only screen until sign-in.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionStatus } from '../../hooks/useSession';
import { selectUserId, useSessionStore } from '../../stores/sessionStore';
import SignInForm from './SignInForm';

interface SubscriberGateProps {
  children: ReactNode;
}

export default function SubscriberGate({ children }: SubscriberGateProps) {
  const isSignedIn = useSessionStatus() === 'signed_in';
  const userId = useSessionStore(selectUserId);
  // An expired session keeps the screen mounted, so that typed text survives.
  // The key discards that state if a different user signs in.
  return (
    <>
      {userId !== null && (
        <View key={userId} style={isSignedIn ? styles.visible : styles.hidden}>
          {children}
        </View>
      )}
      {!isSignedIn && <SignInForm />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
