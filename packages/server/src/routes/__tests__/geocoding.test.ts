import type { GeocodeResult } from '@voiela/shared';
import { describe, expect, test } from 'vitest';
import { formatCsv } from '../../__tests__/support/tempFiles';
import { startSuiteServer } from '../../__tests__/support/testServer';
import {
  buildBanRow,
  buildBestRow,
} from '../../services/geocoding/__tests__/addressFixtures';

const LYON = { lat: 45.764, lng: 4.8357 };
const LILLE = { lat: 50.633, lng: 3.066 };
const LE_MANS = { lat: 48.004, lng: 0.197 };
const IN_LE_MANS = {
  code_insee: '72181',
  code_postal: '72000',
  nom_commune: 'Le Mans',
  lat: LE_MANS.lat,
  lon: LE_MANS.lng,
};
const IN_LILLE = {
  code_insee: '59350',
  code_postal: '59000',
  nom_commune: 'Lille',
  lat: LILLE.lat,
  lon: LILLE.lng,
};

// More than one index scan returns, so that they could crowd out a better match.
const FILLER_ROWS = Array.from({ length: 100 }, (_item, index) =>
  buildBanRow({ nom_voie: `Rue du Lot ${index + 100}` })
);
// Each has its own house number, from 1 to 50.
const SIMILAR_ROWS = Array.from({ length: 50 }, (_item, index) =>
  buildBanRow({ nom_voie: `Allée du Parc ${index + 101}`, numero: index + 1 })
);

const server = await startSuiteServer();
await server.runImport(
  'addresses',
  formatCsv([
    ...FILLER_ROWS,
    ...SIMILAR_ROWS,
    buildBanRow(),
    buildBanRow({ rep: 'bis', lat: 45.7556 }),
    buildBanRow({ nom_voie: 'Avenue Jean Jaurès' }),
    buildBanRow({ nom_voie: 'Boulevard Saint-Exupéry' }),
    buildBanRow({ nom_voie: 'Rue Sainte-Hélène' }),
    buildBanRow({ nom_voie: 'Rue du 8 Mai 1945' }),
    buildBanRow({ nom_voie: 'Rue de la Charité' }),
    buildBanRow({ ...IN_LE_MANS, nom_voie: 'Rue Le Corbusier' }),
    buildBanRow({ ...IN_LE_MANS, nom_voie: 'Rue du Lot 300' }),
    buildBanRow(IN_LILLE),
    buildBanRow({ ...IN_LILLE, nom_voie: 'Rue de Paris' }),
    buildBanRow({ ...IN_LILLE, nom_voie: 'Rue de Lyon' }),
    buildBanRow({ ...IN_LILLE, nom_voie: 'Rue de France' }),
    buildBanRow({
      ...IN_LILLE,
      nom_voie: 'Rue Kuhlmann',
      nom_ancienne_commune: 'Lomme',
    }),
  ])
);
await server.runImport(
  'addresses',
  formatCsv([
    buildBestRow(),
    buildBestRow({
      municipality_id: '21001',
      municipality_name_fr: 'Anderlecht',
      municipality_name_nl: 'Anderlecht',
      postcode: '1070',
      postname_fr: 'Anderlecht',
      postname_nl: 'Anderlecht',
      streetname_fr: 'Chaussée de Mons',
      streetname_nl: 'Bergensesteenweg',
    }),
    buildBestRow({
      'EPSG:4326_lat': 51.218,
      house_number: '50A',
      municipality_id: '11002',
      municipality_name_fr: '',
      municipality_name_nl: 'Antwerpen',
      postcode: '2000',
      postname_nl: 'ANTWERPEN/ZUID',
      streetname_fr: '',
      streetname_nl: 'Meir',
      region_code: 'BE-VLG',
    }),
  ])
);

async function requestResults(
  q: string,
  origin = {}
): Promise<GeocodeResult[]> {
  const response = await server.api
    .get('/geocode')
    .query({ q, ...origin })
    .expect(200);
  return (response.body as { items: GeocodeResult[] }).items;
}

async function requestFirstLabel(q: string, origin = {}) {
  return (await requestResults(q, origin))[0]?.label;
}

describe('towns', () => {
  test.each([
    ['lyo', 'Lyon, Rhône'],
    ['69002', 'Lyon 2e, Rhône'],
    ['paris 15ème arrondissement', 'Paris 15e, Île-de-France'],
    ['st etienne', 'Saint-Étienne, Loire'],
    ['clermontferrand', 'Clermont-Ferrand, Puy-de-Dôme'],
    ['le m', 'Le Mans, Sarthe'],
    ['Toul', 'Toul, Meurthe-et-Moselle'],
    ['saint denis 93', 'Saint-Denis, Seine-Saint-Denis'],
    ['Saint-Denis, La Réunion', 'Saint-Denis, La Réunion'],
    ['Dijon, France', "Dijon, Côte-d'Or"],
    ['lyon france', 'Lyon, Rhône'],
    ['lille france', 'Lille, Nord'],
    ['roissy france', "Roissy-en-France, Val-d'Oise"],
    ['fort de france', 'Fort-de-France, Martinique'],
    ['lyno', 'Lyon, Rhône'],
    ['toulose', 'Toulouse, Haute-Garonne'],
    ['strasbuo', 'Strasbourg, Bas-Rhin'],
    ['Anvers', 'Anvers, Province d’Anvers, Belgique'],
    ['antwerp', 'Antwerpen, Province d’Anvers, Belgique'],
    ['Gand', 'Gand, Flandre-Orientale, Belgique'],
    ['Bergen', 'Bergen, Hainaut, Belgique'],
    ['1000 Brussel', 'Brussel, Belgique'],
    ['woluwe st pierre', 'Woluwe-Saint-Pierre, Belgique'],
    ['1020', 'Laeken, Belgique'],
    ['Geldenaken', 'Jodoigne, Brabant wallon, Belgique'],
    ['Rijsel', 'Lille, Nord'],
    ['3 rue Introuvable, Rennes', 'Rennes, Ille-et-Vilaine'],
  ])('"%s" gives %s', async (text, label) => {
    expect(await requestFirstLabel(text)).toBe(label);
  });

  test.each([
    ['on a Rue de Paris', LILLE],
    ['in its 15th arrondissement', { lat: 48.84, lng: 2.293 }],
    ['in La Réunion', { lat: -20.88, lng: 55.45 }],
  ])('"Paris" gives the city to a user %s', async (_name, origin) => {
    expect(await requestFirstLabel('Paris', origin)).toBe(
      'Paris, Île-de-France'
    );
  });

  test.each([
    ["l'arbresle", 'Rhône'],
    ['le mont saint michel', 'Manche'],
    ['grande rue le mont saint michel', 'Manche'],
  ])(
    '"%s", which has no position, gives the towns of its postcode',
    async (text, expectedArea) => {
      const results = await requestResults(text);
      expect(new Set(results.map(result => result.area))).toEqual(
        new Set([expectedArea])
      );
    }
  );

  test('the larger of two namesakes comes first', async () => {
    expect(await requestFirstLabel('Valence')).toBe('Valence, Drôme');
  });

  test('a near namesake comes before a larger one', async () => {
    expect(await requestFirstLabel('Bruges', { lat: 44.84, lng: -0.58 })).toBe(
      'Bruges, Gironde'
    );
  });
});

describe('streets', () => {
  test.each([
    ['12 rue Victor Hugo, 69002 Lyon', '12 Rue Victor Hugo, 69002 Lyon'],
    ['12 rue victor hugo lil', '12 Rue Victor Hugo, 59000 Lille'],
    ['lille rue victor hugo', 'Rue Victor Hugo, 59000 Lille'],
    ['rue hugo 59000', 'Rue Victor Hugo, 59000 Lille'],
    ['rue victor hugo lyon 2', 'Rue Victor Hugo, 69002 Lyon 2e'],
    ['12b rue victor hugo', '12 bis Rue Victor Hugo, 69002 Lyon'],
    ['12 ter rue victor hugo', '12 Rue Victor Hugo, 69002 Lyon'],
    ['99 rue victor hugo', 'Rue Victor Hugo, 69002 Lyon'],
    ['av jean jau', 'Avenue Jean Jaurès, 69002 Lyon'],
    ['bd st exupery', 'Boulevard Saint-Exupéry, 69002 Lyon'],
    ['rue ste helene lyon cedex 02', 'Rue Sainte-Hélène, 69002 Lyon'],
    ['12 rue du 8 mai 1945', '12 Rue du 8 Mai 1945, 69002 Lyon'],
    ['rue de lyon', 'Rue de Lyon, 59000 Lille'],
    ['rue de france', 'Rue de France, 59000 Lille'],
    ['12-14 rue victor hugo lyon', '12 Rue Victor Hugo, 69002 Lyon'],
    ['rue kuhlmann lomme', 'Rue Kuhlmann, 59000 Lomme'],
    ['rue kuhlmann lille', 'Rue Kuhlmann, 59000 Lille (Lomme)'],
    ['meir zuid', 'Meir, 2000 Zuid'],
    ['12 reu victor hugo lille', '12 Rue Victor Hugo, 59000 Lille'],
    ['12 rue victor hugo lillle', '12 Rue Victor Hugo, 59000 Lille'],
    ['12 rue victorhugo lille', '12 Rue Victor Hugo, 59000 Lille'],
    ['12 rue victor hugo ville', '12 Rue Victor Hugo, 59000 Lille'],
    ['rue de al charite', 'Rue de la Charité, 69002 Lyon'],
    ['rue de la loi 16 bte 2', 'Rue de la Loi 16, 1000 Bruxelles'],
    ['rue de la loi 16 bte RDC', 'Rue de la Loi 16, 1000 Bruxelles'],
    ['Wetstraat 16 bus 0101', 'Wetstraat 16, 1000 Bruxelles'],
    ['Wetstraat 16 bus 1201, 1000 Brussel', 'Wetstraat 16, 1000 Brussel'],
    ['16 rue de la loi bruxelles', 'Rue de la Loi 16, 1000 Bruxelles'],
    ['Wetstraat 16, 1000 Brussel', 'Wetstraat 16, 1000 Brussel'],
    [
      'chaussee de mons 16, 1070 bruxelles',
      'Chaussée de Mons 16, 1070 Bruxelles',
    ],
    ['meir 50 a anvers', 'Meir 50A, 2000 Anvers'],
  ])('"%s" gives %s', async (text, label) => {
    expect(await requestFirstLabel(text)).toBe(label);
  });

  test('a house number has its own position', async () => {
    const [first] = await requestResults('12 bis rue Victor Hugo Lyon');
    expect(first).toEqual({
      kind: 'address',
      label: '12 bis Rue Victor Hugo, 69002 Lyon',
      name: '12 bis Rue Victor Hugo',
      area: '69002 Lyon',
      lat: 45.7556,
      lng: 4.8305,
    });
  });

  test('the nearer of two namesakes comes first', async () => {
    expect(await requestFirstLabel('rue victor hugo', LILLE)).toContain(
      'Lille'
    );
  });

  test('the nearest of over 100 matches comes first', async () => {
    expect(await requestFirstLabel('rue du lot', LE_MANS)).toBe(
      'Rue du Lot 300, 72000 Le Mans'
    );
  });

  test('of 50 matches, the one with the house number comes first', async () => {
    expect(await requestFirstLabel('50 allee du parc')).toBe(
      '50 Allée du Parc 150, 69002 Lyon'
    );
  });

  test("a town's article does not match its streets", async () => {
    const results = await requestResults('le mans');
    expect(results.filter(result => result.kind !== 'town')).toEqual([]);
  });

  test("a typed town outweighs the user's position", async () => {
    expect(await requestFirstLabel('rue victor hugo lille', LYON)).toContain(
      'Lille'
    );
  });

  test('a prefix that is too frequent for the index still filters', async () => {
    await server.context.db
      .updateTable('geocodingWords')
      .set({ streetCount: 1_000_000 })
      .where('word', '=', 'exupery')
      .execute();
    expect(await requestFirstLabel('exup', LYON)).toBe(
      'Boulevard Saint-Exupéry, 69002 Lyon'
    );
  });

  test('a broad prefix gives ten near streets', async () => {
    const results = await requestResults('rue d', LYON);
    expect(results.map(result => result.area)).toEqual(
      Array(10).fill('69002 Lyon')
    );
  });
});

describe('input', () => {
  test.each(['zzqqxxkk', '東京', "'):* & !(\\", 'zq '.repeat(60)])(
    '%j matches nothing',
    async text => {
      expect(await requestResults(text)).toEqual([]);
    }
  );

  test.each([
    [{}, { q: 'required' }],
    [{ q: 'a'.repeat(201) }, { q: 'too_long' }],
    [{ q: 'lyon', lat: 45 }, { lng: 'required' }],
    [{ q: 'lyon', lat: 91, lng: 4 }, { lat: 'too_large' }],
  ])('invalid query %# names its field', async (query, fields) => {
    const response = await server.api.get('/geocode').query(query).expect(400);
    expect(response.body).toMatchObject({ error: { fields } });
  });
});
