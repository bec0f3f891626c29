import { decodeHTMLStrict } from 'entities';
import { SaxesParser } from 'saxes';

import { FeedError } from './problems';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  line: number;
  attributes: Record<string, string>;
  content: (XmlElement | string)[];
}

const MAX_ELEMENT_CHARS = 8_000_000;
const MAX_DEPTH = 100;

/** ONIX 2.1's DTD defines HTML's named characters. No DTD is ever read, and no other entity is expanded. */
const htmlEntities = new Proxy<Record<string, string>>(
  {},
  {
    get(_, name) {
      const reference = `&${String(name)};`;
      const character = decodeHTMLStrict(reference);
      return character === reference ? undefined : character;
    },
  },
);

/** Streams a document of any size, building only the elements that `wanted` picks, one at a time. */
export async function* readElements(
  chunks: AsyncIterable<string>,
  wanted: (name: string) => boolean,
): AsyncGenerator<XmlElement> {
  const parser = new SaxesParser();
  const open: XmlElement[] = [];
  const finished: XmlElement[] = [];
  const fail = (reason: string): never => {
    throw new FeedError(`The XML is damaged at line ${parser.line}: ${reason} Ask for the file again.`);
  };
  const addText = (text: string) => void open.at(-1)?.content.push(text);

  parser.ENTITIES = htmlEntities;
  parser.on('error', (error) => fail(error.message.replace(/^[\d:]+ /, '').replace(/\.?$/, '.')));
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name: qualified, attributes }) => {
    const name = qualified.slice(qualified.indexOf(':') + 1);
    if (open.length === 0 && !wanted(name)) return;
    const element = { name, line: parser.line, attributes, content: [] };
    open.at(-1)?.content.push(element);
    if (open.push(element) > MAX_DEPTH) fail('elements are nested too deeply.');
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element && open.length === 0) finished.push(element);
  });

  let charsPending = 0;
  for await (const chunk of chunks) {
    parser.write(chunk);
    charsPending = finished.length > 0 ? 0 : charsPending + chunk.length;
    if (charsPending > MAX_ELEMENT_CHARS) fail(`one record is over ${MAX_ELEMENT_CHARS} characters long.`);
    yield* finished.splice(0);
  }
  parser.close();
}

export function childrenOf(element: XmlElement): XmlElement[] {
  return element.content.filter((node) => typeof node !== 'string');
}

export function textOf(node: XmlElement | string): string {
  return typeof node === 'string' ? node : node.content.map(textOf).join('');
}
