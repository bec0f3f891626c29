import { isText } from '../book/section';
import { firstWhere } from '../first-where';
import { indexIn, offsetIn, type Run } from './excerpt';
import type { Frame } from './frame';

/** The way that the frame scrolls as reading goes on. */
export type Axis = 'right' | 'left' | 'down';

const INK = /[^\s\u00AD\u200B\u2060\uFEFF]/g;

/** How far into a box its position is taken: past any hanging indent, and short of any overflow. */
const PROBE_DEPTH = 12;

/** Relates offsets in the text to distances from the start of the excerpt. Good for one layout. */
export class Ruler {
  private readonly range: Range;
  private readonly runEnds = new Map<Run, number>();

  constructor(
    private readonly frame: Frame,
    readonly axis: Axis,
  ) {
    this.range = frame.document.createRange();
  }

  /** The screen's length along the axis. */
  get screen(): number {
    return this.axis === 'down' ? this.frame.window.innerHeight : this.frame.window.innerWidth;
  }

  get scrolled(): number {
    return Math.abs(this.axis === 'down' ? this.frame.window.scrollY : this.frame.window.scrollX);
  }

  get scrollable(): number {
    const { scrollHeight, scrollWidth } = this.frame.document.documentElement;
    return (this.axis === 'down' ? scrollHeight : scrollWidth) - this.screen;
  }

  scrollTo(distance: number): void {
    if (this.axis === 'down') this.frame.window.scrollTo(0, distance);
    else this.frame.window.scrollTo(this.axis === 'left' ? -distance : distance, 0);
  }

  /** The box of the last thing on the last screen. In a table or beside a float, later text can end sooner. */
  lastBox(): DOMRect | undefined {
    const { runs } = this.frame;
    const furthest = runs.reduce((distance, run) => Math.max(distance, this.endOf(run)), 0);
    const lastScreen = furthest - (furthest % this.screen);
    const run = runs.findLast((candidate) => this.endOf(candidate) >= lastScreen);
    return run && this.boxOf(run);
  }

  distanceOf(box: DOMRect): number {
    const near = { right: box.left, left: this.screen - box.right, down: box.top }[this.axis];
    const length = this.axis === 'down' ? box.height : box.width;
    return this.scrolled + near + Math.min(length / 2, PROBE_DEPTH);
  }

  /** Where the first thing shown at or after `offset` is; undefined when nothing is. */
  distanceAt(offset: number): number | undefined {
    for (const run of this.frame.runs) {
      const box = run.end > offset ? this.boxOf(run, indexIn(run, offset)) : undefined;
      if (box) return this.distanceOf(box);
    }
    return undefined;
  }

  /** The offset of the first thing shown at or past `distance`; undefined when nothing is. */
  offsetAt(distance: number): number | undefined {
    const run = this.frame.runs.find((candidate) => this.endOf(candidate) >= distance);
    if (!run || !isText(run.node)) return run?.start;
    const index = firstWhere(run.node.length, (at) => {
      const box = this.boxOf(run, at);
      return !box || this.distanceOf(box) >= distance;
    });
    return offsetIn(run, inkFrom(run.node, index) ?? index);
  }

  private endOf(run: Run): number {
    let end = this.runEnds.get(run);
    if (end === undefined) {
      const box = this.boxOf(run);
      end = box ? this.distanceOf(box) : -1;
      this.runEnds.set(run, end);
    }
    return end;
  }

  /** The last box of a run, or the box of its first visible character from `index` on. */
  private boxOf({ node }: Run, index?: number): DOMRect | undefined {
    let boxes: DOMRectList;
    if (!isText(node)) boxes = node.getClientRects();
    else {
      const from = inkFrom(node, index ?? 0);
      if (from === undefined) return undefined;
      this.range.setStart(node, from);
      this.range.setEnd(node, index === undefined ? node.data.trimEnd().length : from + 1);
      boxes = this.range.getClientRects();
    }
    // The last, since a letter that follows a hyphenated break also reports the hyphen's box.
    return boxes[boxes.length - 1];
  }
}

function inkFrom(text: Text, index: number): number | undefined {
  INK.lastIndex = index;
  return INK.exec(text.data)?.index;
}
