import { Readable } from 'node:stream';
import Assembler from 'stream-json/assembler.js';
import parser, { type Token } from 'stream-json/parser.js';
import { InputError } from '../../imports/errors';
import { readText } from '../../imports/readText';
import { toObject, type JsonObject } from './looseValues';
import type { LocatedRecord } from './parseRecords';

const MAX_DEPTH = 32;
const MAX_ITEM_SIZE = 8 * 1024 ** 2;
const TOKEN_OVERHEAD_SIZE = 8;

function openTokenStream(file: string): AsyncIterable<Token> {
  return Readable.from(readText(file)).compose(
    parser.asStream({
      streamValues: false,
      maxDepth: MAX_DEPTH,
      maxPackedLength: MAX_ITEM_SIZE,
    })
  );
}

/** Returns the list of items while the assembler is directly inside it. */
function getOpenList(assembler: Assembler, listKey: string): unknown[] | null {
  const { current, depth } = assembler;
  if (!Array.isArray(current)) return null;
  return depth === 1 || (depth === 2 && assembler.path[0] === listKey)
    ? current
    : null;
}

async function* readValues(
  file: string,
  listKey: string
): AsyncGenerator<unknown> {
  const assembler = new Assembler();
  let hasList = false;
  let pendingSize = 0;
  for await (const token of openTokenStream(file)) {
    pendingSize +=
      TOKEN_OVERHEAD_SIZE + ('value' in token ? String(token.value).length : 0);
    if (pendingSize > MAX_ITEM_SIZE) {
      throw new InputError(`A JSON item exceeds ${MAX_ITEM_SIZE} characters.`);
    }
    assembler.consume(token);
    const list = getOpenList(assembler, listKey);
    hasList ||= list !== null;
    if (list?.length) {
      pendingSize = 0;
      yield list.pop();
    }
  }
  if (!hasList) yield toObject(assembler.current)[listKey] ?? assembler.current;
}

/**
 * Streams the objects of a JSON array, which is the whole file or the root's
 * `listKey`. A single object in either position is read as one item.
 */
export async function* readJsonItems(
  file: string,
  listKey: string
): AsyncGenerator<LocatedRecord<JsonObject>> {
  let itemCount = 0;
  try {
    for await (const value of readValues(file, listKey)) {
      yield { location: `item ${++itemCount}`, value: toObject(value) };
    }
  } catch (error) {
    if (error instanceof InputError || !(error instanceof Error)) throw error;
    throw new InputError(
      `The JSON file is truncated or malformed after item ${itemCount}. ${error.message}`,
      { cause: error }
    );
  }
}
