import { getHome } from '@bookstore/domain/api/home';
import { listStores } from '@bookstore/domain/api/stores';
import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name, level: 1 });
const bookLinks = (page: Page) => page.getByRole('link').filter({ hasText: '€' });

/** Half a second at 3.5 g, with its own time stamps so that a busy machine cannot stretch it. */
async function shake(page: Page, startMs: number) {
  await page.evaluate((start) => {
    for (let ms = 0; ms <= 500; ms += 20) {
      const event = new DeviceMotionEvent('devicemotion', {
        accelerationIncludingGravity: { x: 33, y: 0, z: 9.8 },
      });
      dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: start + ms }));
    }
  }, startMs);
}

test('acceptance check 1: a shake on Home shows discounted books with both prices', async ({ page }) => {
  await page.goto('/');
  await expect(bookLinks(page).first()).toBeVisible();

  // Tall enough for the list to draw all its rows.
  await page.setViewportSize({ width: 390, height: 1800 });
  await shake(page, 1_000_000);
  await expect(heading(page, 'Lucky deals')).toBeVisible();
  await expect(bookLinks(page)).toHaveText(Array(10).fill(/€\d+\.\d\d€\d+\.\d\d−\d+%/));

  const first = await bookLinks(page).allInnerTexts();
  await shake(page, 1_010_000);
  await expect(async () => {
    const second = await bookLinks(page).allInnerTexts();
    expect(second).toHaveLength(10);
    expect(second).not.toEqual(first);
  }).toPass();
});

test('acceptance check 11: without location, stores are sorted by name and the map shows', async ({
  page,
  shop,
}) => {
  const { items } = await shop.guest.call(listStores, {});
  await page.setViewportSize({ width: 390, height: 1800 });
  await page.goto('/stores');

  await expect(page.getByText('Sorted by name. Allow location')).toBeVisible();
  const names = items.map(({ name }) => name).sort(new Intl.Collator('en').compare);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(names);
  await expect(
    page.locator('[aria-busy=false]').getByRole('region', { name: 'Map of the stores' }),
  ).toBeVisible();
});

test('with location, the nearest store is first and the position is not sent', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 58.37713, longitude: 26.72911 });
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await page.goto('/stores');

  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText(/Tartu/);
  await page.getByRole('button', { name: /Tartu/ }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Route' })).toBeVisible();
  await expectAccessible(page);
  expect(sent.join()).not.toMatch(/58\.37|26\.72/);
});

test('the keyboard walks a long list in order, and Back returns to the same place', async ({ page }) => {
  await page.goto('/sale');
  await bookLinks(page).first().waitFor();
  await bookLinks(page)
    .first()
    .evaluate((link) => {
      let list = link;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
      list.scrollTop = 1900;
    });
  const tops = () =>
    bookLinks(page).evaluateAll((links) => links.map((link) => link.getBoundingClientRect().top));
  await expect(async () => {
    const inDocumentOrder = await tops();
    expect(inDocumentOrder.at(-1)).toBeGreaterThan(844);
    expect(inDocumentOrder).toEqual(inDocumentOrder.toSorted((a, b) => a - b));
  }).toPass();

  const middle = bookLinks(page).nth((await tops()).findIndex((top) => top > 300));
  const [text, box] = [await middle.textContent(), await middle.boundingBox()];
  await middle.press('Enter');
  await expect(page.getByText('ISBN')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Sale')).toBeVisible();
  expect(await bookLinks(page).filter({ hasText: text! }).boundingBox()).toEqual(box);
});

test('browsing by links and Back, and reading the same pages offline after a restart', async ({
  page,
  shop,
  context,
}) => {
  const { offers, news } = await shop.guest.call(getHome, { query: {} });
  const book = offers[0]!.books[0]!;
  await page.goto('/');
  await page.getByRole('link', { name: offers[0]!.title.en }).click();
  await expect(page).toHaveURL(`/offers/${offers[0]!.id}`);
  await expect(heading(page, offers[0]!.title.en!)).toBeVisible();

  await page.getByRole('link', { name: book.title }).first().click();
  await expect(page.getByText(book.isbn)).toBeVisible();
  await expect(page).toHaveTitle(`${book.title} · Bookstore`);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${shop.url}/books/${book.id}`);

  await page.getByRole('tab', { name: 'Discover' }).click();
  await page
    .getByRole('link', { name: /\d+ books/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/lists\//);
  await expect(bookLinks(page).first()).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Discover')).toBeVisible();
  await page.goBack();
  await expect(heading(page, book.title)).toBeVisible();

  await page.goto(`/news/${news.items[0]!.id}`);
  await expect(heading(page, news.items[0]!.title.en!)).toBeVisible();

  await context.route(/\/functions\/|\/config\.json/, (route) => route.abort('internetdisconnected'));
  await page.goto(link);
  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await expect(page.getByText(book.isbn)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: offers[0]!.title.en })).toBeVisible();
  await page.getByRole('button', { name: 'Sale' }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();

  await context.unrouteAll();
  await expect(bookLinks(page).first()).toBeVisible();
  await expect(page.getByRole('status').getByText('Offline')).toBeHidden();
});
