import { decodeXML } from 'entities';
import { Parser } from 'htmlparser2';

import { decodeWhole } from '../source';
import { EpubError } from './epub-error';

const MAX_DEPTH = 1000;
const DECLARED_ENCODING = /^(<\?xml[^>]*?encoding\s*=\s*["'])[\w-]+/;

export interface Span {
  start: number;
  end: number;
}

export interface Text extends Span {
  /** As written, with its entities. */
  text: string;
}

export interface Element extends Span {
  /** As written, with its prefix. */
  tag: string;
  /** In lower case, without a prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: (Element | Text)[];
}

/**
 * An XML file with the place of every node in its source. Changes are spliced into that source, so what
 * stays is untouched, and a reading position in a sample names the same words in the whole book.
 */
export interface Markup {
  source: string;
  root: Element;
}

export interface Edit extends Span {
  replacement?: string;
}

/** Forgives broken markup, as reading systems do. */
export function parseMarkup(bytes: Buffer): Markup {
  const source = decodeWhole(bytes).replace(DECLARED_ENCODING, '$1UTF-8');
  const root: Element = { tag: '', name: '', attributes: {}, children: [], start: 0, end: source.length };
  const open = [root];
  const span = (): Span => ({ start: parser.startIndex, end: parser.endIndex + 1 });
  const parser: Parser = new Parser(
    {
      onopentag(tag, written) {
        const attributes = Object.fromEntries(
          Object.entries(written).map(([key, value]) => [key, decodeXML(value)]),
        );
        const name = tag.slice(tag.indexOf(':') + 1).toLowerCase();
        const element = { tag, name, attributes, children: [], ...span() };
        open.at(-1)?.children.push(element);
        if (open.push(element) > MAX_DEPTH) {
          throw new EpubError('damaged', `The book nests its markup over ${MAX_DEPTH} levels deep.`);
        }
      },
      onclosetag() {
        const element = open.pop();
        if (element) element.end = span().end;
      },
      ontext: (text) => open.at(-1)?.children.push({ text, ...span() }),
    },
    { xmlMode: true, decodeEntities: false },
  );
  parser.end(source);
  return { source, root };
}

function childElements(parent: Element): Element[] {
  return parent.children.filter((child) => 'tag' in child);
}

/** The elements below `parent` in document order, or those of them with the given name. */
export function findAll(parent: Element, name?: string, found: Element[] = []): Element[] {
  for (const child of childElements(parent)) {
    if (name === undefined || child.name === name) found.push(child);
    findAll(child, name, found);
  }
  return found;
}

export function ownText(element: Element): string {
  return decodeXML(element.children.map((child) => ('text' in child ? child.text : '')).join('')).trim();
}

export function hasToken(list: string | undefined, token: string): boolean {
  return list?.split(/\s+/).includes(token) ?? false;
}

export function removeAttribute({ source }: Markup, element: Element, attribute: string): Edit[] {
  const written = source.slice(element.start, element.children[0]?.start ?? element.end);
  const match = new RegExp(`\\s${attribute}\\s*=\\s*("[^"]*"|'[^']*'|[^\\s>]+)`).exec(written);
  if (!match) return [];
  const start = element.start + match.index;
  return [{ start, end: start + match[0].length }];
}

/** The file as UTF-8 after the edits. An edit inside another one is dropped with it. */
export function applyEdits({ source }: Markup, edits: Edit[]): Buffer {
  let result = '';
  let cursor = 0;
  for (const { start, end, replacement = '' } of edits.toSorted(
    (a, b) => a.start - b.start || b.end - a.end,
  )) {
    if (start < cursor) continue;
    result += source.slice(cursor, start) + replacement;
    cursor = end;
  }
  return Buffer.from(result + source.slice(cursor));
}
