import type { Book } from '../book/book';
import type { Section, Span } from '../book/section';
import type { Settings } from '../settings';
import type { Mark } from './excerpt';

export type Step = 1 | -1;

/** What every view draws from. The reader changes it, then asks the view to show or redraw. */
export interface Scene {
  book: Book;
  settings: Settings;
  marksIn(section: Section): Mark[];
}

export interface Visible extends Span {
  section: Section;
  /** The last section on the screen: another one only in a two-page spread. */
  lastSection: Section;
}

/** One way of putting a section on the screen: as pages, as a scroll, or as fixed pages. */
export interface View {
  /** Shows the page that holds `offset`, starting it at `from` where the view is free to choose. */
  show(section: Section, offset: number, from: number): Promise<void>;
  showEnd(section: Section): Promise<void>;
  /** False when the section has no more pages that way. */
  turn(step: Step): Promise<boolean>;
  /** The same page, after its marks have changed. */
  redraw(): Promise<void>;
  visible(): Visible;
}
