// Generates the demo subscriber's passages around Lyon. Prices are made up.

import {
  addDays,
  fromParisWallClock,
  HOUR_MS,
  MINUTE_MS,
} from '@voiela/shared';
import { createRandom, type Random } from '../../random';
import { DEMO_TAG_NUMBERS } from '../subscribers';

type Route = [entryStation: string, exitStation: string, carCents: number];

interface RoundTrip {
  route: Route;
  vehicle: keyof typeof DEMO_TAG_NUMBERS;
  nightCount: number;
  isBusiness: boolean;
}

const WORK_ROUTES: Route[] = [
  ['Saint-Quentin-Fallavier', 'Voreppe', 1240],
  ['Saint-Quentin-Fallavier', 'Bourgoin', 230],
  ['Villefranche-Limas', 'Mâcon Sud', 390],
  ['Beynost', 'Ambérieu', 360],
  ['Vienne', 'Valence Nord', 790],
];
const WEEKEND_ROUTES: Route[] = [
  ['Saint-Quentin-Fallavier', 'Annecy Centre', 1830],
  ['Saint-Quentin-Fallavier', 'Chambéry Nord', 1310],
  ['Villefranche-Limas', 'Beaune Sud', 1180],
];
const HOLIDAY_ROUTES: Route[] = [
  ['Vienne', 'Lançon', 2780],
  ['Vienne', 'Montpellier Est', 2960],
  ['Villefranche-Limas', 'Fleury-en-Bière', 3890],
];
const HOLIDAY_MONTHS = ['04', '07', '08', '12'];
const MOTORCYCLE_PRICE_RATIO = 0.6;
const [TUESDAY, THURSDAY, SATURDAY] = [2, 4, 6];

function planRoundTrip(date: string, random: Random): RoundTrip | null {
  const weekday = new Date(date).getUTCDay();
  const monthNumber = date.slice(5, 7);
  const weekNumber = Math.ceil(Number(date.slice(8)) / 7);
  const dayTrip = { vehicle: 'car', nightCount: 0, isBusiness: false } as const;

  if (
    weekday === TUESDAY ||
    (weekday === THURSDAY && random.nextFloat() < 0.5)
  ) {
    // The summer break leaves every month with a business trip.
    if (monthNumber === '08' && weekNumber <= 3) return null;
    return {
      ...dayTrip,
      route: random.pickItem(WORK_ROUTES),
      isBusiness: true,
    };
  }
  if (weekday !== SATURDAY) return null;

  const route = random.pickItem(WEEKEND_ROUTES);
  const isRidingSeason = monthNumber >= '04' && monthNumber <= '10';
  if (weekNumber === 1 || (weekNumber === 4 && isRidingSeason)) {
    return { ...dayTrip, route, vehicle: 'motorcycle' };
  }
  if (weekNumber === 3 && HOLIDAY_MONTHS.includes(monthNumber)) {
    return {
      ...dayTrip,
      route: random.pickItem(HOLIDAY_ROUTES),
      nightCount: 2,
    };
  }
  return random.nextFloat() < 0.4 ? { ...dayTrip, route, nightCount: 1 } : null;
}

/** The date seeds the generator, so a day's passages are the same at every load. */
function generateDayPassages(date: string) {
  const dateDigits = date.replaceAll('-', '');
  const random = createRandom(Number(dateDigits));
  const trip = planRoundTrip(date, random);
  if (!trip) return [];

  const [origin, destination, carCents] = trip.route;
  const isCar = trip.vehicle === 'car';
  const motorcycleCents =
    Math.round((carCents * MOTORCYCLE_PRICE_RATIO) / 10) * 10;
  const legs = [
    { entryStation: origin, exitStation: destination, hour: 8 },
    {
      entryStation: destination,
      exitStation: origin,
      hour: 17 + 24 * trip.nightCount,
    },
  ];
  return legs.map(({ hour, ...stations }, index) => ({
    ...stations,
    id: `D${dateDigits}${index + 1}`,
    tagNumber: DEMO_TAG_NUMBERS[trip.vehicle],
    occurredAt: fromParisWallClock(
      Date.parse(date) + hour * HOUR_MS + random.nextInteger(0, 110) * MINUTE_MS
    ),
    vehicleClass: isCar ? 1 : 5,
    amountCents: isCar ? carCents : motorcycleCents,
    isBusiness: trip.isBusiness,
  }));
}

export function generateDemoPassages(firstDate: string, endTime: Date) {
  const passages = [];
  for (
    let date = firstDate;
    new Date(date) < endTime;
    date = addDays(date, 1)
  ) {
    passages.push(...generateDayPassages(date));
  }
  return passages.filter(passage => passage.occurredAt < endTime);
}
