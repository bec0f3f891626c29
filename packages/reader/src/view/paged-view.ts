import type { Section } from '../book/section';
import type { Frame } from './frame';
import { Pager, type SeenBatches } from './pager';
import { Typesetter } from './typesetter';
import type { Step, View, Visible } from './view';

/**
 * Pages, from two frames that take turns. While the reader reads one batch, the hidden frame lays
 * out the next, so a page turn only scrolls or swaps.
 */
export class PagedView implements View {
  private readonly seen: SeenBatches = new Map();
  private shown: Pager;
  private spare: Pager | null = null;
  /** The side of the shown batch that the spare one continues. */
  private spareSide: Step | null = null;

  constructor(
    private readonly typesetter: Typesetter,
    private readonly createFrame: () => Frame,
  ) {
    this.shown = new Pager(typesetter, this.seen);
  }

  get frame(): Frame {
    return this.shown.typesetter.frame;
  }

  /** Leaves only the frame that it was given. */
  dispose(): void {
    for (const pager of [this.shown, this.spare]) {
      if (pager?.typesetter === this.typesetter) pager.dispose();
      else pager?.typesetter.frame.element.remove();
    }
  }

  show(section: Section, offset: number, from: number): Promise<void> {
    if (offset > 0 && !/\S/.test(section.text.slice(offset))) return this.showEnd(section);
    this.spareSide = null;
    return this.shown.show(section, offset, from);
  }

  showEnd(section: Section): Promise<void> {
    this.spareSide = null;
    return this.shown.layOutUpTo(section, section.length);
  }

  async turn(step: Step): Promise<boolean> {
    if (this.shown.canTurn(step)) {
      this.shown.turn(step);
      return true;
    }
    const next = await this.neighbour(step);
    if (!next) return false;

    const hadFocus = this.frame.document.hasFocus();
    this.frame.setHidden(true);
    [this.shown, this.spare, this.spareSide] = [next, this.shown, step === 1 ? -1 : 1];
    this.frame.setHidden(false);
    if (hadFocus) this.frame.window.focus();
    next.enter(step);
    return true;
  }

  redraw(): Promise<void> {
    this.spareSide = null;
    return this.shown.redraw();
  }

  visible(): Visible {
    return this.shown.visible();
  }

  /** Called while the reader reads. */
  async rest(): Promise<void> {
    this.shown.realign();
    if (!this.shown.canTurn(1) && (await this.neighbour(1))) return;
    if (!this.shown.canTurn(-1)) await this.neighbour(-1);
  }

  /** The spare frame, holding the batch on that side; null at the section's edge. */
  private async neighbour(side: Step): Promise<Pager | null> {
    const { section } = this.shown.visible();
    const { start, end } = this.shown.covered;
    if (side === 1 ? end >= section.length : start <= 0) return null;

    if (!this.spare) {
      this.spare = new Pager(new Typesetter(this.createFrame(), this.typesetter.scene), this.seen);
      this.spare.typesetter.frame.setHidden(true);
    }
    if (this.spareSide !== side) {
      await (side === 1 ? this.spare.layOutFrom(section, end, end) : this.spare.layOutUpTo(section, start));
      this.spareSide = side;
    }
    return this.spare;
  }
}
