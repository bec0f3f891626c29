/** A point in a book, as an EPUB Canonical Fragment Identifier names it. */
export interface Cfi {
  /** An index into the spine. */
  section: number;
  /** From the document's root: even steps are elements, odd steps the text between them. */
  steps: number[];
  /** Into the text, when the last step is odd. */
  offset: number;
}

const ASSERTION = /\[(?:\^.|[^\]^])*\]/g;
const POINT = /^epubcfi\(\/\d+\/(\d+)(?:!((?:\/\d+)*)(?:,((?:\/\d+)*))?(?::(\d+))?)?[^()]*\)$/;

/** Assertions are ignored, and a range is read as its start. */
export function parseCfi(text: string): Cfi | null {
  const [, spineStep, parent = '', start = '', offset = '0'] = POINT.exec(text.replace(ASSERTION, '')) ?? [];
  const section = Number(spineStep) / 2 - 1;
  if (!Number.isInteger(section) || section < 0) return null;
  return { section, steps: (parent + start).split('/').slice(1).map(Number), offset: Number(offset) };
}

export function formatCfi({ section, steps, offset }: Cfi): string {
  const inText = (steps.at(-1) ?? 0) % 2 === 1;
  const path = steps.map((step) => `/${step}`).join('');
  return `epubcfi(/6/${(section + 1) * 2}!${path}${inText ? `:${offset}` : ''})`;
}

function sortKey(text: string): number[] {
  const cfi = parseCfi(text);
  return cfi ? [cfi.section, ...cfi.steps, cfi.offset] : [];
}

/** Reading order. What is not a CFI sorts first. */
export function compareCfi(a: string, b: string): number {
  const [left, right] = [sortKey(a), sortKey(b)];
  for (let index = 0; index < Math.max(left.length, right.length); index++) {
    const difference = (left[index] ?? -1) - (right[index] ?? -1);
    if (difference !== 0) return difference;
  }
  return 0;
}
