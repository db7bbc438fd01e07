import { DAY_MS, FUEL_SERVICES, HOUR_MS } from '@voiela/shared';
import type { Random } from '../../random';
import type { FeedStation } from './fuelFeed';
import type { Site } from './sites';

const BRANDS = [
  { brand: 'Marchéo', markupMilliEuro: 0 },
  { brand: 'Pompéco', markupMilliEuro: 20 },
  { brand: 'Relais Azurel', markupMilliEuro: 70 },
  { brand: 'Octalis', markupMilliEuro: 110 },
];

/** One station in twelve has no price, one an old price and one a shortage. */
export function createFuelStation(
  site: Site,
  random: Random,
  now: Date
): FeedStation {
  const { brand, markupMilliEuro } = random.pickItem(BRANDS);
  const diesel = 1_649 + markupMilliEuro + 10 * random.nextInteger(0, 6);
  const prices = {
    diesel,
    e10: diesel + 40,
    sp98: diesel + 140,
    ...(site.number % 2 === 0 && { e85: diesel - 920 }),
    ...(site.number % 3 === 0 && { sp95: diesel + 80 }),
    ...(site.number % 4 === 0 && { lpg: diesel - 710 }),
  };
  const variant = site.number % 12;
  const ageMs = variant === 3 ? 12 * DAY_MS : random.nextFloat(1, 30) * HOUR_MS;
  return {
    id: `demo-${site.number}`,
    name: `${brand} ${site.district}`,
    brand,
    street: site.street,
    town: site.town.name,
    lat: site.lat,
    lng: site.lng,
    pricesMilliEuro: variant === 7 ? {} : prices,
    updatedAt: new Date(now.getTime() - ageMs),
    outOfStockGrades:
      variant === 10 ? [random.pickItem(['diesel', 'sp98'] as const)] : [],
    // FUEL_SERVICES lists the common services first.
    services: FUEL_SERVICES.filter(
      (_, index) => random.nextFloat() < 0.45 - index * 0.016
    ),
    isAlwaysOpen: random.nextFloat() < 0.6,
  };
}
