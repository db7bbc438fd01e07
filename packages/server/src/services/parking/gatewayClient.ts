// The HTTP client of the car parks' gateway. docs/parking.md has the protocol.

import {
  MINUTE_MS,
  type BarrierDirection,
  type BarrierFailureReason,
} from '@voiela/shared';
import type { AxiosRequestConfig } from 'axios';
import * as yup from 'yup';
import type { Config } from '../../config/config';
import { requireSetting } from '../../config/requireSetting';
import type { ServerContext } from '../../context';
import { sendBearerRequest } from '../http/sendBearerRequest';

const MAX_COMMAND_ATTEMPTS = 2;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
// An earlier time is a zero value or an unset clock (0001, 1970, 2000).
const EARLIEST_VALID_TIME = new Date('2001-01-01');

export interface BarrierCommand {
  commandId: string;
  stayId: string;
  barrierRef: string;
  direction: BarrierDirection;
  tagNumber: string;
  plate: string;
  expiresAt: string;
}

export type CommandResult =
  { outcome: 'opened'; openedAt: Date } | { outcome: BarrierFailureReason };

export interface Stay {
  enteredAt: Date;
  exitedAt: Date | null;
}

/** `absent`: the car never came in. `unknown`: there was no usable response. */
export type StayLookup = Stay | 'absent' | 'unknown';

const timeSchema = yup.string().required().datetime({ allowOffset: true });

export function isGatewayConfigured(config: Config): boolean {
  return config.BARRIER_URL !== undefined && config.BARRIER_KEY !== undefined;
}

/** Throws `not_configured` if a setting is missing. */
export function requireGatewaySettings(config: Config) {
  return {
    url: requireSetting(config, 'BARRIER_URL'),
    key: requireSetting(config, 'BARRIER_KEY'),
  };
}

function parseTime(context: ServerContext, value: unknown): Date {
  const time = new Date(timeSchema.validateSync(value, { strict: true }));
  const latestMs = context.getCurrentTime().getTime() + MAX_CLOCK_SKEW_MS;
  if (time >= EARLIEST_VALID_TIME && time.getTime() <= latestMs) return time;
  throw new RangeError('The gateway time is outside the valid range.');
}

/** Resolves to null for `expectedErrorStatus`, and rejects for any other error. */
async function callGateway(
  { config }: ServerContext,
  request: AxiosRequestConfig,
  expectedErrorStatus: number
): Promise<Record<string, unknown> | null> {
  const settings = requireGatewaySettings(config);
  const { status, data } = await sendBearerRequest(settings, {
    ...request,
    validateStatus: code => code === 200 || code === expectedErrorStatus,
  });
  return status === 200 ? (Object(data) as Record<string, unknown>) : null;
}

/** Never rejects. A second attempt is safe, because a commandId opens once. */
export async function sendBarrierCommand(
  context: ServerContext,
  command: BarrierCommand,
  signal: AbortSignal
): Promise<CommandResult> {
  const request = { method: 'POST', url: '/commands', data: command, signal };
  for (let attempt = 1; attempt <= MAX_COMMAND_ATTEMPTS; attempt++) {
    try {
      const body = await callGateway(context, request, 409);
      return body
        ? { outcome: 'opened', openedAt: parseTime(context, body.openedAt) }
        : { outcome: 'refused' };
    } catch (err) {
      const { commandId } = command;
      context.logger.warn({ err, commandId }, 'barrier command failed');
      if (signal.aborted) break;
    }
  }
  return { outcome: 'no_response' };
}

/** Never rejects. */
export async function fetchStay(
  context: ServerContext,
  stayId: string,
  signal: AbortSignal
): Promise<StayLookup> {
  try {
    const request = { url: `/stays/${stayId}`, signal };
    const body = await callGateway(context, request, 404);
    if (!body) return 'absent';
    const enteredAt = parseTime(context, body.enteredAt);
    const exitedAt = body.exitedAt ? parseTime(context, body.exitedAt) : null;
    return { enteredAt, exitedAt };
  } catch (err) {
    context.logger.warn({ err }, 'stay lookup failed');
    return 'unknown';
  }
}
