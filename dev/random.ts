// A seeded generator, so that demo and benchmark data are repeatable.

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  /** Both bounds are included. */
  const nextInteger = (min: number, max: number) =>
    uniformInt(generator, min, max);
  return {
    nextInteger,
    nextFloat: (min = 0, max = 1) =>
      min + uniformFloat64(generator) * (max - min),
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInteger(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
