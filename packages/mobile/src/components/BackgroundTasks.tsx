// Runs the hooks that must stay active whichever screen is open.

import { useHelpPrefetch } from '../hooks/useHelp';
import { useTokenRevocation } from '../hooks/useSession';

export default function BackgroundTasks() {
  useTokenRevocation();
  useHelpPrefetch();
  return null;
}
