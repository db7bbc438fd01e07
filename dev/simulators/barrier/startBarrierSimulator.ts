// The car parks' gateway over HTTP, with faults that are switched per tag.

import { randomUUID } from 'node:crypto';
import type { BarrierCommand } from '@voiela/server/src/services/parking/gatewayClient';
import express, { type Response } from 'express';
import { listenOnLoopback } from '../../stack/listenOnLoopback';
import { requireBearerKey } from '../requireBearerKey';
import type { BarrierMode } from './barrierModes';
import {
  buildRefusal,
  createBarriers,
  type CommandResponse,
} from './createBarriers';

export type BarrierSimulator = Awaited<
  ReturnType<typeof startBarrierSimulator>
>;

function sendResponse(response: Response, { status, body }: CommandResponse) {
  if (!response.headersSent) response.status(status).json(body);
}

export async function startBarrierSimulator(getCurrentTime = () => new Date()) {
  const key = randomUUID();
  const { executeCommand, ...barriers } = createBarriers(getCurrentTime);
  const modeByTagNumber = new Map<string, BarrierMode>();
  const switches = { isRecordAvailable: true };
  /** Commands that have not been executed, or not been answered. */
  const heldCommands = new Map<Response, BarrierCommand>();

  const app = express();
  app.use(requireBearerKey(key));

  app.post('/commands', express.json(), (request, response) => {
    const command = request.body as BarrierCommand;
    switch (modeByTagNumber.get(command.tagNumber) ?? 'normal') {
      case 'normal':
        sendResponse(response, executeCommand(command));
        break;
      case 'no_car':
        sendResponse(response, buildRefusal('No car is at the barrier.'));
        break;
      case 'silent':
        heldCommands.set(response, command);
        break;
      case 'answer_withheld':
        executeCommand(command);
        heldCommands.set(response, command);
        break;
      case 'connection_reset':
        executeCommand(command);
        request.socket.destroy();
        break;
      case 'proxy_timeout':
        heldCommands.set(response, command);
        response.status(504).send('<h1>Gateway Timeout</h1>');
        break;
    }
  });

  app.get('/stays/:stayId', (request, response) => {
    const stay = barriers.stays.get(request.params.stayId);
    if (!switches.isRecordAvailable) response.sendStatus(503);
    else if (!stay) response.status(404).json({ message: 'Unknown stay.' });
    else response.json({ enteredAt: stay.enteredAt, exitedAt: stay.exitedAt });
  });

  const { url, stop } = await listenOnLoopback(app);
  return {
    ...barriers,
    settings: { BARRIER_URL: url, BARRIER_KEY: key },
    modeByTagNumber,
    switches,
    heldCommands,
    stop,
    /** Executes and answers the tag's held commands, late. */
    releaseCommands(tagNumber: string): void {
      for (const [response, command] of heldCommands) {
        if (command.tagNumber !== tagNumber) continue;
        heldCommands.delete(response);
        sendResponse(response, executeCommand(command));
      }
    },
  };
}
