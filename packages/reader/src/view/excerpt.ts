import { isAtom, isElement, isText, type Section, type Span } from '../book/section';
import { type Copier, XHTML } from './copy';
import { type Hyphenate, SOFT_HYPHEN } from './hyphenation';

/** A highlight, or the search hit that was jumped to. */
export interface Mark extends Span {
  /** Set as `data-` attributes, which the page's styles and taps read. */
  data: Record<string, string>;
}

/** A text node or an atom on the screen, with the part of the section that it shows. */
export interface Run extends Span {
  node: Text | Element;
}

export interface Excerpt {
  body: Element;
  runs: Run[];
}

const UNHYPHENATED = 'h1, h2, h3, h4, h5, h6, pre, code';

/** How many earlier siblings stay, empty and hidden, so that `p + p` and `:first-child` match as in the whole. */
const SIBLINGS_KEPT = 2;

/** The section offset of a position in a run's text, which may have gained soft hyphens. */
export function offsetIn({ node, start, end }: Run, index: number): number {
  if (!isText(node)) return start;
  if (node.length === end - start) return start + index;
  return start + node.data.slice(0, index).replaceAll(SOFT_HYPHEN, '').length;
}

/** The inverse of `offsetIn`. */
export function indexIn({ node, start, end }: Run, offset: number): number {
  if (!isText(node) || node.length === end - start) return Math.max(0, offset - start);
  let index = 0;
  for (let left = offset - start; left > 0; index++) if (node.data[index] !== SOFT_HYPHEN) left--;
  return index;
}

/** Builds the part of a section within `span`. Only that part is ever laid out, however long the section is. */
export function buildExcerpt(
  section: Section,
  span: Span,
  options: { target: Document; copier: Copier; marks: Mark[]; hyphenate: Hyphenate | null },
): Excerpt {
  const { target, copier } = options;
  const runs: Run[] = [];
  const marks = options.marks.filter((mark) => mark.end > span.start && mark.start < span.end);

  function appendText(source: Element, parent: Element, { start, end }: Span): void {
    const edges = marks.flatMap((mark) => [mark.start, mark.end]).filter((at) => at > start && at < end);
    const hyphenate = options.hyphenate && !source.closest(UNHYPHENATED) ? options.hyphenate : null;
    let from = start;
    for (const to of new Set([...edges.sort((a, b) => a - b), end])) {
      const text = section.text.slice(from, to);
      const node = target.createTextNode(hyphenate && !text.includes(SOFT_HYPHEN) ? hyphenate(text) : text);
      const mark = marks.findLast((candidate) => candidate.start <= from && candidate.end >= to);
      // White space between blocks stays bare, or it would become a line of its own.
      if (mark && parent.namespaceURI === XHTML && /\S|^ $/.test(text)) {
        const wrapper = parent.appendChild(target.createElement('mark'));
        Object.assign(wrapper.dataset, mark.data);
        wrapper.append(node);
      } else {
        parent.append(node);
      }
      if (/\S/.test(text)) runs.push({ node, start: from, end: to });
      from = to;
    }
  }

  function appendPlaceholders(skipped: Element[], parent: Element): void {
    const inRow = parent.localName === 'tr';
    for (const sibling of inRow ? skipped : skipped.slice(-SIBLINGS_KEPT)) {
      const placeholder = isAtom(sibling) ? null : copier.shell(sibling);
      placeholder?.toggleAttribute('data-skipped', !inRow);
      parent.append(placeholder ?? '');
    }
    if (parent.localName === 'ol') {
      parent.setAttribute('start', String(Number(parent.getAttribute('start') ?? 1) + skipped.length));
    }
  }

  function fill(source: Element, parent: Element): void {
    let skipped: Element[] = [];
    for (let child = source.firstChild; child; child = child.nextSibling) {
      const { start, end } = section.spanOf(child);
      if (start >= span.end && span.end < section.length) break;
      if (end <= span.start && start < span.start) {
        if (isElement(child)) skipped.push(child);
        continue;
      }
      if (skipped.length > 0) appendPlaceholders(skipped, parent);
      skipped = [];

      if (isText(child)) {
        appendText(source, parent, { start: Math.max(start, span.start), end: Math.min(end, span.end) });
      } else if (isElement(child)) {
        const copy = isAtom(child) ? copier.whole(child) : copier.shell(child);
        if (!copy) continue;
        parent.append(copy);
        if (runs.length === 0) copy.setAttribute('data-opens', span.start > 0 ? 'page' : 'section');
        if (isAtom(child)) {
          if (end > start) runs.push({ node: copy, start, end });
        } else {
          const continued = start < span.start && /\S/.test(section.text.slice(start, span.start));
          copy.toggleAttribute('data-continued', continued);
          fill(child, copy);
        }
      }
    }
  }

  const body = target.createElement('body');
  copier.attributes(section.document.body, body);
  fill(section.document.body, body);
  const isWhole = span.start === 0 && span.end === section.length;
  body.toggleAttribute(
    'data-picture',
    isWhole && runs.length === 1 && runs.every(({ node }) => isElement(node)),
  );
  return { body, runs };
}
