// Wrappers for a navigator's `screenLayout` and a screen's `layout`.

import type { PropsWithChildren, ReactElement } from 'react';
import SubscriberGate from '../components/account/SubscriberGate';
import CrashBoundary from '../components/CrashBoundary';

export function renderPublicLayout({
  children,
}: PropsWithChildren): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}

export function renderSubscriberLayout({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <CrashBoundary>
      <SubscriberGate>{children}</SubscriberGate>
    </CrashBoundary>
  );
}
