import { TextDecoder } from 'node:util';
import { InputError } from './errors';
import { readBytes } from './readBytes';

/**
 * Yields the text of `source`, without a byte order mark. `getEncoding` is for
 * a format that declares its encoding in its first bytes.
 */
export async function* readText(
  source: string,
  getEncoding: (leadingBytes: Buffer) => string = () => 'utf-8'
): AsyncGenerator<string, void> {
  let encoding = '';
  let decoder: TextDecoder | undefined;
  try {
    for await (const chunk of readBytes(source)) {
      encoding ||= getEncoding(chunk);
      decoder ??= new TextDecoder(encoding, { fatal: true });
      yield decoder.decode(chunk, { stream: true });
    }
    if (decoder) yield decoder.decode();
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    const name = encoding.toUpperCase();
    throw new InputError(
      `The file's encoding is not ${name}. Save it as ${name} text.`,
      { cause: error }
    );
  }
}

/** Parses a small JSON file of at most `maxLength` characters. */
export async function readJson(
  source: string,
  maxLength: number
): Promise<unknown> {
  let text = '';
  for await (const chunk of readText(source)) {
    text += chunk;
    if (text.length > maxLength) {
      throw new InputError(`The JSON file exceeds ${maxLength} characters.`);
    }
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(
      `The file is not valid JSON: ${(error as Error).message}`,
      { cause: error }
    );
  }
}
