// Streams the items of a large JSON array. Each item is removed from the array
// as soon as it is complete, so memory stays constant.

import { pipeline } from 'node:stream';
import Assembler from 'stream-json/assembler.js';
import parser, { type Token } from 'stream-json/parser.js';
import { InputError } from '../../imports/errors';
import { readText } from '../../imports/readText';
import { toObject, type JsonObject } from './looseValues';
import type { LocatedRecord } from './parseRecords';

const MAX_DEPTH = 32;
const MAX_ITEM_SIZE = 8 * 1024 ** 2;
const TOKEN_OVERHEAD_SIZE = 8;

/** Removes and returns the list's last item, if the assembler is between items. */
function takeItem(assembler: Assembler, listKey: string): unknown {
  const { current, depth } = assembler;
  if (!Array.isArray(current)) return undefined;
  const isList = depth === 1 || (depth === 2 && assembler.path[0] === listKey);
  return isList ? current.pop() : undefined;
}

async function* assembleItems(
  file: string,
  assembler: Assembler,
  listKey: string
): AsyncGenerator<unknown> {
  // A failure destroys the parser, so it reaches the iteration below.
  const tokens: AsyncIterable<Token> = pipeline(
    readText(file),
    parser.asStream({
      streamValues: false,
      maxDepth: MAX_DEPTH,
      maxPackedLength: MAX_ITEM_SIZE,
    }),
    () => {}
  );
  let itemCount = 0;
  let pendingSize = 0;
  try {
    for await (const token of tokens) {
      pendingSize +=
        TOKEN_OVERHEAD_SIZE +
        ('value' in token ? String(token.value).length : 0);
      if (pendingSize > MAX_ITEM_SIZE) {
        throw new InputError(
          `A JSON item exceeds ${MAX_ITEM_SIZE} characters.`
        );
      }
      assembler.consume(token);
      const item = takeItem(assembler, listKey);
      if (item === undefined) continue;
      itemCount += 1;
      pendingSize = 0;
      yield item;
    }
  } catch (error) {
    if (error instanceof InputError || !(error instanceof Error)) throw error;
    throw new InputError(
      `The JSON file is empty, truncated or malformed at item ${itemCount + 1}. ${error.message}`,
      { cause: error }
    );
  }
}

/**
 * Yields the objects of a JSON array, which is the whole file or the root's
 * `listKey`. A single object in either position is read as one item.
 */
export async function* readJsonItems(
  file: string,
  listKey: string
): AsyncGenerator<LocatedRecord<JsonObject>> {
  const assembler = new Assembler();
  let itemCount = 0;
  for await (const item of assembleItems(file, assembler, listKey)) {
    yield { location: `item ${++itemCount}`, value: toObject(item) };
  }
  const content = toObject(assembler.current)[listKey] ?? assembler.current;
  if (!Array.isArray(content)) {
    yield { location: 'item 1', value: toObject(content) };
  }
}
