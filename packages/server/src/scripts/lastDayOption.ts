import { Option } from 'commander';
import { parseDate } from '../services/imports/parseDates';
import { toArgumentParser } from './toArgumentParser';

export interface LastDayOptions {
  lastDay?: string;
}

export const LAST_DAY_OPTION = new Option(
  '--last-day <date>',
  'the last day of service, which ends the monthly fee (default: today)'
).argParser(toArgumentParser(parseDate));
