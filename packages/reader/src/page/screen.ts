export const screenSize = (): string => `${window.innerWidth}×${window.innerHeight}`;

/** A screen that is covered by another one may have no size, and nothing can be laid out in it. */
export async function whenSized(): Promise<void> {
  while (window.innerWidth === 0 || window.innerHeight === 0) {
    await new Promise((resolve) => window.addEventListener('resize', resolve, { once: true }));
  }
}

/** A frame's callbacks run before it is painted, so this waits for the one after. */
export function whenPainted(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
