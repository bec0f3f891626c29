import type { Section, Span } from '../book/section';
import { freeBoxes } from './boxes';
import type { Frame } from './frame';
import { hyphenatorFor } from './hyphenation';
import { type PageBox, pageBox, typography, type Writing } from './typography';
import type { Scene } from './view';

/** An average letter's width, in ems. */
const LETTER_WIDTH = 0.5;
const BRACKET = /^\s*[()[\]{}|]\s*$/;
const SMALLEST_SCALE = 0.45;

/** Shrinks formulas and tables that are wider than a line, which would otherwise run into the next page. */
function fitWideContent(frame: Frame, box: PageBox): void {
  if (box.vertical) return;
  const overflows = Array.from(frame.document.querySelectorAll<HTMLElement>('math, table'), (element) => {
    const [first] = element.getClientRects();
    // A table that spans several columns has a scroll width to match.
    const width = Math.max(first?.width ?? 0, element.localName === 'math' ? element.scrollWidth : 0);
    return { element, scale: box.inline / width };
  }).filter(({ scale }) => scale < 0.99);

  // Each part by itself, since a cell's text may have a size that it does not inherit.
  const sizes = overflows.flatMap(({ element, scale }) =>
    [element, ...element.querySelectorAll<HTMLElement>(':not(math *)')].map((part) => ({
      part,
      size: parseFloat(frame.window.getComputedStyle(part).fontSize) * Math.max(SMALLEST_SCALE, scale * 0.95),
    })),
  );
  for (const { part, size } of sizes) {
    Object.assign(part.style, { fontSize: `${size}px`, overflowWrap: 'anywhere' });
    if (part.matches('td, th')) part.style.paddingInline = '1px';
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
    freeBoxes(frame, this.box);
    fitWideContent(frame, this.box);
    stretchBrackets(frame);
  }
}
