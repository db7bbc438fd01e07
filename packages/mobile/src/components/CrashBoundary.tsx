// Catches a render error, reports it and shows CrashFallback.

import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useCrashRecovery } from '../hooks/useCrashRecovery';
import CrashFallback from './CrashFallback';

interface CrashBoundaryProps {
  children: ReactNode;
}

export default function CrashBoundary({ children }: CrashBoundaryProps) {
  const callbacks = useCrashRecovery();
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} {...callbacks}>
      {children}
    </ErrorBoundary>
  );
}
