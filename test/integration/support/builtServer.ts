// Runs the production build as child processes.

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { waitUntil } from './waitUntil';

const DIST_DIRECTORY = 'packages/server/dist';
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|PG\w+)$/;

/** Builds into a temporary copy of the root, which has no .env file. */
async function createReleaseDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'voiela-release-'));
  afterAll(() => rm(directory, { recursive: true }));
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'build.ts', path.join(directory, DIST_DIRECTORY)],
    { cwd: 'packages/server' }
  );
  await copyFile('package.json', path.join(directory, 'package.json'));
  for (const name of ['node_modules', 'packages/server/node_modules']) {
    await symlink(path.resolve(name), path.join(directory, name));
  }
  return directory;
}

/** Builds the server for a whole test file. Await it at the top level. */
export async function buildServer() {
  const directory = await createReleaseDirectory();
  const inheritedEntries = Object.entries(process.env).filter(([name]) =>
    INHERITED_VARIABLE_PATTERN.test(name)
  );

  /** Starts a process group, which is killed when the test ends. */
  function spawnProcess([command, ...args]: string[], environment: object) {
    const child = spawn(command, args, {
      cwd: directory,
      env: { ...Object.fromEntries(inheritedEntries), ...environment },
      detached: true,
    });
    const lines: string[] = [];
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', line => lines.push(line));
    }
    let isClosed = false;
    const closing = once(child, 'close').finally(() => (isClosed = true));
    async function kill() {
      if (!isClosed) process.kill(-child.pid, 'SIGKILL');
      await closing;
    }
    onTestFinished(kill);
    return {
      child,
      lines,
      kill,
      waitForExitCode: async () => (await closing)[0],
      /** Returns the first log entry whose line contains `text`. */
      waitForLog: (text: string) =>
        waitUntil(() => {
          const line = lines.find(candidate => candidate.includes(text));
          if (!line && isClosed) {
            throw new Error(`Exited without "${text}":\n${lines.join('\n')}`);
          }
          return line && JSON.parse(line);
        }),
    };
  }

  return {
    spawnOps: (environment: object, ...args: string[]) =>
      spawnProcess(
        [process.execPath, `${DIST_DIRECTORY}/ops.js`, ...args],
        environment
      ),

    async spawnServer(
      environment: object,
      command = [process.execPath, `${DIST_DIRECTORY}/server.js`]
    ) {
      const serverProcess = spawnProcess(command, {
        PUBLIC_URL: 'https://api.example.org',
        PORT: '0',
        ...environment,
      });
      const { port } = await serverProcess.waitForLog('"listening"');
      const url = `http://127.0.0.1:${port}`;
      return { ...serverProcess, url, api: supertest(url) };
    },
  };
}

/** Returns the settings that give a process the database and inbox of `server`. */
export function getSharedSettings(server) {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM } = server.context.config;
  return { DATABASE_URL, SMTP_URL, MAIL_FROM };
}
