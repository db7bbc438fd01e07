// Imports the simulator's car parks, then books through the real service.

import type { ServerContext } from '@voiela/server/src/context';
import { createReservation } from '@voiela/server/src/services/reservations/createReservation';
import { createQuote } from '@voiela/server/src/services/reservations/quotes';
import {
  addDays,
  DAY_MS,
  fromParisWallClock,
  HOUR_MS,
  toParisDate,
} from '@voiela/shared';
import { runCommand } from '../runCommand';
import { DEMO_TAG_NUMBERS } from '../subscribers';

const BOOKING_AGE_MS = 30 * DAY_MS;

// The ids are fixed, so that an interrupted load books nothing twice.
const DEMO_RESERVATIONS = [
  {
    id: 'de300000-0000-4000-9000-000000000001',
    placeName: 'Annecy Hôtel de Ville',
    dayOffset: -23,
    hours: 8,
  },
  {
    id: 'de300000-0000-4000-9000-000000000002',
    placeName: 'Marseille Gare',
    dayOffset: 9,
    hours: 48,
  },
];

export async function loadReservationsDemo(
  context: ServerContext
): Promise<void> {
  await runCommand(context, ['import', 'partner']);

  const { userId, plate } = await context.db
    .selectFrom('tags')
    .select(['userId', 'plate'])
    .where('number', '=', DEMO_TAG_NUMBERS.car)
    .executeTakeFirstOrThrow();
  const now = context.getCurrentTime();
  const pastContext = {
    ...context,
    getCurrentTime: () => new Date(now.getTime() - BOOKING_AGE_MS),
  };

  for (const { id, placeName, dayOffset, hours } of DEMO_RESERVATIONS) {
    const place = await context.db
      .selectFrom('places')
      .select('id')
      .where('kind', '=', 'partner_parking')
      .where('name', '=', placeName)
      .executeTakeFirstOrThrow();
    const date = addDays(toParisDate(now), dayOffset);
    const start = fromParisWallClock(Date.parse(`${date}T10:00Z`));
    const quote = await createQuote(pastContext, {
      placeId: place.id,
      from: start.toISOString(),
      to: new Date(start.getTime() + hours * HOUR_MS).toISOString(),
    });
    await createReservation(
      pastContext,
      { userId, rateLimitKey: userId },
      { id, quoteId: quote.id, plate, email: '', language: 'fr' }
    );
  }
}
