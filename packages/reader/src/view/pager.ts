import type { Section, Span } from '../book/section';
import { Ruler } from './ruler';
import type { Typesetter } from './typesetter';
import type { Step, Visible } from './view';

const PAGES_A_BATCH = 3;
const LEAD_TRIES = 4;

/**
 * A few pages laid out together. A page that the batch's cut leaves incomplete is never shown:
 * the neighbouring batch starts or ends exactly there, so the reader meets no seam.
 */
interface Batch extends Span {
  section: Section;
  /** Blank room before the text, which makes the last page come out full. */
  lead: number;
  firstPage: number;
  lastPage: number;
}

/** Batches by where their last page ends, so that turning back gives the pages that were just read. */
export type SeenBatches = Map<string, Omit<Batch, 'section'>>;

/** One frame with one batch in it. */
export class Pager {
  private batch!: Batch;
  private ruler!: Ruler;
  private page = 0;
  private readonly lead: HTMLElement;
  private readonly extent: HTMLElement;

  constructor(
    readonly typesetter: Typesetter,
    private readonly seen: SeenBatches,
  ) {
    const { document } = typesetter.frame;
    this.lead = document.createElement('reader-lead');
    this.extent = document.createElement('reader-extent');
    this.extent.style.cssText = 'position: absolute; inset-block-start: 0; padding: 1px';
    document.body.before(this.lead);
    // Before the text it would offer a break, and a block that avoids breaks would leave the first page blank.
    document.body.after(this.extent);
  }

  /** Leaves the frame as it was found. */
  dispose(): void {
    this.lead.remove();
    this.extent.remove();
  }

  /** The offsets that the batch's pages cover. */
  get covered(): Span {
    return { start: this.startOf(this.batch.firstPage), end: this.startOf(this.batch.lastPage + 1) };
  }

  /** Near the start of a section, pages are counted from there, as in a printed book. */
  show(section: Section, offset: number, from: number): Promise<void> {
    const size = this.batchSize;
    const start = offset - from < size ? from : offset;
    return this.layOutFrom(section, start < size ? 0 : start, offset);
  }

  canTurn(step: Step): boolean {
    return step === 1 ? this.page < this.batch.lastPage : this.page > this.batch.firstPage;
  }

  turn(step: Step): void {
    this.goTo(this.page + step);
  }

  /** Goes to the page that a reader moving by `step` reaches first. */
  enter(step: Step): void {
    this.goTo(step === 1 ? this.batch.firstPage : this.batch.lastPage);
  }

  async redraw(): Promise<void> {
    await this.layOut(this.batch.section, this.batch, this.batch.lead);
    this.goTo(this.page);
  }

  visible(): Visible {
    const { section } = this.batch;
    return {
      section,
      lastSection: section,
      start: this.startOf(this.page),
      end: this.startOf(this.page + 1),
    };
  }

  /** Undoes the scrolling that dragging a selection or moving the focus can cause. */
  realign(): void {
    this.goTo(this.page);
  }

  private get batchSize(): number {
    return this.typesetter.capacity * PAGES_A_BATCH;
  }

  async layOutFrom(section: Section, start: number, offset: number): Promise<void> {
    for (let size = this.batchSize; ; size *= 2) {
      const end = Math.min(section.length, offset + size);
      const pages = await this.layOut(section, { start, end }, 0);
      const isLast = end === section.length;
      const lastPage = pages - (isLast ? 1 : 2);
      const page = offset === start ? 0 : this.pageAt(this.ruler.distanceAt(offset) ?? Infinity);
      const advances = page <= lastPage && (this.ruler.offsetAt(this.ruler.screen) ?? start) > start;
      if (isLast || advances) {
        return this.adopt({ section, start, end, lead: 0, firstPage: 0, lastPage }, Math.min(page, lastPage));
      }
    }
  }

  async layOutUpTo(section: Section, end: number): Promise<void> {
    const seen = this.seen.get(this.keyOf(section, end));
    if (seen) {
      await this.layOut(section, seen, seen.lead);
      return this.adopt({ ...seen, section }, seen.lastPage);
    }
    for (let size = this.batchSize; ; size *= 2) {
      const start = end < size * 1.5 ? 0 : section.wordStart(end - size);
      const pages = await this.layOut(section, { start, end }, 0);
      if (start > 0 && pages < 3) continue;
      const lead = start > 0 && end < section.length ? this.fillLastPage(pages) : 0;
      const lastPage = this.countPages() - 1;
      return this.adopt({ section, start, end, lead, firstPage: start > 0 ? 1 : 0, lastPage }, lastPage);
    }
  }

  /** Pushes the text on by the room left on its last page, less whatever widows and margins then spill. */
  private fillLastPage(pages: number): number {
    const { box, scene, writing } = this.typesetter;
    const last = this.ruler.lastBox();
    if (!last) return 0;
    const column = Math.floor((this.ruler.distanceOf(last) / this.ruler.screen) * box.columns);
    const across = writing.mode === 'vertical-rl' ? last.left - box.side : box.side + box.block - last.right;
    const room = box.vertical ? across : box.edge + box.block - last.bottom;
    const line = scene.settings.fontSize * scene.settings.lineHeight;
    const lines = Math.floor(room / line);
    const emptyColumns = pages * box.columns - 1 - column;

    for (let spare = 0; spare < LEAD_TRIES; spare++) {
      const lead = Math.max(0, emptyColumns * box.block + (lines - spare) * line);
      this.setLead(lead);
      if (this.countPages() === pages) return lead;
    }
    this.setLead(0);
    return 0;
  }

  private async layOut(section: Section, span: Span, lead: number): Promise<number> {
    await this.typesetter.set(section, span);
    this.setLead(lead);
    return this.countPages();
  }

  private keyOf(section: Section, end: number): string {
    return JSON.stringify([section.index, end, innerWidth, innerHeight, this.typesetter.scene.settings]);
  }

  private setLead(length: number): void {
    const { frame, box, writing } = this.typesetter;
    this.lead.style.cssText = length > 0 ? `display: block; block-size: ${length}px` : 'display: none';
    this.ruler = new Ruler(frame, box.vertical ? 'down' : writing.direction === 'rtl' ? 'left' : 'right');
  }

  private countPages(): number {
    const last = this.ruler.lastBox();
    return last ? this.pageAt(this.ruler.distanceOf(last)) + 1 : 1;
  }

  private adopt(batch: Batch, page: number): void {
    this.batch = batch;
    // Columns overflow without their trailing padding, so the last page could not otherwise scroll into place.
    this.extent.style.insetInlineStart = `${(batch.lastPage + 1) * this.ruler.screen}px`;
    const { section, ...cut } = batch;
    this.seen.set(this.keyOf(section, this.startOf(batch.lastPage + 1)), cut);
    this.goTo(page);
  }

  private goTo(page: number): void {
    this.page = page;
    this.ruler.scrollTo(page * this.ruler.screen);
  }

  private pageAt(distance: number): number {
    return Math.max(0, Math.floor(distance / this.ruler.screen));
  }

  private startOf(page: number): number {
    return page === 0 ? this.batch.start : (this.ruler.offsetAt(page * this.ruler.screen) ?? this.batch.end);
  }
}
