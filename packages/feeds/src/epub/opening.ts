import { SAMPLE_SHARE } from '@bookstore/domain/ebooks';

import { type Edit, type Element, findAll, type Markup, parseMarkup, type Text } from './markup';
import type { Epub, Section } from './open';

// Length is counted in visible characters. A picture or a fixed page counts as the text it displaces.
const PAGE = 1500;
const PICTURE = 500;
const LONGEST_WORD = 30;

const CHARACTER = /&#?\w+;|\S/gu;
const PICTURES = new Set(['img', 'image', 'video', 'audio', 'object']);
const UNREAD = new Set(['script', 'style']);
/** Half of one of these would be nonsense. */
const INDIVISIBLE = new Set([...PICTURES, 'math', 'svg', 'ruby']);
const PARAGRAPHS = new Set(['p', 'li', 'tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'figure']);

export interface Excerpt {
  section: Section;
  /** Null for a page that is only a picture. */
  markup: Markup | null;
  /** Removes the rest of the section; null when all of it stays. */
  cut: Edit | null;
}

function lengthOf(node: Element | Text): number {
  if ('text' in node) return node.text.match(CHARACTER)?.length ?? 0;
  if (UNREAD.has(node.name)) return 0;
  const own = PICTURES.has(node.name) ? PICTURE : 0;
  return node.children.reduce((sum, child) => sum + lengthOf(child), own);
}

interface CutPoint {
  offset: number;
  kept: number;
  /** The elements that the cut leaves open, outermost first. */
  open: Element[];
}

/** Cuts after the word in which the allowance runs out. */
function cutText({ text, start }: Text, allowance: number): Omit<CutPoint, 'open'> {
  let end = 0;
  let kept = 0;
  for (const character of text.matchAll(CHARACTER)) {
    if (kept >= allowance && (character.index > end || kept >= allowance + LONGEST_WORD)) break;
    end = character.index + character[0].length;
    kept += 1;
  }
  return { offset: start + end, kept };
}

/** Cuts between paragraphs, unless the paragraph is the first or longer than a page. */
function findCut({ source }: Markup, body: Element, allowance: number): CutPoint {
  const open = [body];
  let kept = 0;
  for (let siblings = body.children.values(), next = siblings.next(); !next.done; next = siblings.next()) {
    const node = next.value;
    const length = lengthOf(node);
    if (kept + length <= allowance) {
      kept += length;
    } else if ('text' in node) {
      const cut = cutText(node, allowance - kept);
      const isCdata = source.startsWith('<![CDATA[', node.start);
      return isCdata ? { offset: node.start, kept, open } : { ...cut, kept: kept + cut.kept, open };
    } else if (INDIVISIBLE.has(node.name) || (PARAGRAPHS.has(node.name) && length <= PAGE && kept > 0)) {
      return { offset: node.start, kept, open };
    } else {
      open.push(node);
      siblings = node.children.values();
    }
  }
  return { offset: body.children[0]?.start ?? body.end, kept: 0, open: [body] };
}

function cutEdit({ source, root }: Markup, { offset, open }: Omit<CutPoint, 'kept'>): Edit {
  const closers = [...findAll(root, 'html').slice(0, 1), ...open].map(({ tag }) => `</${tag}>`);
  return { start: offset, end: source.length, replacement: closers.reverse().join('') };
}

interface Measured extends Excerpt {
  /** Present when the section can be cut in the middle. */
  body?: Element;
  length: number;
}

async function measure(epub: Epub, section: Section, isContents: boolean): Promise<Measured> {
  const isMarkup = /xml|html/.test(section.mediaType);
  const markup = isMarkup ? parseMarkup(await epub.archive.read(section.name)) : null;
  const [body] = markup ? findAll(markup.root, 'body') : [];
  if (isContents) return { section, markup, cut: null, length: 0 };
  if (!markup || !body || section.isFixedLayout) return { section, markup, cut: null, length: PAGE };

  const length = lengthOf(body);
  const [first] = body.children;
  // Notes and answers are outside the reading order, so their place in the spine says nothing.
  if (!section.isLinear && length > PAGE && first) {
    return { section, markup, length: 0, cut: cutEdit(markup, { offset: first.start, open: [body] }) };
  }
  return { section, markup, body, cut: null, length };
}

/** The book's first tenth, and the share of the book that it came to. */
export async function chooseOpening(
  epub: Epub,
  contents: string[],
): Promise<{ excerpts: Excerpt[]; share: number }> {
  const sections: Measured[] = [];
  for (const section of epub.spine)
    sections.push(await measure(epub, section, contents.includes(section.name)));
  const total = sections.reduce((sum, { length }) => sum + length, 0);
  const allowance = Math.ceil(total * SAMPLE_SHARE);

  const excerpts: Excerpt[] = [];
  let kept = 0;
  for (const measured of sections) {
    const { markup, body, length } = measured;
    if (kept >= allowance) break;
    if (kept + length <= allowance || !markup || !body) {
      excerpts.push(measured);
      kept += length;
      continue;
    }
    const point = findCut(markup, body, allowance - kept);
    if (point.kept > 0) excerpts.push({ ...measured, cut: cutEdit(markup, point) });
    kept += point.kept;
    break;
  }
  return { excerpts, share: total === 0 ? 0 : kept / total };
}
