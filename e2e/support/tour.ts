import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listAlerts } from '@bookstore/domain/api/alerts';
import { getBook } from '@bookstore/domain/api/catalogue';
import { getHome } from '@bookstore/domain/api/home';
import { getDiscover } from '@bookstore/domain/api/lists';
import { addWish, createGiftLink } from '@bookstore/domain/api/wishlist';
import { packageRoot } from '@bookstore/sandbox/package-root';
import { sampleIsbns } from '@bookstore/sandbox/stand-ins/google-books/samples';
import { grantBook } from '@bookstore/staff/ebooks/customers';
import { expect, type Page } from '@playwright/test';

import { copies, courier, tillOf } from '../../tests/checkout/support';
import type { Customer, TestShop } from '../../tests/support/test-shop';

const APP = join(packageRoot, 'apps', 'mobile', 'src');

/** Read from the source, since the app's modules do not load outside the app. */
export function registeredRoutes(): string[] {
  return readdirSync(APP, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [...readFileSync(join(APP, file), 'utf8').matchAll(/(\w+): route\(/g)])
    .map(([, name]) => name!);
}

export async function demoBook(shop: TestShop, where: string) {
  const [found] = await shop.sql<{ id: string }>(
    `select id from shop.books where ${where} order by popularity desc limit 1`,
  );
  return shop.guest.call(getBook, { params: { id: found!.id } });
}

/** Gives the customer wishes, an alert, an order, an e-book and a cart. */
async function makeHistory(shop: TestShop, customer: Customer, page: Page) {
  const book = await demoBook(shop, `title = 'Kevade' and format = 'print'`);
  const ebook = await demoBook(shop, `format = 'ebook' and language = 'en'`);
  const cheaper = await shop.addBook({ title: 'Allmaaraudteejaama ülevaataja päevik', priceCents: 2490 });

  for (const { id } of [book, ebook, cheaper]) await customer.call(addWish, { params: { bookId: id } });
  await shop.db.updateTable('books').set({ priceCents: 1890 }).where('id', '=', cheaper.id).execute();
  await grantBook(shop.db, ebook.isbn, customer.email);

  const { webhooks } = shop.standIns.adyen;
  const { mode } = webhooks;
  const bought = await shop.addBook({ title: 'Talvine valgus' });
  const order = await (await tillOf(shop)).buy(customer, [copies(bought, 2)], courier);
  webhooks.mode = mode;
  // The lower price and the order. One that came later would raise a banner and refresh the screen under it.
  await expect.poll(async () => (await customer.call(listAlerts, { query: {} })).items).toHaveLength(2);

  await page.evaluate(
    (value) => localStorage.setItem('device\\cart', JSON.stringify({ version: 1, value })),
    [{ book, qty: 1 }],
  );
  return { book, ebook, order };
}

/** A URL for each route, with something to show to this customer, who is signed in on `page`. */
export async function planTour(shop: TestShop, customer: Customer, page: Page) {
  const { book, ebook, order } = await makeHistory(shop, customer, page);
  const { offers, news } = await shop.guest.call(getHome, { query: {} });
  const { lists } = await shop.guest.call(getDiscover, { query: {} });
  const { token } = await customer.call(createGiftLink, {});
  const { series } = await demoBook(shop, 'series is not null');

  return {
    Home: '/',
    Offer: `/offers/${offers[0]!.id}`,
    Article: `/news/${news.items[0]!.id}`,
    Sale: '/sale',
    Shake: '/shake',
    Discover: '/discover',
    List: `/lists/${lists[0]!.id}`,
    Bestsellers: '/bestsellers',
    NewReleases: '/new-releases',
    Genre: `/genres/${book.genres[0]}`,
    Recommend: '/recommend',
    Stores: '/stores',
    Search: '/search?q=dostojevsky',
    Author: `/authors/${book.authors[0]}`,
    Series: `/series/${series}`,
    Scan: '/scan',
    Isbn: `/isbn/${sampleIsbns.otherEdition}`,
    Book: `/books/${book.id}`,
    Reviews: `/books/${book.id}/reviews`,
    WriteReview: `/books/${book.id}/review`,
    Wishlist: '/wishlist',
    GiftList: `/gifts/${token}`,
    Alerts: '/alerts',
    Cart: '/cart',
    // On the web this one only forwards: to the vendor's page, or once paid, to the confirmation.
    Payment: `/pay/${order.id}`,
    Confirmation: `/checkout/${order.id}`,
    Orders: '/orders',
    Order: `/orders/${order.id}`,
    Reader: `/read/${ebook.id}`,
    Library: '/library',
    Account: '/account',
    Profile: '/account/profile',
    DeleteAccount: '/account/delete',
    Feedback: '/feedback',
    NotFound: '/no-such-page',
    EmailLink: '/email-link',
    SignIn: '/sign-in',
  };
}

/** Waits until a screen is drawn, with no skeleton or spinner left on it. */
export async function settled(page: Page): Promise<void> {
  await page.locator('[role=main]:visible').last().waitFor();
  // A list shows nothing, not even its skeleton, until it has measured itself.
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  // A long list keeps a spinner at its end, out of sight.
  const waiting = page.locator('[role=progressbar]:not([aria-valuenow]):visible');
  const countInSight = (all: Element[]) =>
    all.filter((it) => it.getBoundingClientRect().top < innerHeight).length;
  await expect.poll(() => waiting.evaluateAll(countInSight), `still loading: ${page.url()}`).toBe(0);
  await page.evaluate(() => document.fonts.ready);
}
