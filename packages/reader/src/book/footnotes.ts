import { type Book, elementOfFragment } from './book';
import { plain, purposes } from './markup';
import type { Link } from './paths';

const NOTE_PURPOSES = ['footnote', 'endnote', 'rearnote', 'note'];
const BLOCKS = 'p, li, dd, aside, div';
const MAX_NOTE_LENGTH = 4000;

/** How books without EPUB 3 markup write a reference: [12], (3), * or †. */
const NOTE_MARK = /^(?:[[({]\w{1,4}[\])}]|[*†‡]{1,3})$/;

const isNote = (element: Element): boolean => purposes(element).some((kind) => NOTE_PURPOSES.includes(kind));

function looksLikeReference(anchor: Element): boolean {
  if (purposes(anchor).includes('noteref')) return true;
  const mark = plain(anchor.textContent).trim();
  const raised = anchor.closest('sup') ?? anchor.querySelector('sup');
  // A mark that opens its paragraph is the note's own way back.
  const opensParagraph = plain(anchor.closest(BLOCKS)?.textContent).trim().startsWith(mark);
  return !opensParagraph && (NOTE_MARK.test(mark) || (raised !== null && mark.length <= 4));
}

/** The text of the note that a link points at, or null when it is an ordinary link. */
export async function footnoteText(book: Book, anchor: Element, link: Link): Promise<string | null> {
  if (purposes(anchor).includes('backlink')) return null;
  const section = (await book.placeOfLink(link))?.section;
  const target = section && elementOfFragment(section, link.fragment);
  if (!target || !(isNote(target) || target.matches('aside') || looksLikeReference(anchor))) return null;

  const note = (target.closest(BLOCKS) ?? target).cloneNode(true) as Element;
  for (const part of note.querySelectorAll('*')) {
    if (part.matches('script, style') || purposes(part).includes('backlink')) part.remove();
    else if (part.matches(`${BLOCKS}, br`)) part.after('\u2029');
  }
  const paragraphs = note.textContent.split('\u2029').map((paragraph) => plain(paragraph).trim());
  const text = paragraphs.filter(Boolean).join('\n\n');
  return text.length > MAX_NOTE_LENGTH ? `${text.slice(0, MAX_NOTE_LENGTH)}…` : text || null;
}
