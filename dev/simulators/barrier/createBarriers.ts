// The simulated car parks: what a command does, and the record of stays.

import type { BarrierCommand } from '@voiela/server/src/services/parking/gatewayClient';

interface RecordedStay {
  tagNumber: string;
  enteredAt: Date;
  exitedAt: Date | null;
}

export interface CommandResponse {
  status: 200 | 409;
  body: { openedAt: Date } | { message: string };
}

export function buildRefusal(message: string): CommandResponse {
  return { status: 409, body: { message } };
}

export function createBarriers(getCurrentTime: () => Date) {
  const stays = new Map<string, RecordedStay>();
  /** One item for each time that a barrier opened. */
  const openings: (BarrierCommand & { openedAt: Date })[] = [];

  /** Ends the tag's stays, as when the car leaves by any lane. */
  function recordExit(tagNumber: string): void {
    for (const stay of stays.values()) {
      if (stay.tagNumber === tagNumber) stay.exitedAt ??= getCurrentTime();
    }
  }

  function executeCommand(command: BarrierCommand): CommandResponse {
    const { commandId, stayId, tagNumber } = command;
    const opening = openings.find(item => item.commandId === commandId);
    if (opening) return { status: 200, body: { openedAt: opening.openedAt } };

    const openedAt = getCurrentTime();
    if (openedAt > new Date(command.expiresAt)) {
      return buildRefusal('The command has expired.');
    }
    if (command.direction === 'entry') {
      stays.set(stayId, { tagNumber, enteredAt: openedAt, exitedAt: null });
    } else {
      // The barrier cannot tell whose car is waiting, so it opens for any stayId.
      const stay = stays.get(stayId);
      if (stay?.exitedAt === null) recordExit(tagNumber);
    }
    openings.push({ ...command, openedAt });
    return { status: 200, body: { openedAt } };
  }

  return { stays, openings, recordExit, executeCommand };
}
