// Runs the hooks that must stay active whichever screen is open.

import { useTokenRevocation } from '../hooks/useSession';

export default function BackgroundTasks() {
  useTokenRevocation();
  return null;
}
