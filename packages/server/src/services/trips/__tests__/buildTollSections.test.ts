import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTollSections } from '../tolls/buildTollSections';

const ROAD_KIND_BY_SYMBOL = { '=': 'toll', '+': 'motorway', '-': 'ordinary' };

/** In `route`, "=30" is 30 km of toll road, "+" free motorway, "-" other road. */
function parseRoute(route: string) {
  const nodes = [];
  let offsetM = 0;
  let booth;
  for (const token of `${route} -0`.split(' ')) {
    const roadKind = ROAD_KIND_BY_SYMBOL[token[0]];
    if (roadKind) {
      nodes.push({ offsetM, booth, roadKind, roadName: 'A6' });
      offsetM += Number(token.slice(1)) * 1000;
      booth = undefined;
    } else {
      booth = { nodeId: nodes.length, name: token };
    }
  }
  return nodes;
}

/** `prices` maps "A → B" or a barrier's name to cents. Returns [name, cents] pairs. */
function listSections(route: string, prices: Record<string, number | null>) {
  const findTariff = (name: string) =>
    name in prices
      ? { name, pricesCents: [prices[name]], validFrom: '2026-02-01' }
      : undefined;
  const tariffs = {
    findBarrier: booth => findTariff(booth.name),
    findPair: (entry, exit) => findTariff(`${entry.name} → ${exit.name}`),
  };
  return buildTollSections(parseRoute(route), tariffs, 1).map(section => [
    section.name,
    section.amountCents,
  ]);
}

describe('closed systems', () => {
  test('a start inside one leaves only its exit unpriced', () => {
    expect(listSections('=20 A =9 B =40 C -1', { 'B → C': 400 })).toEqual([
      ['A', null],
      ['B → C', 400],
    ]);
  });

  test('a pair is not priced from the opposite direction', () => {
    expect(listSections('-1 A =40 B -1', { 'B → A': 400 })).toEqual([
      ['A → B', null],
    ]);
  });

  test.each(['+30', '-0.5'])('no pair spans the free road %s', freeRoad => {
    expect(
      listSections(`=5 A =5 ${freeRoad} =5 B =5`, { 'A → B': 400 })
    ).toEqual([
      ['A', null],
      ['B', null],
    ]);
  });

  test.each(['-1 A =20 +0.3 =20 B -1', '-1 A -0.4 =40 -0.4 B -1'])(
    'a short untagged road in %s does not end the ticket',
    route => {
      expect(listSections(route, { 'A → B': 400 })).toEqual([['A → B', 400]]);
    }
  );

  test('no pair spans an open barrier', () => {
    expect(
      listSections('=5 A =20 O =20 B =5', { 'A → B': 400, O: 180 })
    ).toEqual([
      ['A', null],
      ['O', 180],
      ['B', null],
    ]);
  });

  test("an exit and the next entry are not paired at a detour's price", () => {
    expect(listSections('=50 A =35 B =50', { 'A → B': 3140 })).toEqual([
      ['A → B', null],
    ]);
  });

  test('the only two booths between free roads pair at any price', () => {
    expect(listSections('-1 A =10 B -1', { 'A → B': 3140 })).toEqual([
      ['A → B', 3140],
    ]);
  });

  test('an ambiguous sequence is read in the cheaper way', () => {
    const prices = { 'A → B': 900, 'B → C': 400, 'A → C': 1000 };
    expect(listSections('=5 A =60 B =60 C =5', prices)).toEqual([
      ['A', null],
      ['B → C', 400],
    ]);
  });
});

describe('a mainline barrier', () => {
  const route = '-1 A =90 M =90 B -1';

  test('inside one system is covered by the through price', () => {
    expect(listSections(route, { 'A → B': 2000, 'M → B': 900 })).toEqual([
      ['A → B', 2000],
    ]);
  });

  test('between two systems is both an exit and an entry', () => {
    expect(listSections(route, { 'A → M': 800, 'M → B': 900 })).toEqual([
      ['A → M', 800],
      ['M → B', 900],
    ]);
  });

  test('without a tariff is unpriced, and does not spoil the pair around it', () => {
    expect(listSections(route, { 'A → B': 2000 })).toEqual([
      ['A → B', 2000],
      ['M', null],
    ]);
  });

  test('mapped as two nodes is charged once', () => {
    expect(listSections('=5 O =0.05 O =5', { O: 180 })).toEqual([['O', 180]]);
  });
});

describe('toll road without a booth', () => {
  test('is unpriced on a route that has no booth', () => {
    expect(listSections('-1 =3 -1', {})).toEqual([['A6', null]]);
  });

  test('is a free end if it is short and the route has a booth', () => {
    expect(listSections('=12 -9 =5 O =5', { O: 180 })).toEqual([['O', 180]]);
  });

  test('is unpriced if it is longer than any free end', () => {
    expect(listSections('=130 -9 =5 O =5', { O: 180 })).toEqual([
      ['A6', null],
      ['O', 180],
    ]);
  });

  test.each([
    ['before', '-1 =370 A =40 B -1', [null, 400]],
    ['after', '-1 A =40 B =370 -1', [400, null]],
    ['between', '-1 A =40 B =370 O -1', [400, null, 180]],
  ])(
    'is unpriced if very long, %s priced sections',
    (_name, route, expectedCents) => {
      const sections = listSections(route, { 'A → B': 400, O: 180 });
      expect(sections.map(([, cents]) => cents)).toEqual(expectedCents);
    }
  );

  test('is covered at any length between an entry and its exit', () => {
    expect(listSections('=40 A =375 B =30', { 'A → B': 4090 })).toEqual([
      ['A → B', 4090],
    ]);
  });
});

describe('for any sequence of pairs, barriers and stray booths', () => {
  const tripArbitrary = fc
    .array(
      fc.tuple(
        fc.constantFrom('pair', 'barrier', 'stray'),
        fc.nat(2000),
        fc.constantFrom('=8', '-8')
      ),
      {
        minLength: 1,
        maxLength: 12,
      }
    )
    .map(parts => {
      const prices = {};
      const tokens = parts.map(([kind, cents, nextRoad], index) => {
        const name = kind === 'pair' ? `A${index} → B${index}` : `O${index}`;
        if (kind !== 'stray') prices[name] = cents;
        return `${name.replace('→', '=40')} ${nextRoad}`;
      });
      return {
        prices,
        sections: listSections(tokens.join(' '), prices),
        hasStrayBooth: parts.some(([kind]) => kind === 'stray'),
      };
    });

  test('each pair and barrier is priced once, in driving order', () => {
    fc.assert(
      fc.property(tripArbitrary, ({ sections, prices }) => {
        expect(sections.filter(([, cents]) => cents !== null)).toEqual(
          Object.entries(prices)
        );
      })
    );
  });

  test('a section is unpriced exactly when a booth is stray', () => {
    fc.assert(
      fc.property(tripArbitrary, ({ sections, hasStrayBooth }) => {
        expect(sections.some(([, cents]) => cents === null)).toBe(
          hasStrayBooth
        );
      })
    );
  });
});
