import { plain } from '../book/markup';
import type { Section, Span } from '../book/section';
import type { Quotation, Selected } from '../messages';
import { HIGHLIGHT_COLOURS } from '../settings';
import type { Mark } from '../view/excerpt';
import type { Frame } from '../view/frame';
import { SOFT_HYPHEN } from '../view/hyphenation';
import { post } from './bridge';
import { debounce } from './debounce';

const DRAG_PAUSE_MILLISECONDS = 120;
const ONLY_SPACE_AND_PUNCTUATION = /^[\s\p{P}\u00AD]*$/u;

function quote(section: Section, { start, end }: Span): Quotation {
  const text = plain(section.text.slice(start, end)).trim();
  return { cfi: section.cfiAt(start), endCfi: section.cfiAt(end), text };
}

/** A finger cannot drag past the page, so a long highlight is made a page at a time. One with a note stays as it is. */
function joinsOf(section: Section, span: Span, marks: Mark[]): Selected['joins'] {
  const touches = ({ start, end }: Span): boolean =>
    ONLY_SPACE_AND_PUNCTUATION.test(section.text.slice(Math.min(end, span.end), Math.max(start, span.start)));
  const joins: Selected['joins'] = {};
  for (const colour of HIGHLIGHT_COLOURS) {
    const joined = marks.filter(
      (mark) => mark.data.colour === colour && mark.data.note === 'false' && touches(mark),
    );
    if (joined.length === 0) continue;
    const start = Math.min(span.start, ...joined.map((mark) => mark.start));
    const end = Math.max(span.end, ...joined.map((mark) => mark.end));
    joins[colour] = { ...quote(section, { start, end }), ids: joined.flatMap(({ data }) => data.id ?? []) };
  }
  return joins;
}

export function watchSelection(frame: Frame, marksIn: (section: Section) => Mark[]): void {
  const { document } = frame;
  const report = (): void => {
    const [span, section] = [frame.selectedSpan(), frame.section];
    const selection = span &&
      section && { ...quote(section, span), joins: joinsOf(section, span, marksIn(section)) };
    post({ type: 'selection', selection });
  };
  document.addEventListener('selectionchange', debounce(report, DRAG_PAUSE_MILLISECONDS));
  document.addEventListener('copy', (event) => {
    event.clipboardData?.setData('text/plain', String(document.getSelection()).replaceAll(SOFT_HYPHEN, ''));
    event.preventDefault();
  });
}
