import type { Book } from '../book/book';
import type { Section, Span } from '../book/section';
import { readAsset } from './assets';
import { Copier } from './copy';
import { buildExcerpt, type Mark, offsetIn, type Run } from './excerpt';
import type { Hyphenate } from './hyphenation';

export interface Drawing {
  book: Book;
  section: Section;
  span: Span;
  marks: Mark[];
  hyphenate: Hyphenate | null;
}

/** A document of its own for the book's content, so that the book's CSS meets the `html` and `body` it expects. */
export class Frame {
  readonly element = document.createElement('iframe');
  readonly window: Window & typeof globalThis;
  readonly document: Document;
  section: Section | null = null;
  runs: Run[] = [];
  private readonly ownStyle: HTMLStyleElement;
  private sheetsKey = '';

  constructor(parent: Element) {
    parent.append(this.element);
    this.window = this.element.contentWindow as Frame['window'];
    this.document = this.window.document;
    // A blank frame starts in quirks mode.
    this.document.write('<!doctype html><html><head></head><body></body></html>');
    this.document.close();
    this.ownStyle = this.document.head.appendChild(this.document.createElement('style'));
  }

  /** Each face is decoded when text first needs it; the plain Latin one at once. */
  addLiterata(): void {
    for (const { base64, ...descriptors } of readAsset('fonts')) {
      const source = `url(data:font/woff2;base64,${base64})`;
      this.document.fonts.add(new this.window.FontFace('Literata', source, descriptors));
    }
    void this.document.fonts.load('1em Literata');
  }

  setHidden(isHidden: boolean): void {
    this.element.style.visibility = isHidden ? 'hidden' : '';
  }

  setStyle(css: string): void {
    if (this.ownStyle.textContent !== css) this.ownStyle.textContent = css;
  }

  /** What was shown stays until its replacement has its styles and pictures. */
  async draw({ book, section, span, marks, hyphenate }: Drawing): Promise<void> {
    book.resources.trim();
    const copier = new Copier(book, section, this.document);
    const { body, runs } = buildExcerpt(section, span, { target: this.document, copier, marks, hyphenate });
    if (section === this.section) await copier.loaded();
    else await this.enter(book, section, copier);
    this.document.body.replaceWith(body);
    this.runs = runs;
  }

  /** Lays the text out, and again if that called for a font. */
  async settle(): Promise<void> {
    this.document.body.getBoundingClientRect();
    const loading = Array.from(this.document.fonts).filter((face) => face.status === 'loading');
    await Promise.allSettled(loading.map((face) => face.loaded));
  }

  selectedSpan(): Span | null {
    const selection = this.document.getSelection();
    if (!selection || selection.isCollapsed) return null;
    const range = selection.getRangeAt(0);
    const touched = this.runs.filter((run) => range.intersectsNode(run.node));
    const [first, last] = [touched[0], touched.at(-1)];
    if (!first || !last) return null;
    const start = first.node === range.startContainer ? offsetIn(first, range.startOffset) : first.start;
    const end = last.node === range.endContainer ? offsetIn(last, range.endOffset) : last.end;
    return end > start ? { start, end } : null;
  }

  private async enter(book: Book, section: Section, copier: Copier): Promise<void> {
    const draft = this.document.createElement('html');
    copier.attributes(section.document.documentElement, draft);
    const [sheets] = await Promise.all([book.styles.sheetsOf(section), copier.loaded()]);

    const root = this.document.documentElement;
    for (const attribute of Array.from(root.attributes)) root.removeAttributeNode(attribute);
    for (const attribute of draft.attributes) root.setAttributeNode(attribute.cloneNode() as Attr);
    root.lang = book.languageOf(section);
    root.removeAttribute('xml:lang');
    this.section = section;

    // Most chapters share their sheets, and keeping those keeps their fonts loaded.
    const key = JSON.stringify(sheets);
    if (key === this.sheetsKey) return;
    this.sheetsKey = key;
    while (this.ownStyle.nextSibling) this.ownStyle.nextSibling.remove();
    for (const { css, media } of sheets) {
      this.document.head.append(
        Object.assign(this.document.createElement('style'), { textContent: css, media }),
      );
    }
  }
}
