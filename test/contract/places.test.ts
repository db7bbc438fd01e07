import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startContractTargets } from './contractTargets';

const { real, standIn, targets } = await startContractTargets();

const CENTER = { lat: 45.764, lng: 4.8357 };
const STATIONS = [
  { lat: 45.774, grade: 'diesel', feedName: 'Gazole', priceMilliEuro: 1659 },
  { lat: 45.765, grade: 'diesel', feedName: 'Gazole', priceMilliEuro: 1899 },
  { lat: 45.784, grade: 'e10', feedName: 'E10', priceMilliEuro: 1710 },
  { lat: 45.964, grade: 'diesel', feedName: 'Gazole', priceMilliEuro: 1600 },
] as const;

const feedElements = STATIONS.map(
  ({ lat, feedName, priceMilliEuro }, index) =>
    `<pdv id="6900100${index}" latitude="${Math.round(lat * 1e5)}" longitude="483570" cp="69001" pop="R">
       <adresse>1 quai du Test</adresse><ville>Lyon</ville>
       <prix nom="${feedName}" maj="2026-01-05 09:00:00" valeur="${priceMilliEuro / 1000}"/>
     </pdv>`
);
await real.runImport(
  'fuel',
  `<?xml version="1.0" encoding="UTF-8"?><pdv_liste>${feedElements.join('')}</pdv_liste>`
);
await real.runImport(
  'addresses',
  `id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;lon;lat
42218_0001_00001;1;;Rue du Test;42000;42218;Saint-Étienne;4.39;45.4339`
);
for (const { lat, grade, priceMilliEuro } of STATIONS) {
  const fuelPrices = [
    { grade, priceMilliEuro, updatedAt: '2026-01-05T08:00:00.000Z' },
  ];
  standIn.places.addPlace('fuel', { lat, details: { fuelPrices } });
}

describe.each(targets)('places on the $name server', ({ api }) => {
  const searchFuel = (query = {}) =>
    api.get('/places').query({ kind: 'fuel', ...CENTER, ...query });

  async function getDistances(query = {}) {
    const { body } = await searchFuel(query).expect(200);
    return body.items.map(place => place.distanceM);
  }

  test('a search lists the places in the radius, nearest first', async () => {
    expect(await getDistances()).toEqual([111, 1112, 2224]);
  });

  test('sort=price lists the stations with the grade, cheapest first', async () => {
    expect(await getDistances({ grade: 'diesel', sort: 'price' })).toEqual([
      1112, 111,
    ]);
  });

  test('a result over the limit is truncated', async () => {
    const { body } = await searchFuel({ limit: 2 }).expect(200);
    expect(body).toMatchObject({ items: [{}, {}], truncated: true });
  });

  test('a radius over 50 km is refused', async () => {
    const { body } = await searchFuel({ radius: 50_001 }).expect(400);
    expect(body.error.fields).toEqual({ radius: 'too_large' });
  });

  test('a listed place can be read by its id', async () => {
    const [{ id }] = (await searchFuel()).body.items;
    const { body } = await api.get(`/places/${id}`).expect(200);
    expect(body.details.fuelPrices).toEqual([
      {
        grade: 'diesel',
        priceMilliEuro: 1899,
        updatedAt: '2026-01-05T08:00:00.000Z',
      },
    ]);
  });

  test('an unknown id is not_found', async () => {
    const { body } = await api.get(`/places/${randomUUID()}`).expect(404);
    expect(body.error.code).toBe('not_found');
  });

  test('a half-typed town is found without its accents', async () => {
    const { body } = await api
      .get('/geocode')
      .query({ q: 'saint etien' })
      .expect(200);
    expect(body.items[0]).toMatchObject({
      kind: 'town',
      name: 'Saint-Étienne',
      lat: expect.closeTo(45.4339),
      lng: expect.closeTo(4.39),
    });
  });

  test('text that matches nothing gives an empty list', async () => {
    const { body } = await api.get('/geocode').query({ q: 'zzzz' }).expect(200);
    expect(body.items).toEqual([]);
  });
});
