import type { Command } from 'commander';
import type { ServerContext } from '../context';
import type { Counts, Reporter } from '../services/imports/reporter';

export interface Output {
  printLine: (line: string) => void;
  printErrorLine: (line: string) => void;
}

type CommandHandler = (
  context: ServerContext,
  reporter: Reporter
) => Promise<Counts>;

/** What an area needs to register its commands. */
export interface Cli {
  program: Command;
  /** Returns the parent command `name`, such as "import" or "user". */
  getGroup: (name: CommandGroup) => Command;
  printLine: Output['printLine'];
  /** Runs a command that changes data, audits it and prints its counts. */
  runMutation: (handler: CommandHandler) => Promise<void>;
  /** Runs a read-only command and prints its counts. */
  runQuery: (handler: CommandHandler) => Promise<void>;
}

export const COMMAND_GROUPS = {
  import: 'Load a file or feed. FILE may be zipped, gzipped or an http(s) URL.',
  user: "Manage a subscriber's sign-in",
};

type CommandGroup = keyof typeof COMMAND_GROUPS;
