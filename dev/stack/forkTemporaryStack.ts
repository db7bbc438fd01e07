import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the stack and a built preview on free ports and a temporary database. */
export async function forkTemporaryStack() {
  const child = fork(new URL('./temporaryStackProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  const exitPromise = once(child, 'exit');
  const previewUrl = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', code =>
      reject(new Error(`The stack exited with code ${code} during startup.`))
    );
  });
  return {
    previewUrl,
    stop: async () => {
      if (child.connected) child.disconnect();
      await exitPromise;
    },
  };
}
