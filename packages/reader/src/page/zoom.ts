import Panzoom from '@panzoom/panzoom';

const MAX_SCALE = 6;
const CLOSE_UP = 2.5;

/** Pinching, dragging and the wheel over a picture or a fixed page. */
export class Zoom {
  private undo: (() => void) | null = null;
  closeLabel = '';

  get isOpen(): boolean {
    return this.undo !== null;
  }

  showPicture(url: string, description: string): void {
    const picture = Object.assign(new Image(), { src: url, alt: description });
    picture.addEventListener('load', () => {
      picture.style.width = `min(100vw, ${(100 * picture.naturalWidth) / picture.naturalHeight}vh)`;
    });
    const mount = Object.assign(document.createElement('div'), { className: 'spread' });
    mount.append(picture);
    this.open(mount, 1);
  }

  magnify(spread: HTMLElement): void {
    this.open(spread, CLOSE_UP);
  }

  close(): void {
    this.undo?.();
    this.undo = null;
  }

  private open(subject: HTMLElement, startScale: number): void {
    this.close();
    const cover = document.body.appendChild(document.createElement('div'));
    cover.className = 'zoom';
    // Moving a frame would reload it, so a page stays where it is, under a clear cover.
    if (!subject.isConnected) cover.append(subject);

    const button = document.body.appendChild(document.createElement('button'));
    Object.assign(button, { className: 'zoom-close', textContent: '×', ariaLabel: this.closeLabel });
    button.addEventListener('click', () => this.close());
    button.focus();

    const panzoom = Panzoom(subject, {
      startScale,
      minScale: 1,
      maxScale: MAX_SCALE,
      contain: 'outside',
      pinchAndPan: true,
      noBind: true,
    });
    cover.addEventListener('pointerdown', panzoom.handleDown);
    cover.addEventListener('pointermove', panzoom.handleMove);
    cover.addEventListener('pointerup', panzoom.handleUp);
    cover.addEventListener('pointercancel', panzoom.handleUp);
    cover.addEventListener('wheel', panzoom.zoomWithWheel);
    cover.addEventListener('dblclick', (event) =>
      panzoom.zoomToPoint(panzoom.getScale() > 1 ? 1 : CLOSE_UP, event),
    );

    this.undo = () => {
      subject.style.transform = '';
      cover.remove();
      button.remove();
    };
  }
}
