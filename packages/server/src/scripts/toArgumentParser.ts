import { InvalidArgumentError } from 'commander';
import type { ValueParser } from '../services/imports/csvRow';

/** Adapts a field parser, so that commander names the invalid argument. */
export function toArgumentParser<Value>(
  parser: ValueParser<Value>
): ValueParser<Value> {
  return text => {
    try {
      return parser(text);
    } catch (error) {
      throw new InvalidArgumentError(`It ${(error as Error).message}.`);
    }
  };
}
