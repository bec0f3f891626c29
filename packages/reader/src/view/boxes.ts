import type { Frame } from './frame';
import { important, type PageBox } from './typography';

const NARROWEST_LINE_EMS = 6;

/** Text that a book keeps for screen readers. */
function isPutAway(element: HTMLElement, style: CSSStyleDeclaration, box: PageBox): boolean {
  const right = parseFloat(style.left) + element.offsetWidth;
  const bottom = parseFloat(style.top) + element.offsetHeight;
  // In other books, the later pages themselves lie far to the left.
  const isFarLeft = style.direction === 'ltr' && !box.vertical && right < -box.inline;
  return isFarLeft || bottom < -box.block || style.clip !== 'auto';
}

function isTall(element: Element, box: PageBox): boolean {
  const lengths = Array.from(element.getClientRects(), ({ width, height }) =>
    box.vertical ? width : height,
  );
  return lengths.reduce((sum, length) => sum + length, 0) > box.block;
}

/** Margins that were meant for a desk's screen can leave a phone's line a letter wide. */
function isSqueezed(element: Element, style: CSSStyleDeclaration, box: PageBox): boolean {
  const em = parseFloat(style.fontSize);
  if (!(parseFloat(style.inlineSize) < NARROWEST_LINE_EMS * em)) return false;
  const sides = [style.marginInline, style.paddingInline].join(' ').split(' ').map(parseFloat);
  const wraps = parseFloat(style.blockSize) > 2 * parseFloat(style.lineHeight);
  return wraps && Math.max(...sides) > box.inline / 4 && /\S/.test(element.textContent);
}

function repairOf(element: HTMLElement, style: CSSStyleDeclaration, box: PageBox): string | undefined {
  const { display, position } = style;
  if (position === 'absolute' || position === 'fixed') {
    // Where it belongs in the text, so that it is counted on the right page.
    if (isPutAway(element, style, box)) return 'inset: auto; opacity: 0; pointer-events: none;';
    // What is placed against the screen would land on the first of the pages that are laid out together.
    const isOnScreen = position === 'fixed' || element.offsetParent === element.ownerDocument.body;
    return isOnScreen || isTall(element, box) ? 'position: static;' : undefined;
  }
  // An inline block cannot break across pages, and a float would be read out of turn.
  if ((display.startsWith('inline-') || style.float !== 'none') && isTall(element, box)) {
    return `display: ${display.endsWith('table') ? 'table' : 'block'}; float: none; inline-size: auto;`;
  }
  return display === 'block' && isSqueezed(element, style, box)
    ? 'margin-inline: auto; padding-inline: 0; inline-size: fit-content;'
    : undefined;
}

/** Returns to the flow of the text whatever a book's CSS has put where pages cannot show it. */
export function freeBoxes(frame: Frame, box: PageBox): void {
  // All is measured before anything changes, so the text is laid out again only once.
  const repairs = Array.from(
    frame.document.querySelectorAll<HTMLElement>('body, body :not(math, math *, svg *)'),
    (element) => ({ element, repair: repairOf(element, frame.window.getComputedStyle(element), box) }),
  );
  for (const { element, repair } of repairs) if (repair) element.style.cssText += important(repair);
}
