import type { Section } from '../book/section';
import { FixedView } from '../view/fixed-view';
import type { Frame } from '../view/frame';
import { PagedView } from '../view/paged-view';
import { ScrolledView } from '../view/scrolled-view';
import { Typesetter } from '../view/typesetter';
import type { Scene, View } from '../view/view';
import type { Side } from './gestures';

const SLIDE = { distance: 28, duration: 160 };

export interface FrameMaker {
  text: () => Frame;
  fixed: (parent: Element) => Frame;
}

/** Holds the view that suits the section and the settings. */
export class Stage {
  view: PagedView | ScrolledView | FixedView;
  private readonly typesetter: Typesetter;

  constructor(
    private readonly scene: Scene,
    private readonly textFrame: Frame,
    private readonly maker: FrameMaker,
  ) {
    this.typesetter = new Typesetter(textFrame, scene);
    this.view = new ScrolledView(this.typesetter);
  }

  get frames(): Frame[] {
    if (this.view instanceof FixedView) return this.view.frames;
    return [this.view instanceof PagedView ? this.view.frame : this.textFrame];
  }

  viewFor({ item }: Section): View {
    const kind = item.fixed ? FixedView : this.scene.settings.flow === 'pages' ? PagedView : ScrolledView;
    if (this.view instanceof kind) return this.view;

    if (!(this.view instanceof ScrolledView)) this.view.dispose();
    this.textFrame.setHidden(item.fixed);
    if (item.fixed) this.view = new FixedView(this.scene, this.maker.fixed);
    else
      this.view =
        kind === PagedView
          ? new PagedView(this.typesetter, this.maker.text)
          : new ScrolledView(this.typesetter);
    return this.view;
  }

  /** The new page is already there; this only shows which side it came from. */
  slideIn(from: Side): void {
    if (this.view instanceof ScrolledView || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    const translate = `${from === 'left' ? -SLIDE.distance : SLIDE.distance}px`;
    const element = this.view instanceof FixedView ? this.view.element : this.frames[0]?.element;
    element?.animate([{ translate, opacity: 0.4, offset: 0 }], {
      duration: SLIDE.duration,
      easing: 'ease-out',
    });
  }
}
