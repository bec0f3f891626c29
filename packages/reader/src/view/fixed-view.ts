import type { Section } from '../book/section';
import type { Frame } from './frame';
import { spreadOf } from './spreads';
import { markStyles } from './typography';
import type { Scene, View, Visible } from './view';

interface Size {
  width: number;
  height: number;
}

const USUAL_SIZE = { width: 1200, height: 1600 };

const PAGE_STYLES = `html { overflow: hidden !important; touch-action: none; -webkit-text-size-adjust: none !important;
  text-size-adjust: none !important; } body { margin: 0; } body > :is(img, svg):only-child { display: block; }`;

/** From the viewport that the page declares, or else from the drawing or picture that it consists of. */
function sizeOf({ document }: Section, frame: Frame): Size {
  const viewport = document.querySelector('meta[name=viewport]')?.getAttribute('content') ?? '';
  const declared = (name: string): number =>
    Number(new RegExp(`${name}\\s*=\\s*([\\d.]+)`).exec(viewport)?.[1]);
  const picture = frame.document.querySelector('img');
  const sizes = [
    { width: declared('width'), height: declared('height') },
    frame.document.querySelector('svg')?.viewBox.baseVal,
    picture && { width: picture.naturalWidth, height: picture.naturalHeight },
  ];
  return sizes.find((size) => size && size.width > 0 && size.height > 0) ?? USUAL_SIZE;
}

/** Pre-paginated pages, each whole and scaled to fit; two side by side when the screen is wide. */
export class FixedView implements View {
  private sections!: [Section, ...Section[]];
  private spread: HTMLElement | null = null;
  frames: Frame[] = [];

  constructor(
    private readonly scene: Scene,
    private readonly createFrame: (parent: Element) => Frame,
  ) {}

  get element(): HTMLElement | null {
    return this.spread;
  }

  dispose(): void {
    this.spread?.remove();
  }

  async show(section: Section): Promise<void> {
    const { book } = this.scene;
    const isWide = window.innerWidth > window.innerHeight;
    const indexes = isWide
      ? spreadOf(book.spine, section.index, book.description.rightToLeft)
      : [section.index];
    const [first = section, ...others] = await Promise.all(indexes.map((index) => book.section(index)));
    this.sections = [first, ...others];
    await this.redraw();
  }

  showEnd(section: Section): Promise<void> {
    return this.show(section);
  }

  turn(): Promise<boolean> {
    return Promise.resolve(false);
  }

  async redraw(): Promise<void> {
    const { scene } = this;
    const spread = document.body.appendChild(document.createElement('div'));
    spread.className = 'spread';
    spread.dir = scene.book.description.rightToLeft ? 'rtl' : 'ltr';
    spread.style.visibility = 'hidden';

    const pages = await Promise.all(
      this.sections.map(async (section) => {
        const holder = spread.appendChild(document.createElement('div'));
        const frame = this.createFrame(holder);
        frame.setStyle(`${PAGE_STYLES} ${markStyles(scene.settings)}`);
        const span = { start: 0, end: section.length };
        await frame.draw({ book: scene.book, section, span, marks: scene.marksIn(section), hyphenate: null });
        await frame.settle();
        return { holder, frame, size: sizeOf(section, frame) };
      }),
    );
    for (const { holder, frame, size } of pages) {
      const { width, height } = size;
      const scale = Math.min(window.innerWidth / pages.length / width, window.innerHeight / height);
      holder.style.cssText = `width: ${width * scale}px; height: ${height * scale}px`;
      frame.element.style.cssText = `width: ${width}px; height: ${height}px; transform: scale(${scale})`;
    }
    this.dispose();
    spread.style.visibility = '';
    this.spread = spread;
    this.frames = pages.map(({ frame }) => frame);
  }

  visible(): Visible {
    const [section] = this.sections;
    const lastSection = this.sections.at(-1) ?? section;
    return { section, lastSection, start: 0, end: lastSection.length };
  }
}
