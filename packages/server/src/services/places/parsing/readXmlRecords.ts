import { SaxesParser } from 'saxes';
import { InputError } from '../../imports/errors';
import { readText } from '../../imports/readText';
import type { LocatedRecord } from './parseRecords';

const MAX_DEPTH = 16;
const MAX_RECORD_LENGTH = 2 * 1024 ** 2;
const ENCODING_DECLARATION_PATTERN = /^<\?xml[^>]*encoding=["']([\w-]+)/;

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

export function findChildren(
  element: XmlElement | undefined,
  name: string
): XmlElement[] {
  return element?.children.filter(child => child.name === name) ?? [];
}

/** An XML document names its own encoding, which defaults to UTF-8. */
function getDeclaredEncoding(leadingBytes: Buffer): string {
  const declaration = leadingBytes.toString('latin1', 0, 200);
  return ENCODING_DECLARATION_PATTERN.exec(declaration)?.[1] ?? 'utf-8';
}

function createRecordParser(
  rootName: string,
  onRecord: (record: LocatedRecord<XmlElement>) => void
): SaxesParser {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  let recordLine = 0;

  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length === 0 && name !== rootName) {
      throw new InputError(`The XML root element is not <${rootName}>.`);
    }
    if (openElements.length === MAX_DEPTH) {
      throw new InputError(
        `The XML exceeds the nesting limit of ${MAX_DEPTH}.`
      );
    }
    if (openElements.length === 1) recordLine = parser.line;
    openElements.push({ name, attributes, text: '', children: [] });
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (!element) return;
    if (openElements.length === 1) {
      onRecord({ location: recordLine, value: element });
    } else {
      openElements.at(-1)?.children.push(element);
    }
  });
  const appendText = (text: string) => {
    const element = openElements.at(-1);
    if (element && openElements.length > 1) element.text += text;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', error => {
    throw new InputError(
      `The XML file is empty, truncated or malformed at ${error.message}`,
      { cause: error }
    );
  });
  return parser;
}

/** Streams the children of the root element, which must be `rootName`. */
export async function* readXmlRecords(
  file: string,
  rootName: string
): AsyncGenerator<LocatedRecord<XmlElement>> {
  const records: LocatedRecord<XmlElement>[] = [];
  const parser = createRecordParser(rootName, record => records.push(record));
  let pendingLength = 0;
  for await (const chunk of readText(file, getDeclaredEncoding)) {
    parser.write(chunk);
    pendingLength = records.length > 0 ? 0 : pendingLength + chunk.length;
    if (pendingLength > MAX_RECORD_LENGTH) {
      throw new InputError(
        `The XML element at line ${parser.line} exceeds ${MAX_RECORD_LENGTH} characters.`
      );
    }
    yield* records.splice(0);
  }
  parser.close();
}
