import type { Book } from '../book/book';
import { isElement, isText, type Section } from '../book/section';

export const XHTML = 'http://www.w3.org/1999/xhtml';

const DROPPED = new Set(
  'script style link meta base iframe frame embed source track template case'.split(' '),
);
/** Shown as their fallback content. */
const INERT = new Set('audio video object form canvas noscript'.split(' '));
const UNWANTED_ATTRIBUTE =
  /^(?:on.*|srcset|poster|background|ping|target|download|autofocus|contenteditable)$/i;
/** Broken markup that is read as HTML makes tags of anything, such as `<o:p>` or `<mari@example.org>`. */
const PLAIN_NAME = /^[a-z][\w-]*$/i;
const LINKS = new Set(['a', 'area']);

/** MathML Core, which browsers implement, has no `mfenced`: it is a row with its brackets written out. */
function fence(row: Element, source: Element): void {
  const operator = (symbol: string): Element => {
    const element = row.ownerDocument.createElementNS(row.namespaceURI, 'mo');
    element.textContent = symbol;
    return element;
  };
  const separators = Array.from((source.getAttribute('separators') ?? ',').replace(/\s/g, ''));
  Array.from(row.children)
    .slice(1)
    .forEach((child, index) => {
      const separator = separators[index] ?? separators.at(-1);
      if (separator) child.before(operator(separator));
    });
  row.prepend(operator(source.getAttribute('open') ?? '('));
  row.append(operator(source.getAttribute('close') ?? ')'));
}

/** Without a view box, a drawing that is wider than the page is cropped to it. */
function makeScalable(drawing: Element): void {
  const picture = drawing.querySelector(':scope > image:only-child');
  // Calibre wraps a cover in a drawing that stretches it to any shape of screen.
  if (picture && drawing.matches('[preserveAspectRatio=none]'))
    drawing.removeAttribute('preserveAspectRatio');
  const size = ['width', 'height'].map((side) =>
    Number((picture ?? drawing).getAttribute(side)?.replace('px', '')),
  );
  if (!drawing.hasAttribute('viewBox') && size.every((length) => length > 0)) {
    drawing.setAttribute('viewBox', `0 0 ${size.join(' ')}`);
  }
}

function shownName(source: Element): string {
  if (source.matches('object[type^="image/"]')) return 'img';
  if (source.localName === 'mfenced') return 'mrow';
  return INERT.has(source.localName) || !PLAIN_NAME.test(source.localName) ? 'span' : source.localName;
}

/**
 * Copies a section's elements into the document that is shown, leaving out whatever could run,
 * navigate or reach the network. The content security policy stands behind this.
 */
export class Copier {
  private readonly loading: Promise<unknown>[] = [];

  constructor(
    private readonly book: Book,
    private readonly section: Section,
    private readonly target: Document,
  ) {}

  /** The element without its children. */
  shell(source: Element): Element | null {
    if (DROPPED.has(source.localName)) return null;
    const copy = this.target.createElementNS(source.namespaceURI ?? XHTML, shownName(source));
    this.attributes(source, copy);
    return copy;
  }

  whole(source: Element): Element | null {
    const copy = this.shell(source);
    if (!copy) return null;
    for (const child of source.childNodes) {
      if (isText(child)) copy.append(child.data);
      else if (isElement(child)) copy.append(this.whole(child) ?? '');
    }
    if (source.localName === 'mfenced') fence(copy, source);
    if (source.localName === 'svg' && !this.section.item.fixed) makeScalable(copy);
    return copy;
  }

  attributes(source: Element, copy: Element): void {
    for (const attribute of source.attributes) {
      const { localName, value } = attribute;
      const isAddress = /(?:^|:)(?:href|src|data)$/.test(localName);
      if (UNWANTED_ATTRIBUTE.test(localName)) continue;
      if (localName === 'style') {
        const style = this.book.styles.inline(value, this.section);
        this.loading.push(style.then((css) => copy.setAttribute('style', css)));
      } else if (isAddress && LINKS.has(copy.localName)) {
        // A real address would let the browser connect to it ahead of a tap.
        copy.setAttribute('href', '#');
        copy.setAttribute('data-href', value);
      } else if (isAddress && !value.startsWith('#')) {
        if (copy.matches('img, image')) this.loading.push(this.loadPicture(copy, value));
      } else {
        copy.setAttributeNode(attribute.cloneNode() as Attr);
      }
    }
  }

  /** Settles once every picture copied so far knows its size. */
  async loaded(): Promise<void> {
    await Promise.all(this.loading);
  }

  private async loadPicture(picture: Element, href: string): Promise<void> {
    const url = await this.book.resources.url(href, this.section.item.path);
    if (picture.localName === 'image') return picture.setAttribute('href', url);
    await new Promise((settle) => {
      picture.addEventListener('load', settle);
      picture.addEventListener('error', settle);
      picture.setAttribute('src', url);
    });
  }
}
