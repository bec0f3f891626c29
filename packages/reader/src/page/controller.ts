import type { Archive } from '../book/archive';
import { Book } from '../book/book';
import { Contents } from '../book/contents';
import { footnoteText } from '../book/footnotes';
import { formatLink, isExternal, resolveLink } from '../book/paths';
import { failureOf } from '../failure';
import type { Command, Opening } from '../messages';
import { pageColours, type Settings } from '../settings';
import { FixedView } from '../view/fixed-view';
import { Frame } from '../view/frame';
import { post } from './bridge';
import { debounce } from './debounce';
import { type Gestures, type Side, watchGestures } from './gestures';
import { Reading } from './reading';
import { whenPainted, whenSized } from './screen';
import { runSearch } from './searching';
import { watchSelection } from './selection';
import { Zoom } from './zoom';

const SETTLE_MILLISECONDS = 120;
const SMALLEST_ZOOMED_PICTURE = 48;
const OPENABLE_LINK = /^(?:https?|mailto):/i;

type Work = (reading: Reading) => Promise<void>;

/** Turns the app's commands and the reader's gestures into work on the open book, one piece at a time. */
export class Controller implements Gestures {
  private readonly zoom = new Zoom();
  private readonly textFrame: Frame;
  private reading: Reading | null = null;
  private queue = Promise.resolve();
  private isOpened = false;
  private title = '';
  private readonly restSoon = debounce(() => this.run((reading) => reading.rest()), SETTLE_MILLISECONDS);

  constructor() {
    this.textFrame = this.createTextFrame();
    window.addEventListener('resize', () => {
      this.zoom.close();
      this.enqueue((reading) => reading.fitScreen());
    });
    watchGestures(document, this);
  }

  open(archive: Archive, opening: Opening): void {
    // A page that restarts just as a book is opened can be told twice.
    if (this.isOpened) return;
    this.isOpened = true;
    this.textFrame.element.title = this.title = opening.labels.book;
    this.zoom.closeLabel = opening.labels.close;
    paint(opening.settings);
    this.queue = Book.open(archive)
      .then(async (book) => {
        const reading = new Reading(book, opening, this.textFrame, {
          text: () => this.createTextFrame(),
          fixed: (parent) => this.createFrame(parent),
        });
        await whenSized();
        await reading.open(opening.cfi);
        this.reading = reading;
        window.focus();
        // The first page does not need the contents.
        await whenPainted();
        reading.setContents(await Contents.read(book));
        this.restSoon();
      })
      .catch(fail);
  }

  obey(command: Command): void {
    switch (command.type) {
      case 'settings':
        paint(command.settings);
        return this.enqueue((reading) => reading.reflow(command.settings));
      case 'highlights':
        return this.enqueue((reading) => reading.setHighlights(command.highlights));
      case 'turn':
        return this.move((reading) => reading.turn(command.step));
      case 'go':
        return this.move((reading) => reading.go(command.target));
      case 'key':
        return void this.key(command.key);
      case 'search':
        // Not waited for, so that pages turn meanwhile.
        return this.run(({ book }) => void runSearch(book, command.query).catch(fail));
      case 'deselect':
        return this.deselect();
    }
  }

  turn(side: Side): void {
    this.move((reading) => reading.turn((side === 'left') === reading.book.description.rightToLeft ? 1 : -1));
  }

  key(key: string): boolean {
    if (key === 'Escape' && this.zoom.isOpen) this.zoom.close();
    else if (key === 'Escape') post({ type: 'tap' });
    else if (key === 'ArrowLeft' || key === 'ArrowRight') this.turn(key === 'ArrowLeft' ? 'left' : 'right');
    else if (key === 'PageUp' || key === 'PageDown')
      this.obey({ type: 'turn', step: key === 'PageUp' ? -1 : 1 });
    else return false;
    return true;
  }

  tapMiddle(target: Element): void {
    if (!this.zoomPicture(target)) post({ type: 'tap' });
  }

  magnify(target: Element): void {
    const view = this.reading?.stage.view;
    if (this.zoom.isOpen || this.zoomPicture(target)) return;
    if (view instanceof FixedView && view.element) this.zoom.magnify(view.element);
  }

  activate(target: Element): void {
    const href = target.getAttribute('data-href')?.trim();
    if (href === undefined) return post({ type: 'highlight', id: target.getAttribute('data-id') ?? '' });
    if (isExternal(href)) return OPENABLE_LINK.test(href) ? post({ type: 'link', url: href }) : undefined;

    this.enqueue(async (reading) => {
      const frame = reading.stage.frames.find(({ document }) => document === target.ownerDocument);
      const link = resolveLink(href, frame?.section?.item.path ?? '');
      const text = await footnoteText(reading.book, target, link);
      if (text) post({ type: 'footnote', text, href: formatLink(link) });
      else await reading.go({ href: formatLink(link) });
    });
  }

  /** False for anything but a picture among flowing text. */
  private zoomPicture(target: Element): boolean {
    const url = target.matches('img, image') && (target.getAttribute('src') ?? target.getAttribute('href'));
    const isText = !(this.reading?.stage.view instanceof FixedView);
    if (!url || !isText || target.getBoundingClientRect().height < SMALLEST_ZOOMED_PICTURE) return false;
    this.zoom.showPicture(url, target.getAttribute('alt') ?? '');
    return true;
  }

  private run(work: (reading: Reading) => Promise<void> | void): void {
    this.queue = this.queue
      .then(whenSized)
      .then(() => (this.reading ? work(this.reading) : undefined))
      .catch(fail);
  }

  private enqueue(work: Work): void {
    this.run((reading) => work(reading).then(this.restSoon));
  }

  private move(work: Work): void {
    this.zoom.close();
    this.deselect();
    this.enqueue(work);
  }

  private deselect(): void {
    for (const frame of this.reading?.stage.frames ?? []) frame.document.getSelection()?.removeAllRanges();
  }

  private createTextFrame(): Frame {
    const frame = this.createFrame(document.body);
    frame.addLiterata();
    frame.document.addEventListener('scroll', this.restSoon);
    return frame;
  }

  private createFrame(parent: Element): Frame {
    const frame = new Frame(parent);
    frame.element.title = this.title;
    watchGestures(frame.document, this);
    watchSelection(frame, (section) => this.reading?.marksIn(section) ?? []);
    return frame;
  }
}

function paint({ theme }: Settings): void {
  const { paper, ink } = pageColours[theme];
  document.documentElement.style.cssText = `background: ${paper}; --paper: ${paper}; --ink: ${ink}`;
}

function fail(error: unknown): void {
  console.error(error);
  post({ type: 'failed', failure: failureOf(error) });
}
