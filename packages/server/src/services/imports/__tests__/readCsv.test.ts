import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCsv, withTempFile } from '../../../__tests__/support/tempFiles';
import { readCsv } from '../readCsv';

function readContent(content) {
  return withTempFile(content, async file => {
    const rows = [];
    const rejections = [];
    const reporter = {
      rejectRow: (line, reason) => rejections.push([line, reason]),
      reportProgress() {},
    };
    const layout = {
      requiredColumns: ['tag_number', 'city'],
      parseRow: row => [row.getText('tag_number'), row.getText('city')],
    };
    for await (const row of readCsv(file, reporter, layout)) rows.push(row);
    return { rows, rejections };
  });
}

test.each([
  ['a byte order mark and CRLF', '\ufefftag_number,city\r\n1,Nîmes\r\n'],
  ['semicolons and another column order', 'City;Extra;Tag Number\nNîmes;x;1'],
  ['title rows', 'sep=;\nExport du 3 mai;\n\ntag_number;city\n1;Nîmes\n'],
  ['blank rows', 'tag_number\tcity\n\n\t\n1\tNîmes\n\n'],
  ['a repeated header', 'tag_number,city\n1,Nîmes\ntag_number,city\n'],
  ['trailing delimiters', 'tag_number,city,\n1,Nîmes,,\n'],
  ['gzip compression', gzipSync('tag_number,city\n1,Nîmes\n')],
])('reads a file with %s', async (_name, content) => {
  expect(await readContent(content)).toEqual({
    rows: [['1', 'Nîmes']],
    rejections: [],
  });
});

test.each([
  ['an empty file', '', 'is empty'],
  ['a header alone', 'tag_number,city\n', 'no rows'],
  ['a missing column', 'tag_number,town\n1,a', 'Missing: city'],
  ['a duplicate column', 'tag_number,city,City\n1,a,b', 'more than once'],
  ['an unclosed quote', 'tag_number,city\n1,"Nî', 'truncated'],
  [
    'Latin-1 text',
    Buffer.from('tag_number,city\n1,Nîmes', 'latin1'),
    'not UTF-8',
  ],
  [
    'a truncated gzip',
    gzipSync('tag_number,city\n1,a\n').subarray(0, 30),
    'Cannot read',
  ],
  [
    'an oversized record',
    `tag_number,city\n1,${'a'.repeat(300_000)}`,
    'malformed',
  ],
])('refuses %s', async (_name, content, expectedMessage) => {
  await expect(readContent(content)).rejects.toThrow(expectedMessage);
});

test('reports the physical line of a row with too many fields', async () => {
  const { rejections } = await readContent(
    'Title\ntag_number,city\n1,"a\nb"\n\n2,4,30\n'
  );
  expect(rejections).toEqual([[6, 'has 3 fields; the header has 2']]);
});

test('reads back any text written with any delimiter', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string(),
      fc.constantFrom(',', ';', '\t', '|'),
      async (city, delimiter) => {
        const { rows } = await readContent(
          formatCsv([{ tag_number: '1', city }], delimiter)
        );
        expect(rows).toEqual([['1', city.trim()]]);
      }
    )
  );
});
