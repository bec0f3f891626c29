import type { Failure } from './failure';
import type { HighlightColour, Settings } from './settings';

/** A stretch of the book: the CFI of its first character, and the CFI just past its last. */
export interface Passage {
  cfi: string;
  endCfi: string;
}

export interface PaintedHighlight extends Passage {
  id: string;
  colour: HighlightColour;
  hasNote: boolean;
}

export interface Quotation extends Passage {
  text: string;
}

export interface Selected extends Quotation {
  /** By colour: the highlights that the selection touches, and the passage that it makes with them. */
  joins: Partial<Record<HighlightColour, Quotation & { ids: string[] }>>;
}

export type Target =
  { cfi: string } | { href: string } | { progress: number } | { passage: Passage; underline: boolean };

export interface ContentsEntry {
  label: string;
  depth: number;
  /** Null for a heading that links nowhere. */
  href: string | null;
  /** Where the entry's file begins, from 0 to 1. */
  progress: number | null;
}

export interface Location {
  /** The first character on the screen. */
  cfi: string;
  /** The last character on the screen. */
  lastCfi: string;
  /** The first words on the screen. */
  excerpt: string;
  progress: number;
  /** An index into the contents. */
  chapter: number | null;
  charactersLeftInChapter: number;
  layout: 'reflowable' | 'fixed' | 'unreadable';
  atSectionEnd: boolean;
  atBookEnd: boolean;
}

/** Only `turn` and `jump` are the reader's own doing, so only they may stamp a position. */
export type Cause = 'turn' | 'jump' | 'layout';

export interface SearchHit extends Passage {
  before: string;
  match: string;
  after: string;
  progress: number;
}

export interface Piece {
  base64: string;
  deflated: boolean;
  /** Where the entry's next piece starts, if it has one. */
  next: number | null;
}

/** What the page knows of the zip before it asks for anything. */
export interface Shipment {
  sizes: [name: string, size: number][];
  /** The whole of the few small entries that are read first. */
  pieces: (readonly [name: string, piece: Piece | null])[];
}

export interface Opening {
  settings: Settings;
  cfi: string | null;
  highlights: PaintedHighlight[];
  /** What a screen reader calls the book's frame and the button that closes a picture. */
  labels: { book: string; close: string };
}

export type Command =
  | { type: 'settings'; settings: Settings }
  | { type: 'highlights'; highlights: PaintedHighlight[] }
  | { type: 'turn'; step: 1 | -1 }
  | { type: 'key'; key: string }
  | { type: 'go'; target: Target }
  | { type: 'search'; query: string }
  | { type: 'deselect' };

export type ToPage =
  Command | ({ type: 'open' } & Shipment & Opening) | { type: 'piece'; id: number; piece: Piece | null };

export type ReaderEvent =
  | { type: 'location'; location: Location; cause: Cause }
  | { type: 'contents'; entries: ContentsEntry[]; rightToLeft: boolean }
  | { type: 'tap' }
  | { type: 'past-end' }
  | { type: 'footnote'; text: string; href: string }
  | { type: 'link'; url: string }
  | { type: 'selection'; selection: Selected | null }
  | { type: 'highlight'; id: string }
  | { type: 'hits'; query: string; hits: SearchHit[]; state: 'searching' | 'complete' | 'capped' }
  | { type: 'failed'; failure: Failure };

export type FromPage =
  ReaderEvent | { type: 'ready' } | { type: 'read'; id: number; name: string; from: number };
