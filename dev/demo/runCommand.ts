// Runs the operator's real commands in process.

import { withTempFile } from '@voiela/server/src/__tests__/support/tempFiles';
import type { ServerContext } from '@voiela/server/src/context';
import { runOps } from '@voiela/server/src/scripts/runOps';

/** Returns the command's output. Throws unless its exit status is 0. */
export async function runCommand(
  context: ServerContext,
  args: string[]
): Promise<string> {
  const lines: string[] = [];
  const printLine = (line: string) => lines.push(line);
  const exitCode = await runOps(args, () => context, {
    printLine,
    printErrorLine: printLine,
  });
  if (exitCode !== 0) {
    throw new Error(
      `"ops ${args.join(' ')}" exited with ${exitCode}:\n${lines.slice(0, 20).join('\n')}`
    );
  }
  return lines.join('\n');
}

export function runImport(
  context: ServerContext,
  kind: string,
  content: string | Uint8Array,
  options: string[] = []
): Promise<string> {
  return withTempFile(content, file =>
    runCommand(context, ['import', kind, file, ...options])
  );
}
