import { getDevice } from '../context/deviceServices';
import { queryClient } from '../services/queryClient';

/** Returns the error boundary's callbacks. */
export function useCrashRecovery() {
  return {
    onError: (error: unknown) => getDevice().reportError(error),
    // A damaged cached response would crash the screen again.
    onReset: () => queryClient.removeQueries({ type: 'inactive' }),
  };
}
