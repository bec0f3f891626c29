const TAP = { maxDistance: 10, maxMilliseconds: 450 };
const SWIPE_DISTANCE = 40;
/** The share of the width, on each side, where a tap turns the page. */
const EDGE_SHARE = 0.28;
const TAPPABLE = '[data-href], mark[data-id], summary';

export type Side = 'left' | 'right';

export interface Gestures {
  /** Asks for the page on that side. */
  turn(side: Side): void;
  tapMiddle(target: Element): void;
  activate(target: Element): void;
  /** A pinch or a double tap. */
  magnify(target: Element): void;
  /** True if the key was used. */
  key(key: string): boolean;
}

/** The side of the screen that was touched, also from inside a scaled frame. */
function sideOf(event: MouseEvent): Side | null {
  const { view } = event;
  const box = view === window ? undefined : view?.frameElement?.getBoundingClientRect();
  const x = box && view ? box.left + (event.clientX * box.width) / view.innerWidth : event.clientX;
  const share = x / window.innerWidth;
  return share < EDGE_SHARE ? 'left' : share > 1 - EDGE_SHARE ? 'right' : null;
}

export function watchGestures(document: Document, gestures: Gestures): void {
  const isSelecting = (): boolean => document.getSelection()?.isCollapsed === false;
  let press: { event: PointerEvent; dismissesSelection: boolean } | null = null;

  document.addEventListener('pointerdown', (event) => {
    const onOverlay = (event.target as Element).closest('.zoom, .zoom-close') && document === window.document;
    press =
      event.isPrimary && event.button === 0 && !onOverlay
        ? { event, dismissesSelection: isSelecting() }
        : null;
    if (!event.isPrimary && !onOverlay) gestures.magnify(event.target as Element);
  });

  document.addEventListener('pointerup', (event) => {
    const began = press;
    press = null;
    if (!began || began.dismissesSelection || isSelecting()) return;
    const [across, down] = [event.screenX - began.event.screenX, event.screenY - began.event.screenY];
    const target = event.target as Element;

    if (Math.abs(across) > SWIPE_DISTANCE && Math.abs(across) > Math.abs(down)) {
      gestures.turn(across > 0 ? 'left' : 'right');
    } else if (
      Math.hypot(across, down) < TAP.maxDistance &&
      event.timeStamp - began.event.timeStamp < TAP.maxMilliseconds &&
      !target.closest(TAPPABLE)
    ) {
      const side = sideOf(event);
      if (side) gestures.turn(side);
      else gestures.tapMiddle(target);
    }
  });

  // Links go by `click`, which a keyboard and a screen reader send too.
  document.addEventListener('click', (event) => {
    const target = (event.target as Element).closest('[data-href], mark[data-id]');
    if (!target) return;
    event.preventDefault();
    if (!isSelecting()) gestures.activate(target.closest('[data-href]') ?? target);
  });

  document.addEventListener('mousedown', (event) => {
    // Quick taps at the edge turn pages, and must not select a word.
    if (event.detail > 1 && sideOf(event)) event.preventDefault();
  });
  document.addEventListener('dblclick', (event) => {
    if (!sideOf(event)) gestures.magnify(event.target as Element);
  });

  document.addEventListener('keydown', (event) => {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const key = event.key === ' ' ? (event.shiftKey ? 'PageUp' : 'PageDown') : event.key;
    if ((!event.shiftKey || event.key === ' ') && gestures.key(key)) event.preventDefault();
  });
}
