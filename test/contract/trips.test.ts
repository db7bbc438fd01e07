import {
  buildRoadsXml,
  buildVehicle,
  createRoadsDirectory,
  importTolls,
  requestPlan,
} from '@voiela/server/src/__tests__/support/tripFixtures';
import { describe, expect, test } from 'vitest';
import { startContractTargets } from './contractTargets';

const { real, targets } = await startContractTargets({
  ROADS_DIR: await createRoadsDirectory(),
});
await real.runImport('roads', buildRoadsXml());
await importTolls(real);

describe.each(targets)('trips on the $name server', target => {
  test('a plan without a vehicle is an estimate for class 1', async () => {
    expect(await requestPlan(target)).toMatchObject({
      isEstimate: true,
      vehicle: { vehicleClass: 1 },
    });
  });

  test("the total is the tolls plus the answered distance at the user's price", async () => {
    const vehicle = buildVehicle({ consumptionPer100: 5 });
    const plan = await requestPlan(target, {
      vehicle,
      unitPriceMilliEuro: 2000,
    });
    expect(plan.tollCents).toBeGreaterThan(0);
    expect(plan.totalCents).toBe(
      plan.tollCents + Math.round(plan.distanceKm * 10)
    );
  });

  test('avoidTolls gives a route without a toll section', async () => {
    expect(await requestPlan(target, { avoidTolls: true })).toMatchObject({
      tollSections: [],
      tollsComplete: true,
    });
  });

  test('a destination at sea is no_road_nearby', async () => {
    const { error } = await requestPlan(target, {
      destination: { lat: 40, lng: -20 },
    });
    expect(error).toMatchObject({
      code: 'no_road_nearby',
      fields: { destination: 'invalid' },
    });
  });

  test.each([
    [{ origin: { lat: 46, lng: 362 } }, 'origin.lng'],
    [{ destination: null }, 'destination'],
    [{ vehicle: buildVehicle({ vehicleClass: 6 }) }, 'vehicle.vehicleClass'],
    [
      { vehicle: buildVehicle({ consumptionPer100: 0 }) },
      'vehicle.consumptionPer100',
    ],
    [{ unitPriceMilliEuro: 1.8 }, 'unitPriceMilliEuro'],
  ])('%j is refused for %s', async (overrides, field) => {
    const { error } = await requestPlan(target, overrides);
    expect(Object.keys(error.fields)).toEqual([field]);
  });

  test('a route without stations has no stops', async () => {
    const { polyline } = await requestPlan(target);
    await target.api
      .post('/trips/stops')
      .send({ polyline, fuel: 'diesel' })
      .expect(200, { items: [], grade: null, motorwayPriceMilliEuro: null });
  });
});
