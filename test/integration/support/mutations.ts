// Replaces one field of a valid input with a bad value, so that the other fields
// still pass validation and the value reaches the service and its SQL.

import { createHash } from 'node:crypto';
import { inspect } from 'node:util';
import fc from 'fast-check';

/** FUZZ_VALUES_PER_FIELD=100 tries every value in every field. */
const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES_PER_FIELD ?? 2);

// It does not compress, so it exceeds the size limit of an index entry.
const LONG_TEXT = createHash('shake256', { outputLength: 2400 }).digest('hex');

const BAD_VALUE_GROUPS = {
  types: [undefined, null, true, [], ['a', 'b'], [null], { key: 1 }],
  structures: [
    JSON.parse('{"__proto__":{"id":1}}'),
    JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
  ],
  numbers: [0, -1, 0.5, 90, -180, 1e-320, 40_000, 2 ** 31, 2 ** 63, 1e308],
  numerals: ['NaN', 'Infinity', '9'.repeat(14), '9'.repeat(400)],
  texts: ['', ' ', 'a\0b', '\ud800', '🚗\u202e', 'a\r\nb', 'constructor'],
  syntax: [`'"\\%_:*&|!()<{$1`, '\\N'],
  sizes: [LONG_TEXT, 'x'.repeat(70_000)],
  dates: ['2025-02-30', '0000-01-01', '9999-12-31', '0001-01', '9999-12'],
  times: [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2025-03-30T25:61:00Z',
  ],
  ids: ['00000000-0000-4000-8000-000000000000'],
};
const BAD_VALUES = Object.values(BAD_VALUE_GROUPS).flat();

function listFieldPaths(value: unknown): string[][] {
  if (!(value instanceof Object)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map(path => [key, ...path]),
  ]);
}

function replaceField(input, [key, ...childPath]: string[], value: unknown) {
  const copy = structuredClone(input);
  copy[key] = childPath.length
    ? replaceField(input[key], childPath, value)
    : value;
  return copy;
}

/** Returns seeded mutations of each field of `input` at `minDepth` or deeper. */
export function generateMutations<Input>(input: Input, minDepth = 1) {
  const paths = listFieldPaths(input).filter(path => path.length >= minDepth);
  const valueCount = Math.min(VALUES_PER_FIELD, BAD_VALUES.length);
  const valuesArbitrary = fc.shuffledSubarray(BAD_VALUES, {
    minLength: valueCount,
    maxLength: valueCount,
  });
  return paths.flatMap(path => {
    const field = path.join('.');
    // Each field has its own seed, so that small inputs do not all get the same values.
    const seed = fc.readConfigureGlobal().seed + fc.hash(field);
    const [values] = fc.sample(valuesArbitrary, {
      numRuns: 1,
      seed,
      unbiased: true,
    });
    return values.map(value => ({
      mutateInput: (validInput: Input): Input =>
        replaceField(validInput, path, value),
      description: `${field} = ${inspect(value, { maxStringLength: 30 })}`,
    }));
  });
}
