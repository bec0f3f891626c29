import { buildWebApp } from '@bookstore/cli/source-tree/web-build';
import { downloadBook } from '@bookstore/domain/api/library';
import { compareCfi } from '@bookstore/reader/cfi';
import type { Location } from '@bookstore/reader/messages';
import { chromium, type Page } from '@playwright/test';
import { afterAll, expect, it } from 'vitest';

import { ensureBrowser, launchOptions, phone } from '../../e2e/support/browser';
import { signIn } from '../../e2e/support/session';
import { PageDriver, wordsShown } from '../../packages/reader/test/page-driver';
import { corpusEpubs, ownBook } from '../reading/own-book';
import { type Customer, startTestShop } from '../support/test-shop';

const CONTENTS_FOLLOWED = 12;
const PAGES_TURNED = 8;
const LETTERS_COMPARED = 12;

ensureBrowser();
const [shop, browser, webApp] = await Promise.all([
  startTestShop(),
  chromium.launch(launchOptions()),
  buildWebApp(),
]);
shop.serveApp(webApp);
afterAll(() => Promise.all([shop.close(), browser.close()]));

const letters = (text: string): string => text.replace(/[^\p{L}\p{N}]/gu, '');
const holds = (page: Location, cfi: string): boolean =>
  compareCfi(page.cfi, cfi) <= 0 && compareCfi(cfi, page.lastCfi) <= 0;

/** Evenly spread, with the first and the last. */
function spread<Item>(items: Item[], count: number): Item[] {
  const picks = Array.from({ length: count }, (_, index) =>
    Math.round((index * (items.length - 1)) / (count - 1)),
  );
  return items.filter((_, index) => picks.includes(index));
}

async function followContents(reader: PageDriver): Promise<void> {
  const contents = await reader.contents();
  const linked = contents.filter((entry) => entry.href !== null);
  expect(linked.length).toBeGreaterThan(0);
  for (const { href, label } of spread(linked, CONTENTS_FOLLOWED)) {
    const location = await reader.go({ href: href! });
    expect(location.layout, label).not.toBe('unreadable');
    // Several entries may share a place, so the file is compared and not the entry.
    const file = (link?: string | null) => link?.split('#')[0];
    if (location.layout === 'fixed') continue;
    expect(file(contents[location.chapter ?? -1]?.href), label).toBe(file(href));

    const isOnScreen = await reader.text.evaluate(
      (_, id) => {
        const target = document.getElementById(id);
        const [box] = target?.textContent?.trim() ? target.getClientRects() : [];
        return !box || (box.right > 0 && box.left < innerWidth && box.bottom > 0 && box.top < innerHeight);
      },
      href!.split('#')[1] ?? '',
    );
    expect(isOnScreen, `${label} is on the screen`).toBe(true);
  }
}

/** Each page must begin where the last one ended, and turning back must give the same pages. */
async function turnPages(reader: PageDriver): Promise<void> {
  const pages = [await reader.location()];
  while (pages.length <= PAGES_TURNED && !pages.at(-1)!.atBookEnd) {
    const next = await reader.turn();
    expect(compareCfi(next.cfi, pages.at(-1)!.lastCfi)).toBeGreaterThanOrEqual(0);
    expect(next.progress).toBeGreaterThan(pages.at(-1)!.progress);
    pages.push(next);
  }
  for (const page of pages.slice(0, -1).reverse()) expect((await reader.turn(-1)).cfi).toBe(page.cfi);
}

/** As a customer does it: from Library, through the download, to the same page after a restart. */
async function readInApp(page: Page, customer: Customer, title: string): Promise<void> {
  const slider = page.getByRole('slider');
  const openFromLibrary = () => page.getByRole('link').filter({ hasText: title }).click();
  const shown = async () => {
    const isFixed = await page.frameLocator('iframe[name=reader]').locator('.spread').count();
    return {
      progress: await slider.inputValue(),
      words: isFixed ? '' : letters(await wordsShown(page)).slice(0, LETTERS_COMPARED),
    };
  };

  await signIn(page, customer, '/library');
  await openFromLibrary();
  const sent = page.waitForResponse((response) => /"cfi"/.test(response.request().postData() ?? ''));
  await slider.fill('0.6');
  await sent;
  const left = await shown();

  await page.goto('/library');
  await page.locator('iframe[name=reader]').waitFor({ state: 'attached' });
  await openFromLibrary();
  await slider.waitFor();
  expect(await shown()).toEqual(left);
}

it.each(corpusEpubs())('$name is attached, read and returned to', async ({ name, path }) => {
  const customer = await shop.signUp({ locale: 'en' });
  const book = await ownBook(shop, customer, name, path);
  const { url } = await customer.call(downloadBook, { params: { bookId: book.id } });
  const context = await browser.newContext({ ...phone, baseURL: shop.url, reducedMotion: 'reduce' });
  const page = await context.newPage();
  const errors: unknown[] = [];
  page.on('pageerror', (error) => errors.push(error));
  page.on('request', (request) => /^(?:blob|data|about):/.test(request.url()) || errors.push(request.url()));
  const photograph = (moment: string) =>
    page.screenshot({ path: `test-results/corpus/${name}-${moment}.png` });

  const reader = await PageDriver.load(page, new Uint8Array(await (await fetch(url)).arrayBuffer()));
  await reader.open();
  expect(await reader.events('failed')).toEqual([]);
  await photograph('start');
  await followContents(reader);

  await reader.go({ progress: 0.4 });
  await turnPages(reader);
  const saved = await reader.location();
  const shown = async () => (saved.layout === 'fixed' ? '' : letters(await reader.words()));
  const words = await shown();
  await photograph('middle');

  const expectSameWords = async (moment: string) => {
    expect(holds(await reader.location(), saved.cfi), moment).toBe(true);
    // The page may end within the words, when the saved place falls on its last line.
    const now = await shown();
    const start = words.slice(0, LETTERS_COMPARED);
    const endsWithin = Array.from(start, (_, length) => start.slice(0, length + 1)).some((part) =>
      now.endsWith(part),
    );
    expect(now.includes(start) || endsWithin, `${moment}: "${start}" is shown`).toBe(true);
  };
  await reader.change({ fontSize: 28, theme: 'dark' });
  await expectSameWords('after a font change');
  await reader.rotate();
  await expectSameWords('after a rotation');
  await photograph('rotated');
  await reader.open({ cfi: saved.cfi });
  await expectSameWords('after reopening');

  const app = await context.newPage();
  app.on('pageerror', (error) => errors.push(error));
  await readInApp(app, customer, name);
  await app.screenshot({ path: `test-results/corpus/${name}-app.png` });

  expect(errors).toEqual([]);
  await context.close();
});
