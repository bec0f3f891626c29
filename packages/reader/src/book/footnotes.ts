import { type Book, elementOfFragment } from './book';
import { plain, purposes } from './markup';
import type { Link } from './paths';
import { isElement } from './section';

const NOTE_PURPOSES = ['footnote', 'endnote', 'rearnote', 'note'];
const BLOCKS = 'p, li, dt, dd, tr, aside, div, section, h1, h2, h3, h4, h5, h6';
const LINK_TARGETS = '[id], a[name]';
const PARAGRAPH_BREAK = '\u2029';
const MAX_NOTE_LENGTH = 4000;

/** How books without EPUB 3 markup write a reference: [12], (3), * or †. */
const NOTE_MARK = /^(?:[[({]\w{1,4}[\])}]|[*†‡]{1,3})$/;

const isNote = (element: Element): boolean => purposes(element).some((kind) => NOTE_PURPOSES.includes(kind));
const hasWords = (node: Node): boolean => /\p{L}/u.test(node.textContent ?? '');

/** By `sup`, or by a class as InDesign does it. */
function isRaised(anchor: Element): boolean {
  const parts = [
    anchor.closest('sup') ?? anchor.closest('span') ?? anchor,
    anchor,
    ...anchor.querySelectorAll('*'),
  ];
  return parts.some(
    (part) => part.matches('sup') || !/^(?:baseline|sub)$/.test(getComputedStyle(part).verticalAlign),
  );
}

function looksLikeReference(anchor: Element): boolean {
  if (purposes(anchor).includes('noteref')) return true;
  const mark = plain(anchor.textContent).trim();
  // A mark that opens its paragraph is the note's own way back.
  const opensParagraph = plain(anchor.closest(BLOCKS)?.textContent).trim().startsWith(mark);
  return !opensParagraph && (NOTE_MARK.test(mark) || (mark.length <= 4 && isRaised(anchor)));
}

function enclosingNote(element: Element | null): Element | null {
  return !element || isNote(element) ? element : enclosingNote(element.parentElement);
}

/** A link may point at the note, into it, or at an empty anchor or a number that stands before it. */
function nodesOfNote(target: Element): Node[] {
  const block = target.closest(BLOCKS);
  const first = enclosingNote(target) ?? (block && !block.querySelector(BLOCKS) ? block : target);
  const nodes: Node[] = [first];
  if (hasWords(first)) return nodes;
  for (let next = first.nextSibling; next; next = next.nextSibling) {
    const isLinkedTo = isElement(next) && (next.matches(LINK_TARGETS) || next.querySelector(LINK_TARGETS));
    if (isLinkedTo && nodes.some(hasWords)) break;
    nodes.push(next);
  }
  return nodes;
}

/** The text of the note that a link points at, or null when it is an ordinary link. */
export async function footnoteText(book: Book, anchor: Element, link: Link): Promise<string | null> {
  if (purposes(anchor).includes('backlink')) return null;
  const section = (await book.placeOfLink(link))?.section;
  const target = section && elementOfFragment(section, link.fragment);
  if (!target || !(isNote(target) || target.matches('aside') || looksLikeReference(anchor))) return null;

  const note = section.document.createDocumentFragment();
  note.append(...nodesOfNote(target).map((node) => node.cloneNode(true)));
  for (const part of note.querySelectorAll('*')) {
    if (part.matches('script, style') || purposes(part).includes('backlink')) part.remove();
    else if (part.matches(`${BLOCKS}, br`)) part.after(PARAGRAPH_BREAK);
    else if (part.matches('td')) part.after(' ');
  }
  const paragraphs = note.textContent.split(PARAGRAPH_BREAK).map((paragraph) => plain(paragraph).trim());
  const text = paragraphs.filter(Boolean).join('\n\n');
  return text.length > MAX_NOTE_LENGTH ? `${text.slice(0, MAX_NOTE_LENGTH)}…` : text || null;
}
