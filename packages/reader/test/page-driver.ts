import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import type { Frame, Locator, Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import type { Command, ContentsEntry, Location, Opening, ReaderEvent, Target } from '../src/messages';
import { defaultSettings, type Settings } from '../src/settings';
import type {} from './host-page';

type EventOf<Type> = Extract<ReaderEvent, { type: Type }>;
export type OpenOptions = Partial<Pick<Opening, 'cfi' | 'highlights'>> & { settings?: Partial<Settings> };

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const HOST_PAGE = `<!doctype html><meta name="viewport" content="width=device-width"><input type="file" hidden>
  <style>main, iframe { position: fixed; inset: 0; width: 100%; height: 100%; border: 0 }</style><main></main>`;

let built: Promise<{ html: string; hostScript: string }> | undefined;

async function build(): Promise<{ html: string; hostScript: string }> {
  execFileSync(process.execPath, ['--import', 'tsx', here('../build.ts')]);
  const { readerHtml } = await import('@bookstore/reader/html');
  const { outputFiles } = buildSync({ entryPoints: [here('host-page.ts')], bundle: true, write: false });
  return { html: readerHtml, hostScript: outputFiles[0]!.text };
}

/** The words whose boxes are on the screen, found without the reader's own measuring. */
function wordsOnScreen(): string {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const inView = (box: DOMRect): boolean => {
    const [x, y] = [box.left + box.width / 2, box.top + box.height / 2];
    return x >= 0 && x < innerWidth && y >= 0 && y < innerHeight;
  };
  let text = '';
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    range.selectNodeContents(node);
    const data = node.textContent ?? '';
    if (node.parentElement?.closest('rt, math, svg')) continue;
    if (!Array.from(range.getClientRects()).some(inView)) text += ' ';
    else {
      for (let index = 0; index < data.length; index++) {
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        const box = Array.from(range.getClientRects()).at(-1);
        if (/\s/.test(data[index]!) || (box && inView(box))) text += data[index];
      }
    }
  }
  return text.replaceAll('\u00AD', '').replace(/\s+/g, ' ').trim();
}

export const bookText = (page: Page): Locator =>
  page.frameLocator('iframe[name=reader]').frameLocator('body > iframe:visible').locator(':root');

export const wordsShown = (page: Page): Promise<string> => bookText(page).evaluate(wordsOnScreen);

/** Drives the reader page in a browser, through the same connection that the app uses. */
export class PageDriver {
  settings = defaultSettings;

  private constructor(
    readonly page: Page,
    readonly html: string,
  ) {}

  static async load(page: Page, book: string | Uint8Array): Promise<PageDriver> {
    const { html, hostScript } = await (built ??= build());
    await page.goto('about:blank');
    await page.setContent(HOST_PAGE);
    await page.addScriptTag({ content: hostScript });
    const mimeType = 'application/epub+zip';
    await page.setInputFiles(
      'input',
      typeof book === 'string' ? book : { name: 'book.epub', mimeType, buffer: Buffer.from(book) },
    );
    return new PageDriver(page, html);
  }

  opening({ cfi = null, highlights = [], settings }: OpenOptions = {}): Opening {
    this.settings = { ...this.settings, ...settings };
    return { cfi, highlights, settings: this.settings, labels: { book: 'Book', close: 'Close' } };
  }

  async open(options?: OpenOptions): Promise<void> {
    await this.page.evaluate(([html, opening]) => window.host.open(html, opening), [
      this.html,
      this.opening(options),
    ] as const);
    // The contents are followed by a location that names the chapter.
    await this.page.waitForFunction(() => {
      const types = window.host.events.map((event) => event.type);
      return types.includes('failed') || types.at(-2) === 'contents';
    });
  }

  async events<Type extends ReaderEvent['type']>(type: Type): Promise<EventOf<Type>[]> {
    const events = await this.page.evaluate(
      (wanted) => window.host.events.filter((it) => it.type === wanted),
      type,
    );
    return events as EventOf<Type>[];
  }

  /** Does something, and gives the event that it causes. */
  async after<Type extends ReaderEvent['type']>(
    type: Type,
    action: () => Promise<unknown>,
  ): Promise<EventOf<Type>> {
    const waiting = await this.page.evaluateHandle(
      (wanted) => ({ event: window.host.nextEvent(wanted) }),
      type,
    );
    await action();
    return (await waiting.evaluate(({ event }) => event)) as EventOf<Type>;
  }

  send(command: Command): Promise<void> {
    return this.page.evaluate((sent) => window.host.connection?.send(sent), command);
  }

  async location(): Promise<Location> {
    return (await this.events('location')).at(-1)!.location;
  }

  async contents(): Promise<ContentsEntry[]> {
    return (await this.events('contents')).at(-1)!.entries;
  }

  turn(step: 1 | -1 = 1): Promise<Location> {
    return this.move({ type: 'turn', step });
  }

  go(target: Target): Promise<Location> {
    return this.move({ type: 'go', target });
  }

  change(settings: Partial<Settings>): Promise<Location> {
    this.settings = { ...this.settings, ...settings };
    return this.move({ type: 'settings', settings: this.settings });
  }

  async rotate(): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    await this.after('location', () => this.page.setViewportSize({ width: height, height: width }));
  }

  /** Moves one finger, or two, sideways across the middle of the screen. */
  async drag(from: number[], to: number[]): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    for (const [type, places] of [
      ['touchStart', from],
      ['touchMove', to],
      ['touchEnd', []],
    ] as const) {
      await session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: places.map((x, id) => ({ x, y: 400, id })),
      });
    }
  }

  get reader(): Frame {
    return this.page.frame('reader')!;
  }

  /** The root of the flowing text that is shown. */
  get text(): Locator {
    return bookText(this.page);
  }

  words(): Promise<string> {
    return wordsShown(this.page);
  }

  private move(command: Command): Promise<Location> {
    return this.page.evaluate(async (sent) => {
      const arrival = Promise.race([window.host.nextEvent('location'), window.host.nextEvent('failed')]);
      window.host.connection?.send(sent);
      const event = await arrival;
      if (event.type !== 'location') throw new Error('The reader failed');
      return event.location;
    }, command);
  }
}
