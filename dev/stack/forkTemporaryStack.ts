import { forkModule } from './forkModule';

/** Starts the stack and a built preview on free ports and a temporary database. */
export async function forkTemporaryStack() {
  const { waitUntilReady, stop } = forkModule('temporaryStackProcess.ts');
  return { previewUrl: await waitUntilReady(), stop };
}
