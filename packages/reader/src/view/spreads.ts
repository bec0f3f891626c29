import type { SpineItem } from '../book/package';

type Page = Pick<SpineItem, 'fixed' | 'linear' | 'side'>;

/**
 * The fixed pages that share a spread with the one at `index`, in reading order. Pages that name
 * no side alternate, starting with a cover that stands alone.
 */
export function spreadOf(spine: Page[], index: number, rightToLeft: boolean): number[] {
  const [opening, closing] = rightToLeft ? (['right', 'left'] as const) : (['left', 'right'] as const);
  const sides: Page['side'][] = [];
  for (const { fixed, linear, side } of spine.slice(0, index + 2)) {
    const next = sides.length === 0 || sides.at(-1) === opening ? closing : opening;
    sides.push(fixed && linear ? (side ?? next) : 'alone');
  }
  const first = [index - 1, index].find((at) => sides[at] === opening && sides[at + 1] === closing);
  return first === undefined ? [index] : [first, first + 1];
}
