import { randomUUID } from 'node:crypto';

import { quoteCart } from '@bookstore/domain/api/cart';
import { getBook } from '@bookstore/domain/api/catalogue';
import { getList } from '@bookstore/domain/api/lists';
import { getOrder, placeOrder } from '@bookstore/domain/api/orders';
import { listSale } from '@bookstore/domain/api/sale';
import { searchBooks } from '@bookstore/domain/api/search';
import { listStores } from '@bookstore/domain/api/stores';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { priceDesk } from './prices';

const shop = await startTestShop();
afterAll(shop.close);
const { guest } = shop;
const desk = priceDesk(shop);

const cents = fc.constantFrom(799, 1000, 1295, 1500, 1999, 2000, 2495);
const edit = fc.oneof(
  fc.record({ kind: fc.constant('price'), cents, old: fc.option(cents, { freq: 3 }) }),
  fc.record({
    kind: fc.constant('offer'),
    percent: fc.integer({ min: 1, max: 90 }),
    startsIn: fc.constantFrom(0, 0, 3, 10),
    lasts: fc.constantFrom(2, 7, 40),
  }),
  fc.record({ kind: fc.constant('cancel offer') }),
  fc.record({ kind: fc.constant('wait'), days: fc.constantFrom(1, 4, 9, 35) }),
);

/** The rules again, day by day and with no periods. `charged` is every price that was ever asked. */
class Model {
  today = 0;
  offers = [];
  charged = [];

  constructor(
    public plain,
    public old,
  ) {
    this.note();
  }

  get price() {
    const running = this.offers.filter(({ from, to }) => from <= this.today && this.today < to);
    const percent = Math.max(0, ...running.map((offer) => offer.percent));
    return Math.floor((this.plain * (100 - percent) + 50) / 100);
  }

  note() {
    this.charged.push({ day: this.today, cents: this.price });
  }

  /** The lowest price of the 30 days before the price last came down to today's level. */
  get legalCeiling() {
    const lastDearer = this.charged.findLastIndex(({ cents }) => cents > this.price);
    if (lastDearer < 0) return null;
    const began = this.charged[lastDearer + 1].day;
    const before = this.charged.slice(0, lastDearer + 1).filter(({ day }) => day > began - 30);
    return Math.min(...before.map(({ cents }) => cents));
  }
}

async function apply(step, model, bookId) {
  if (step.kind === 'price') {
    await desk.setPrice(bookId, step.cents, step.old);
    Object.assign(model, { plain: step.cents, old: step.old });
  } else if (step.kind === 'offer') {
    const id = await desk.addOffer([bookId], step.percent, step.startsIn, step.startsIn + step.lasts);
    const from = model.today + step.startsIn;
    model.offers.push({ id, percent: step.percent, from, to: from + step.lasts });
  } else if (step.kind === 'cancel offer') {
    await shop.sql('delete from shop.offers where id = $1', [model.offers.pop()?.id]);
  } else {
    await desk.passDays(step.days);
    for (let day = 0; day < step.days; day++) {
      model.today += 1;
      model.note();
    }
  }
  model.note();
}

const priceOf = (book) => book && [book.priceCents, book.oldPriceCents, book.discountPercent];

test('list, search, detail, cart and charged prices agree after any history of edits and offers', async () => {
  const customer = await shop.signUp();
  const delivery = { method: 'pickup', storeId: (await guest.call(listStores)).items[0].id };
  const [list] = await shop.sql(`insert into shop.lists (title) values ('{"en": "All"}') returning id`);
  let reductionsSeen = 0;

  const history = fc.array(edit, { minLength: 3, maxLength: 9, size: 'max' });
  const agrees = fc.asyncProperty(cents, fc.option(cents), history, async (first, firstOld, steps) => {
    const { id, isbn } = await shop.addBook({ priceCents: first, oldPriceCents: firstOld });
    await shop.sql('insert into shop.list_books values ($1, $2)', [list.id, id]);
    const model = new Model(first, firstOld);

    for (const step of steps) {
      await apply(step, model, id);
      const [price, struck, percent] = await desk.shown(id);
      expect(price).toBe(model.price);
      if (struck === null) continue;
      reductionsSeen += 1;
      expect(struck).toBeLessThanOrEqual(Math.max(model.plain, model.old ?? 0));
      expect(struck).toBeLessThanOrEqual(model.legalCeiling ?? firstOld ?? 0);
      expect(percent ?? 0).toBe(Math.round(((struck - price) * 100) / struck));
    }

    const mine = (books) => priceOf(books.find((book) => book.id === id));
    const detail = priceOf(await guest.call(getBook, { params: { id } }));
    const lines = [{ bookId: id, qty: 3 }];
    const quote = await guest.call(quoteCart, { body: { lines, delivery } });
    expect(mine((await guest.call(getList, { params: { id: list.id } })).books)).toEqual(detail);
    expect(mine((await guest.call(searchBooks, { query: { q: isbn } })).items)).toEqual(detail);
    expect(mine((await guest.call(listSale, { query: { limit: 100 } })).items)).toEqual(
      detail[2] ? detail : undefined,
    );
    expect(priceOf(quote.lines[0].book)).toEqual(detail);

    const body = { key: randomUUID(), lines, delivery, expectedTotalCents: quote.totalCents };
    const order = await customer.call(getOrder, { params: await customer.call(placeOrder, { body }) });
    expect(order).toMatchObject({ totalCents: 3 * model.price, lines: [{ unitCents: model.price }] });
  });

  await fc.assert(agrees, { seed: 29, numRuns: Number(process.env.PRICE_HISTORIES ?? 15) });
  expect(reductionsSeen).toBeGreaterThan(10);
}, 600_000);
