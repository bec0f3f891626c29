import type { Section, Span } from '../book/section';
import { Ruler } from './ruler';
import type { Typesetter } from './typesetter';
import type { Step, View, Visible } from './view';

const SCREENS_BEHIND = 12;
const SCREENS_AHEAD = 24;
/** How near a cut the reader may come before the text around them is laid out afresh. */
const SCREENS_OF_RESERVE = 5;
const SHARE_A_TURN = 0.9;
const TOLERANCE = 2;

export class ScrolledView implements View {
  private section!: Section;
  private span!: Span;
  private ruler!: Ruler;
  /** Where this view last put the scroll. Any other position is the reader's doing. */
  private restingAt = 0;

  constructor(private readonly typesetter: Typesetter) {}

  async show(section: Section, offset: number): Promise<void> {
    await this.layOutAround(section, offset);
    const { fontSize, lineHeight } = this.typesetter.scene.settings;
    const distance = offset === 0 ? 0 : (this.ruler.distanceAt(offset) ?? this.ruler.scrollable);
    this.scrollTo(distance - (fontSize * lineHeight) / 2);
  }

  async showEnd(section: Section): Promise<void> {
    await this.layOutAround(section, section.length);
    this.scrollTo(this.ruler.scrollable);
  }

  async turn(step: Step): Promise<boolean> {
    const { start, end } = this.visible();
    if (step === 1 ? end >= this.section.length : start <= 0) return false;
    this.scrollTo(this.ruler.scrolled + step * this.ruler.screen * SHARE_A_TURN);
    await this.extend();
    return true;
  }

  async redraw(): Promise<void> {
    const { scrolled } = this.ruler;
    await this.layOut(this.section, this.span);
    this.scrollTo(scrolled);
  }

  visible(): Visible {
    const { section, span, ruler } = this;
    const { scrolled, screen, scrollable } = ruler;
    const start = scrolled < TOLERANCE ? span.start : (ruler.offsetAt(scrolled) ?? span.end);
    const end =
      scrolled > scrollable - TOLERANCE ? span.end : (ruler.offsetAt(scrolled + screen) ?? span.end - 1);
    return { section, lastSection: section, start, end };
  }

  /** Called when scrolling has stopped. True if it was the reader who scrolled. */
  async rest(): Promise<boolean> {
    if (Math.abs(this.ruler.scrolled - this.restingAt) < TOLERANCE) return false;
    this.restingAt = this.ruler.scrolled;
    await this.extend();
    return true;
  }

  private async extend(): Promise<void> {
    const { section, span } = this;
    const { scrolled, screen, scrollable } = this.ruler;
    const reserve = screen * SCREENS_OF_RESERVE;
    const nearStart = span.start > 0 && scrolled < reserve;
    const nearEnd = span.end < section.length && scrollable - scrolled < reserve;
    if (!nearStart && !nearEnd) return;

    const { start } = this.visible();
    const fromTop = (this.ruler.distanceAt(start) ?? scrolled) - scrolled;
    await this.layOutAround(section, start);
    this.scrollTo((this.ruler.distanceAt(start) ?? this.ruler.scrollable) - fromTop);
  }

  private async layOutAround(section: Section, offset: number): Promise<void> {
    // Markup and hidden text can make a stretch far shorter on the screen than its length suggests.
    for (let { capacity } = this.typesetter; ; capacity *= 2) {
      const start = offset - capacity * SCREENS_BEHIND;
      const end = Math.min(section.length, offset + capacity * SCREENS_AHEAD);
      await this.layOut(section, { start: start > 0 ? section.paragraphStart(start) : 0, end });
      const { scrollable, screen } = this.ruler;
      const distance = this.ruler.distanceAt(offset) ?? scrollable;
      const roomBehind = start <= 0 || distance > screen;
      if (roomBehind && (end === section.length || scrollable - distance > screen)) return;
    }
  }

  private async layOut(section: Section, span: Span): Promise<void> {
    await this.typesetter.set(section, span);
    const { frame, box, writing } = this.typesetter;
    this.section = section;
    this.span = span;
    this.ruler = new Ruler(frame, !box.vertical ? 'down' : writing.mode === 'vertical-rl' ? 'left' : 'right');
  }

  private scrollTo(distance: number): void {
    this.ruler.scrollTo(Math.max(0, distance));
    this.restingAt = this.ruler.scrolled;
  }
}
