import { intendPurchase, sendReceipt } from '@bookstore/domain/api/billing';
import { getBook } from '@bookstore/domain/api/catalogue';
import { listLockers } from '@bookstore/domain/api/delivery';
import { downloadBook } from '@bookstore/domain/api/library';
import { cancelOrder } from '@bookstore/domain/api/orders';
import { lookUpIsbn } from '@bookstore/domain/api/scan';
import { searchBooks } from '@bookstore/domain/api/search';
import type { Fault } from '@bookstore/sandbox/stand-ins/faults';
import { standInNames, type StandInName } from '@bookstore/sandbox/stand-ins/registry';
import { grantBook } from '@bookstore/staff/ebooks/customers';
import { replaceTiers } from '@bookstore/staff/ebooks/tiers';
import { afterAll, expect, test } from 'vitest';

import { addWisher, editorOf } from '../alerts/wisher';
import { copies, tillOf } from '../checkout/support';
import { addEbook, ownedIds } from '../ebooks/shelf';
import { hurryRetries, scrape, waitingWork } from '../operations/metrics';
import { nextIsbn } from '../support/books';
import { startTestShop } from '../support/test-shop';

const shop = await startTestShop({ settings: ({ standIns }) => standIns.klevu.settingsToUse });
afterAll(shop.close);
const { appStore, googleBooks, googlePlay } = shop.standIns;

const till = await tillOf(shop);
const productId = 'tier';
await replaceTiers(shop.db, [{ priceCents: 599, productId }]);
const [book, ebook] = [await shop.addBook({ title: 'Kevade', stockQty: 1000 }), await addEbook(shop)];
await shop.runJobs();

async function buyEbook(
  store: 'app_store' | 'google_play',
  pay: (intentId: string) => Promise<string> | string,
) {
  const customer = await shop.signUp();
  const intent = await customer.call(intendPurchase, { body: { bookId: ebook.id, productId } });
  await customer.call(sendReceipt, { body: { store, receipt: await pay(intent.id) } });
  expect(await ownedIds(customer)).toEqual([ebook.id]);
}

/** For each vendor, something that a customer does and that needs it. The mail and the push only queue. */
const errands: Record<StandInName, () => Promise<unknown>> = {
  async adyen() {
    const customer = await shop.signUp();
    expect(await till.read(customer, await till.buy(customer, [copies(book)]))).toMatchObject({
      status: 'paid',
    });
  },
  appStore: () =>
    buyEbook(
      'app_store',
      async (appAccountToken) => (await appStore.buy({ productId, appAccountToken })).receipt,
    ),
  googlePlay: () => buyEbook('google_play', (profileId) => googlePlay.buy({ productId, profileId })),
  async googleBooks() {
    const code = nextIsbn();
    googleBooks.volumes.set(code, [
      { title: 'Elsewhere', industryIdentifiers: [{ type: 'ISBN_13', identifier: code }] },
    ]);
    expect(await (await shop.signUp()).call(lookUpIsbn, { params: { code } })).toMatchObject({
      outside: { title: 'Elsewhere' },
    });
  },
  async storage() {
    const customer = await shop.signUp();
    await grantBook(shop.db, ebook.isbn, customer.email);
    const { url, sizeBytes } = await customer.call(downloadBook, { params: { bookId: ebook.id } });
    expect((await (await fetch(url)).arrayBuffer()).byteLength).toBe(sizeBytes);
  },
  klevu: async () =>
    expect((await shop.guest.call(searchBooks, { query: { q: 'kevade' } })).items).toMatchObject([
      { id: book.id },
    ]),
  omniva: async () => expect((await shop.guest.call(listLockers)).items).not.toEqual([]),
  expoPush: () => shop.guest.call(getBook, { params: book }),
  smtp: () => shop.guest.call(getBook, { params: book }),
};

/** Only these errands may fail while their vendor does. */
const NEEDED_AT_ONCE: StandInName[] = ['adyen', 'googlePlay', 'googleBooks', 'storage'];

const faults: Fault[] = [{ kind: 'slow', delayMs: 3500 }, { kind: 'down' }, { kind: 'nonsense' }];

test.each(standInNames.flatMap((vendor) => faults.map((fault) => [vendor, fault.kind, fault] as const)))(
  'with %s %s, the rest of the shop works and the backlog drains afterwards',
  async (vendor, _kind, fault) => {
    const wished = await shop.addBook();
    const mari = await addWisher(shop, [wished]);
    const order = await till.buy(mari, [copies(book)]);
    await till.settle();
    const mailBefore = till.mailTo(mari).length;

    shop.faults[vendor] = fault;
    await mari.call(cancelOrder, { params: order });
    await editorOf(shop).setPrice(wished, 500);
    await Promise.all([
      shop.runJobs('refresh-lockers', 'read-app-store-refunds', 'read-google-play-refunds'),
      ...standInNames.map((name) =>
        name === vendor && NEEDED_AT_ONCE.includes(name)
          ? errands[name]().catch(() => undefined)
          : errands[name](),
      ),
    ]);

    shop.faults[vendor] = null;
    await hurryRetries(shop);
    await till.settle();
    await errands[vendor]();
    await till.settle();

    expect(till.kept(order)).toBe(0);
    expect(till.mailTo(mari).length).toBeGreaterThan(mailBefore);
    expect(mari.pushes().filter((push) => JSON.stringify(push).includes(wished.id))).not.toEqual([]);
    const metrics = await scrape(shop.url, shop.settings.METRICS_TOKEN);
    expect(waitingWork(metrics)).toEqual([]);
    expect(Object.keys(metrics).filter((series) => series.includes('status="500"'))).toEqual([]);
  },
);
