// Runs the hooks that must stay active whichever screen is open.

import { useHelpPrefetch } from '../hooks/useHelp';
import { useParkingSync } from '../hooks/useParkingSync';
import { useReservationSync } from '../hooks/useReservations';
import { useTokenRevocation } from '../hooks/useSession';

export default function BackgroundTasks() {
  useTokenRevocation();
  useHelpPrefetch();
  useParkingSync();
  useReservationSync();
  return null;
}
