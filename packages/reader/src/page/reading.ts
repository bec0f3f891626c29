import type { Book, Place } from '../book/book';
import { Contents } from '../book/contents';
import { plain } from '../book/markup';
import { resolveLink } from '../book/paths';
import type { Section } from '../book/section';
import { parseCfi } from '../cfi';
import type { Cause, Opening, PaintedHighlight, Passage, Target } from '../messages';
import type { Settings } from '../settings';
import type { Mark } from '../view/excerpt';
import type { Frame } from '../view/frame';
import { PagedView } from '../view/paged-view';
import { ScrolledView } from '../view/scrolled-view';
import type { Scene, Step } from '../view/view';
import { post } from './bridge';
import { screenSize } from './screen';
import { type FrameMaker, Stage } from './stage';

const EXCERPT_LENGTH = 140;

/** An open book and the reader's place in it. Its methods must be called one at a time. */
export class Reading implements Scene {
  readonly stage: Stage;
  settings: Settings;
  private highlights: PaintedHighlight[];
  private hit: Passage | null = null;
  private contents: Contents;
  /** The words to keep on the screen. Only the reader moves it, so reflowing never drifts. */
  private anchor!: Place;
  /** What a jump aimed at, which may be a chapter that starts halfway down the page. */
  private aim = 0;
  private fittedTo = '';

  constructor(
    readonly book: Book,
    opening: Opening,
    textFrame: Frame,
    maker: FrameMaker,
  ) {
    this.settings = opening.settings;
    this.highlights = opening.highlights;
    this.contents = new Contents(book);
    this.stage = new Stage(this, textFrame, maker);
  }

  marksIn(section: Section): Mark[] {
    const marks = (passage: Passage, data: Mark['data']): Mark[] => {
      const [start, end] = [parseCfi(passage.cfi), parseCfi(passage.endCfi)];
      if (!start || !end || start.section !== section.index) return [];
      return [{ start: section.offsetOf(start), end: section.offsetOf(end), data }];
    };
    return [
      ...this.highlights.flatMap((it) =>
        marks(it, { id: it.id, colour: it.colour, note: String(it.hasNote) }),
      ),
      ...(this.hit ? marks(this.hit, { hit: '' }) : []),
    ];
  }

  async open(cfi: string | null): Promise<void> {
    this.anchor = await this.book.placeOfCfi(cfi);
    this.fittedTo = screenSize();
    await this.show(this.anchor, this.anchor.offset);
    this.report('layout');
  }

  setContents(contents: Contents): void {
    this.contents = contents;
    post({ type: 'contents', entries: contents.entries(), rightToLeft: this.book.description.rightToLeft });
    this.report('layout');
  }

  /** A page that waited out of sight hears of its size only after it has been laid out for it. */
  async fitScreen(): Promise<void> {
    if (this.fittedTo === screenSize()) return;
    this.fittedTo = screenSize();
    await this.reflow(this.settings);
  }

  async reflow(settings: Settings): Promise<void> {
    const { section, offset } = this.anchor;
    const onlyColours = settings !== this.settings && sameLayout(settings, this.settings);
    this.settings = settings;
    await (onlyColours ? this.stage.view.redraw() : this.show(this.anchor, section.wordStart(offset)));
    this.report('layout');
  }

  async setHighlights(highlights: PaintedHighlight[]): Promise<void> {
    const painted = (): string =>
      JSON.stringify(this.stage.frames.map((it) => it.section && this.marksIn(it.section)));
    const before = painted();
    this.highlights = highlights;
    if (painted() !== before) await this.stage.view.redraw();
  }

  async turn(step: Step): Promise<void> {
    const { book, stage } = this;
    if (!(await stage.view.turn(step))) {
      const { section, lastSection } = stage.view.visible();
      const index = book.neighbour((step === 1 ? lastSection : section).index, step);
      if (index === undefined) return step === 1 ? post({ type: 'past-end' }) : undefined;
      const next = await book.section(index);
      await (step === 1 ? this.show({ section: next, offset: 0 }, 0) : stage.viewFor(next).showEnd(next));
    }
    this.moved('turn', 0);
    stage.slideIn((step === 1) === book.description.rightToLeft ? 'left' : 'right');
  }

  async go(target: Target): Promise<void> {
    const place = await this.placeOf(target);
    if (!place) return;
    this.hit = 'passage' in target && target.underline ? target.passage : null;
    // A saved page and a chapter begin exactly there; anything else is shown with its paragraph.
    const isExact = 'cfi' in target || 'href' in target;
    await this.show(place, isExact ? place.offset : place.section.paragraphStart(place.offset));
    this.moved('jump', place.offset);
  }

  /** Called when nothing has happened for a moment. */
  async rest(): Promise<void> {
    const { view } = this.stage;
    if (view instanceof PagedView) await view.rest();
    else if (view instanceof ScrolledView && (await view.rest())) this.moved('turn', 0);
  }

  private placeOf(target: Target): Promise<Place | null> {
    if ('href' in target) return this.book.placeOfLink(resolveLink(target.href, ''));
    if ('progress' in target) return this.book.placeOfProgress(target.progress);
    return this.book.placeOfCfi('cfi' in target ? target.cfi : target.passage.cfi);
  }

  private show({ section, offset }: Place, from: number): Promise<void> {
    return this.stage.viewFor(section).show(section, offset, from);
  }

  private moved(cause: Cause, aim: number): void {
    const { section, start } = this.stage.view.visible();
    this.anchor = { section, offset: start };
    this.aim = section.item.fixed ? 0 : aim;
    this.report(cause);
  }

  private report(cause: Cause): void {
    const { book } = this;
    const { section, lastSection, start, end } = this.stage.view.visible();
    const atSectionEnd = end >= lastSection.length;
    const next = book.neighbour(lastSection.index, 1);
    const atBookEnd = atSectionEnd && next === undefined && lastSection.item.linear;
    const offset = section.item.fixed ? section.length : Math.max(start, this.aim < end ? this.aim : 0);
    const { chapter, charactersLeft } = this.contents.locate({ section, offset });
    const shown = plain(section.text.slice(start, section === lastSection ? end : undefined)).trim();
    post({
      type: 'location',
      cause,
      location: {
        cfi: section.cfiAt(start),
        lastCfi: lastSection.cfiAt(Math.max(start, end - 1)),
        excerpt: Array.from(shown.slice(0, EXCERPT_LENGTH * 2))
          .slice(0, EXCERPT_LENGTH)
          .join(''),
        progress: atBookEnd ? 1 : book.progressAt(section.index, start / (section.length || 1)),
        chapter,
        charactersLeftInChapter: charactersLeft,
        layout: section.unreadable ? 'unreadable' : section.item.fixed ? 'fixed' : 'reflowable',
        atSectionEnd,
        atBookEnd,
      },
    });
    // Read ahead, so that the turn into the next chapter does not wait for it.
    if (atSectionEnd && cause === 'turn' && next !== undefined) void book.section(next);
  }
}

function sameLayout(a: Settings, b: Settings): boolean {
  return (Object.keys(a) as (keyof Settings)[]).every((key) => key === 'theme' || a[key] === b[key]);
}
