import type { Section, Span } from '../book/section';
import type { Frame } from './frame';
import { hyphenatorFor } from './hyphenation';
import { type PageBox, pageBox, typography, type Writing } from './typography';
import type { Scene } from './view';

/** An average letter's width, in ems. */
const LETTER_WIDTH = 0.5;
const BRACKET = /^\s*[()[\]{}|]\s*$/;
const SMALLEST_SCALE = 0.45;

/** An inline block cannot break across pages, so one that is taller than a page would lose its end. */
function freeTallBlocks(frame: Frame, box: PageBox): void {
  const tall = Array.from(
    frame.document.querySelectorAll<HTMLElement>('div, section, blockquote, p, table, ul, ol'),
  )
    .filter((element) => (box.vertical ? element.offsetWidth : element.offsetHeight) > box.block)
    .map((element) => ({ element, display: frame.window.getComputedStyle(element).display }));
  for (const { element, display } of tall) {
    if (display.startsWith('inline-')) element.style.display = display.replace('inline-', '');
  }
}

/** Shrinks formulas and tables that are wider than a line, which would otherwise run into the next page. */
function fitWideContent(frame: Frame, box: PageBox): void {
  if (box.vertical) return;
  const overflows = Array.from(frame.document.querySelectorAll<HTMLElement>('math, table'), (element) => {
    const [first] = element.getClientRects();
    // A table that spans several columns has a scroll width to match.
    const width = Math.max(first?.width ?? 0, element.localName === 'math' ? element.scrollWidth : 0);
    const fontSize = parseFloat(frame.window.getComputedStyle(element).fontSize);
    return { element, fontSize, scale: box.inline / width };
  }).filter(({ scale }) => scale < 0.99);

  for (const { element, fontSize, scale } of overflows) {
    element.style.fontSize = `${fontSize * Math.max(SMALLEST_SCALE, scale * 0.95)}px`;
    if (element.localName === 'table') element.style.overflowWrap = 'anywhere';
  }
}

/** Brackets grow around a matrix only with a maths font, which Android lacks. */
function stretchBrackets(frame: Frame): void {
  const brackets = Array.from(frame.document.querySelectorAll<MathMLElement>('mo:first-child, mo:last-child'))
    .filter(
      (operator) => BRACKET.test(operator.textContent) && operator.parentElement?.querySelector('mtable'),
    )
    .map((bracket) => {
      const inside = bracket.nextElementSibling ?? bracket.previousElementSibling ?? bracket;
      return {
        bracket,
        scale: inside.getBoundingClientRect().height / bracket.getBoundingClientRect().height,
      };
    });
  for (const { bracket, scale } of brackets) if (scale > 1.3) bracket.style.scale = `1 ${scale}`;
}

/** Sets flowing text in a frame, for the paged and the scrolled view alike. */
export class Typesetter {
  writing: Writing = { mode: 'horizontal-tb', direction: 'ltr' };

  constructor(
    readonly frame: Frame,
    readonly scene: Scene,
  ) {}

  get box(): PageBox {
    return pageBox(this.scene.settings, this.writing);
  }

  /** About how many characters fill the screen. */
  get capacity(): number {
    const { fontSize, lineHeight } = this.scene.settings;
    const { inline, block, columns } = this.box;
    return Math.max(100, Math.ceil((columns * inline * block) / (fontSize ** 2 * LETTER_WIDTH * lineHeight)));
  }

  async set(section: Section, span: Span): Promise<void> {
    const { frame, scene } = this;
    const { book, settings } = scene;
    const entering = frame.section !== section;
    const hyphenate = settings.hyphenate ? hyphenatorFor(book.languageOf(section)) : null;
    const browserHyphenates = settings.hyphenate && !hyphenate;
    await frame.draw({ book, section, span, marks: scene.marksIn(section), hyphenate });

    if (entering) {
      frame.setStyle(typography(settings, null, browserHyphenates));
      const { writingMode, direction } = frame.window.getComputedStyle(frame.document.body);
      this.writing = { mode: writingMode, direction };
    }
    // Columns are the root's, so it must run the way the body does. Left alone, it runs left to right.
    const isPlain = this.writing.mode === 'horizontal-tb' && this.writing.direction === 'ltr';
    frame.setStyle(typography(settings, isPlain ? null : this.writing, browserHyphenates));
    await frame.settle();
    freeTallBlocks(frame, this.box);
    fitWideContent(frame, this.box);
    stretchBrackets(frame);
  }
}
