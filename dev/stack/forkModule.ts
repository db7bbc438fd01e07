import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs a module of this directory in a child process. The module sends one
 * message when it is ready, and exits when its parent disconnects or dies.
 */
export function forkModule(fileName: string, args: string[] = []) {
  const child = fork(new URL(fileName, import.meta.url), args, {
    execArgv: ['--import', 'tsx'],
  });
  const exitPromise = once(child, 'exit');
  const messagePromise = new Promise<string>(resolve =>
    child.once('message', resolve)
  );

  return {
    child,
    /** Returns the module's message. */
    waitUntilReady: () =>
      Promise.race([
        messagePromise,
        exitPromise.then(() => {
          throw new Error(
            `${fileName} exited during startup (${child.signalCode ?? child.exitCode}).`
          );
        }),
      ]),
    stop: async () => {
      if (child.connected) child.disconnect();
      await exitPromise;
    },
  };
}
