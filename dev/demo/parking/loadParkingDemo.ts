// Drives past stays through the real service, on a clock that is set back.

import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@voiela/server/src/context';
import { enterCarPark } from '@voiela/server/src/services/parking/enterCarPark';
import { exitCarPark } from '@voiela/server/src/services/parking/exitCarPark';
import {
  addDays,
  fromParisWallClock,
  MINUTE_MS,
  toParisDate,
} from '@voiela/shared';
import { startBarrierSimulator } from '../../simulators/barrier/startBarrierSimulator';
import { DEMO_TAG_CAR_PARK } from '../places/tagCarPark';
import { DEMO_TAG_NUMBERS } from '../subscribers';

const PAST_STAYS = [
  { daysAgo: 96, entryTime: '19:42', minutes: 204 },
  { daysAgo: 63, entryTime: '10:18', minutes: 47 },
  { daysAgo: 41, entryTime: '09:05', minutes: 512 },
  { daysAgo: 19, entryTime: '14:31', minutes: 158 },
  { daysAgo: 5, entryTime: '20:07', minutes: 112 },
  { daysAgo: 1, entryTime: '12:24', minutes: 53 },
];

/** The ids are fixed, so that an interrupted load adds no stay twice. */
function buildSessionId(index: number): string {
  return `de300000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export async function loadParkingDemo(context: ServerContext): Promise<void> {
  const { tagId, userId } = await context.db
    .selectFrom('tags')
    .select(['id as tagId', 'userId'])
    .where('number', '=', DEMO_TAG_NUMBERS.car)
    .executeTakeFirstOrThrow();
  const gate = await context.db
    .selectFrom('places')
    .select(['id as carParkId', 'lat', 'lng'])
    .where('barrierRef', '=', DEMO_TAG_CAR_PARK.barrierRef)
    .executeTakeFirstOrThrow();

  let time = context.getCurrentTime();
  const today = toParisDate(time);
  const simulator = await startBarrierSimulator(() => time);
  const pastContext = {
    ...context,
    config: { ...context.config, ...simulator.settings },
    getCurrentTime: () => time,
  };
  try {
    for (const [index, stay] of PAST_STAYS.entries()) {
      const id = buildSessionId(index);
      const date = addDays(today, -stay.daysAgo);
      time = fromParisWallClock(Date.parse(`${date}T${stay.entryTime}Z`));
      const entry = { ...gate, id, tagId, pressedSecondsAgo: 0 };
      await enterCarPark(pastContext, userId, entry);

      time = new Date(time.getTime() + stay.minutes * MINUTE_MS);
      const exit = { id: randomUUID(), pressedSecondsAgo: 0 };
      await exitCarPark(pastContext, { id, userId }, exit);
    }
  } finally {
    await simulator.stop();
  }
}
