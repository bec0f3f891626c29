import { BookError } from '../failure';

const SELF_CLOSED = /<(?!(?:area|br|col|hr|img|link|meta|wbr)\b)([a-z][\w:-]*)(\s[^<>]*?)?\/>/gi;
/** A bare ampersand or one of HTML's entities, which XML refuses. CDATA is matched so as to be passed over. */
const NOT_XML = /<!\[CDATA\[.*?(?:\]\]>|$)|(&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);)(?:\w+;)?)/gs;

function parseStrictly(text: string, type: DOMParserSupportedType): Document | null {
  const parsed = new DOMParser().parseFromString(text.trimStart(), type);
  return parsed.getElementsByTagName('parsererror').length > 0 ? null : parsed;
}

function asXml(entity: string): string {
  const { body } = new DOMParser().parseFromString(entity, 'text/html');
  return Array.from(body.textContent, (character) => `&#${character.codePointAt(0)};`).join('');
}

export function parseXml(text: string): Document {
  const mended = text.replace(NOT_XML, (whole, entity?: string) => (entity ? asXml(entity) : whole));
  const parsed = parseStrictly(mended, 'application/xml');
  if (!parsed) throw new BookError('damaged', 'Malformed XML');
  return parsed;
}

/** Books that are not well-formed are common, so those are read as HTML. Nothing in the result runs or loads. */
export function parseContent(text: string): Document {
  const strict = parseStrictly(text, 'application/xhtml+xml');
  if (strict?.body) return strict;
  return new DOMParser().parseFromString(text.replace(SELF_CLOSED, '<$1$2></$1>'), 'text/html');
}

/** Descendants by local name, whatever prefix the book gave them. */
export function named(parent: Document | Element, name: string): Element[] {
  return Array.from(parent.getElementsByTagNameNS('*', name));
}

export function childrenNamed(parent: Element, ...names: string[]): Element[] {
  return Array.from(parent.children).filter((child) => names.includes(child.localName));
}

export function words(element: Element, attribute: string): string[] {
  return element.getAttribute(attribute)?.split(/\s+/) ?? [];
}

/** What an element is for, from `epub:type` and its ARIA role alike. */
export function purposes(element: Element): string[] {
  return [...words(element, 'epub:type'), ...words(element, 'role').map((role) => role.replace('doc-', ''))];
}

/** Text as a person would quote it: on one line, without soft hyphens or the stand-ins for pictures. */
export function plain(text: string | null | undefined): string {
  return (text ?? '').replace(/[\u00AD\uFFFC]/g, '').replace(/\s+/g, ' ');
}
