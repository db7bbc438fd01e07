// The entry point of the operator's commands.

import { parseConfig } from '../config/config';
import { loadEnvironment } from '../config/loadEnvironment';
import { createContext, type ServerContext } from '../context';
import { runOps } from './runOps';

let context: ServerContext | undefined;

// Created on first use, so that --help needs no DATABASE_URL.
function getContext(): ServerContext {
  context ??= createContext(parseConfig(loadEnvironment()));
  return context;
}

process.exitCode = await runOps(process.argv.slice(2), getContext, {
  printLine: line => console.log(line),
  printErrorLine: line => console.error(line),
});
await context?.pool.end();
