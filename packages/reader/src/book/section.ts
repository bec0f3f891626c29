import { type Cfi, formatCfi } from '../cfi';
import { firstWhere } from '../first-where';
import type { SpineItem } from './package';

/** Offsets into a section's text. `end` is just past the last character. */
export interface Span {
  start: number;
  end: number;
}

/** Elements that are never split, with the characters that each counts as: roughly the room it takes. */
const ATOM_LENGTHS = new Map([
  ['img', 300],
  ['svg', 300],
  ['math', 12],
  ['hr', 1],
  ['rt', 0],
  ['rp', 0],
  ['script', 0],
  ['style', 0],
]);
/** A heavy picture counts as more, which bounds the bytes that a few screens of the section can ask for. */
const BYTES_A_CHARACTER = 1000;
const SPACED = new Set('br p div li dt dd td th h1 h2 h3 h4 h5 h6'.split(' '));
const OBJECT = '\uFFFC';

export const isText = (node: Node): node is Text =>
  node.nodeType === Node.TEXT_NODE || node.nodeType === Node.CDATA_SECTION_NODE;
export const isElement = (node: Node): node is Element => node.nodeType === Node.ELEMENT_NODE;
export const isAtom = (element: Element): boolean => ATOM_LENGTHS.has(element.localName);

/** A node's CFI step, and for text, how much text precedes it since the last element. */
function stepOf(node: Node): { step: number; textBefore: number } {
  let elements = 0;
  let textBefore = 0;
  for (let sibling = node.previousSibling; sibling; sibling = sibling.previousSibling) {
    if (isElement(sibling)) elements++;
    else if (elements === 0 && isText(sibling)) textBefore += sibling.length;
  }
  return { step: elements * 2 + (isElement(node) ? 2 : 1), textBefore };
}

/**
 * One file of the spine, parsed but never shown. Every place in it is an offset into `text`,
 * which does not depend on the screen or the settings.
 */
export class Section {
  readonly text: string;
  private readonly spans = new Map<Node, Span>();
  private readonly leaves: Node[] = [];

  constructor(
    readonly index: number,
    readonly item: SpineItem,
    readonly document: Document,
    bytesAt: (href: string) => number,
    readonly unreadable = false,
  ) {
    const lengthOf = (atom: Element): number => {
      const bytes = atom.localName === 'img' ? bytesAt(atom.getAttribute('src') ?? '') : 0;
      return Math.max(ATOM_LENGTHS.get(atom.localName) ?? 0, Math.floor(bytes / BYTES_A_CHARACTER));
    };
    let text = '';
    const measure = (node: Node): void => {
      const start = text.length;
      if (isElement(node) && !isAtom(node)) {
        for (let child = node.firstChild; child; child = child.nextSibling) measure(child);
        // Keeps the words of neighbouring blocks apart, for search and quotations.
        if (SPACED.has(node.localName)) text += '\n';
      } else {
        if (isText(node)) text += node.data;
        else if (isElement(node)) text += OBJECT.repeat(lengthOf(node));
        if (text.length > start) this.leaves.push(node);
      }
      this.spans.set(node, { start, end: text.length });
    };
    measure(document.body);
    this.text = text;
  }

  get length(): number {
    return this.text.length;
  }

  /** A node inside an atom has the atom's span. */
  spanOf(node: Node): Span {
    return this.spans.get(node) ?? (node.parentNode ? this.spanOf(node.parentNode) : { start: 0, end: 0 });
  }

  elementById(id: string): Element | undefined {
    return this.document.getElementById(id) ?? this.document.getElementsByName(id)[0];
  }

  wordStart(offset: number): number {
    const before = this.text.slice(Math.max(0, offset - 40), offset);
    return offset - (/(?<=[^\p{L}\u00AD])[\p{L}\u00AD]*$/u.exec(before)?.[0].length ?? 0);
  }

  paragraphStart(offset: number): number {
    const paragraph = this.leafAt(offset)?.parentElement?.closest('p, li, dd, tr, h1, h2, h3, h4, h5, h6');
    return paragraph ? this.spanOf(paragraph).start : this.wordStart(offset);
  }

  cfiAt(offset: number): string {
    const leaf = this.leafAt(offset) ?? this.document.body;
    const steps = [];
    for (let node = leaf; node.parentElement; node = node.parentElement) steps.unshift(stepOf(node).step);
    const { start, end } = this.spanOf(leaf);
    const inLeaf = Math.max(0, Math.min(offset, end) - start);
    return formatCfi({ section: this.index, steps, offset: stepOf(leaf).textBefore + inLeaf });
  }

  /** A CFI that points past what is there, as one from the whole book does in a sample, lands at the end. */
  offsetOf({ steps, offset }: Cfi): number {
    let element: Element = this.document.documentElement;
    for (const step of steps) {
      const child: Element | undefined = element.children[Math.floor(step / 2) - 1];
      if (!child && step > 1) return element.parentElement ? this.spanOf(element).end : this.length;
      if (step % 2 === 1) {
        const start = child ? this.spanOf(child).end : this.spanOf(element).start;
        return Math.min(start + offset, this.spanOf(element).end);
      }
      element = child ?? element;
    }
    return this.spanOf(element).start;
  }

  /** The first text node or atom that ends after `offset`, or else the last one. */
  private leafAt(offset: number): Node | undefined {
    const ended = (index: number): boolean => this.spanOf(this.leaves[index] ?? this.document).end > offset;
    return this.leaves[Math.min(firstWhere(this.leaves.length, ended), this.leaves.length - 1)];
  }
}
