// Parses and runs one operator command.

import { Command, CommanderError } from 'commander';
import pg from 'pg';
import type { ServerContext } from '../context';
import { isDatabaseUnavailable } from '../db/errors';
import { runAudited } from '../services/audit/runAudited';
import type { Counts } from '../services/imports/reporter';
import { COMMAND_GROUPS, type Cli, type Output } from './cli';
import { COMMAND_REGISTRARS } from './commands';
import { createConsoleReporter } from './consoleReporter';

const EXIT_SUCCESS = 0;
const EXIT_FAILURE = 1;
const EXIT_ROWS_REJECTED = 2;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

function formatCounts(counts: Counts): string {
  const parts = Object.entries(counts).map(
    ([label, count]) => `${label}: ${count}`
  );
  return `Done. ${parts.join(', ')}`;
}

function describeError(error: unknown): string {
  if (isDatabaseUnavailable(error)) {
    return 'PostgreSQL is unavailable. Check DATABASE_URL, then run the command again.';
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code === UNDEFINED_TABLE_SQLSTATE
  ) {
    return `${error.message}. Run "npm run ops -- migrate" first.`;
  }
  return error instanceof Error ? error.message : String(error);
}

/** Returns the exit status. */
export async function runOps(
  args: string[],
  getContext: () => ServerContext,
  output: Output
): Promise<number> {
  const reporter = createConsoleReporter(output);
  const program = new Command('ops')
    .description(
      'Voielà operator commands. Exit status: 0 done; 1 failed, nothing changed; 2 done, with rejected rows.'
    )
    .exitOverride()
    .configureOutput({
      writeOut: text => output.printLine(text.trimEnd()),
      writeErr: text => output.printErrorLine(text.trimEnd()),
    });

  const cli: Cli = {
    program,
    printLine: output.printLine,
    getGroup: name =>
      program.commands.find(command => command.name() === name) ??
      program.command(name).description(COMMAND_GROUPS[name]),
    async runQuery(handler) {
      const counts = await handler(getContext(), reporter);
      const rejected = reporter.getRejectedCount();
      output.printLine(
        formatCounts(rejected ? { ...counts, rejected } : counts)
      );
    },
    runMutation: handler =>
      cli.runQuery(context =>
        runAudited(context, args, () => handler(context, reporter))
      ),
  };
  for (const registerCommands of COMMAND_REGISTRARS) registerCommands(cli);

  try {
    await program.parseAsync(args, { from: 'user' });
    return reporter.getRejectedCount() ? EXIT_ROWS_REJECTED : EXIT_SUCCESS;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    output.printErrorLine(`Error: ${describeError(error)}`);
    return EXIT_FAILURE;
  }
}
