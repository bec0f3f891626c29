import { pushRulesFor } from '@bookstore/api/features/alerts/push-rules';
import { sendPushes } from '@bookstore/api/features/alerts/send-pushes';
import { updateProfile } from '@bookstore/domain/api/account';
import { forgetDevice, registerDevice } from '@bookstore/domain/api/alerts';
import { removeWish } from '@bookstore/domain/api/wishlist';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { addWisher, editorOf, newPushToken } from './wisher';

const shop = await startTestShop();
const { setPrice, setStock, addOffer } = editorOf(shop);
const { foreignTokens, phoneFaults, sent } = shop.standIns.expoPush;
const live = pushRulesFor({ SANDBOX: false });
afterAll(shop.close);
afterEach(async () => {
  shop.faults.expoPush = null;
  await shop.sql('delete from shop.pushes');
});

/** Takes alerts as far as the push queue, and sends nothing. */
const queueOnly = () => shop.sql('select shop.fan_out_alerts(1000); select shop.gather_pushes(0)');
const skipWaits = () => shop.sql(`update shop.pushes set due_at = now() where state = 'waiting'`);
const queued = (phone: string) =>
  shop.sql('select state, attempts from shop.pushes where token = $1', [phone]);
const hasDevice = async (phone: string) =>
  (await shop.sql('select from shop.devices where token = $1', [phone])).length > 0;

async function wisherOfCheaperBook(locale?: string) {
  const book = await shop.addBook({ title: 'Kevade', priceCents: 2000 });
  const wisher = await addWisher(shop, [book], locale);
  await setPrice(book, 1295);
  return { ...wisher, book };
}

test.each([
  ['en', 'Price dropped to €12.95'],
  ['et', 'Hind langes: nüüd 12,95\u00a0€'],
  ['ru', 'Цена снижена до 12,95\u00a0€'],
])('a push is in the customer’s language (%s) and names the book to open', async (locale, title) => {
  const { book, pushes, phone } = await wisherOfCheaperBook(locale);
  await shop.runJobs();
  expect(pushes()).toMatchObject([{ title, body: 'Kevade', data: { kind: 'discount', bookId: book.id } }]);
  await shop.runJobs();
  expect(await queued(phone)).toEqual([{ state: 'delivered', attempts: 1 }]);
});

test('many alerts at once become one push, however long the titles', async () => {
  const books = await Promise.all([1, 2, 3, 4, 5].map(() => shop.addBook({ title: '📚'.repeat(900) })));
  const wisher = await addWisher(shop, books);
  await addOffer(books, 20);
  await shop.runJobs();

  expect(await wisher.inbox()).toHaveLength(5);
  expect(wisher.pushes()).toMatchObject([
    { data: { kind: 'several' }, body: expect.stringMatching(/and 2 more$/) },
  ]);
});

test('a waiting push says what is true at its turn, and is dropped when nothing is', async () => {
  const [raised, unwished, scarce] = [
    await wisherOfCheaperBook(),
    await wisherOfCheaperBook(),
    await wisherOfCheaperBook(),
  ];
  await setStock(scarce.book, 3);
  await queueOnly();
  await setPrice(raised.book, 2000);
  await unwished.call(removeWish, { params: { bookId: unwished.book.id } });
  await setPrice(scarce.book, 2000);
  await setStock(scarce.book, 1);
  await shop.runJobs();

  expect([raised.pushes(), unwished.pushes(), scarce.pushes()]).toMatchObject([
    [],
    [],
    [{ title: 'Only 1 left' }],
  ]);
  expect(await queued(raised.phone)).toMatchObject([{ state: 'dropped' }]);
});

describe('night', () => {
  test.each([
    ['2027-01-05T19:59:59Z', null],
    ['2027-01-05T20:00:00Z', '2027-01-06T06:00:00.000Z'],
    ['2027-01-06T05:59:59Z', '2027-01-06T06:00:00.000Z'],
    ['2027-01-06T06:00:00Z', null],
    ['2027-03-27T20:30:00Z', '2027-03-28T05:00:00.000Z'],
    ['2027-07-01T19:00:00Z', '2027-07-02T05:00:00.000Z'],
  ])('at %s pushes wait until %s', async (moment, morning) => {
    const [row] = await shop.sql<{ until: Date | null }>('select shop.quiet_until($1, $2, $3) as until', [
      moment,
      live.quietHours!.from,
      live.quietHours!.until,
    ]);
    expect(row!.until?.toISOString() ?? null).toBe(morning);
  });

  test('only customers who allow it are woken, and the others get one push in the morning', async () => {
    const [quietHours] = await shop.sql<{ from: string; until: string }>(
      `select (clock - interval '1 hour')::time as from, (clock + interval '1 hour')::time as until
      from timezone('Europe/Tallinn', now()) as clock`,
    );
    const [sleeper, owl] = [await wisherOfCheaperBook(), await wisherOfCheaperBook()];
    await owl.call(updateProfile, { body: { notifyAtNight: true } });
    for (const cents of [1295, 1000]) {
      await setPrice(sleeper.book, cents);
      await queueOnly();
      await sendPushes(shop.api, { ...live, quietHours: quietHours! });
    }
    expect([sleeper.pushes().length, owl.pushes().length]).toEqual([0, 1]);

    await skipWaits();
    await shop.runJobs();
    expect(sleeper.pushes()).toMatchObject([{ title: 'Price dropped to €10.00' }]);
  });
});

test('a campaign goes out at its pace, a minute’s worth at a time', async () => {
  const book = await shop.addBook();
  const wishers = await Promise.all([1, 2, 3, 4, 5].map(() => addWisher(shop, [book])));
  await addOffer([book], 10);
  await queueOnly();
  const reached = async () => {
    while (await sendPushes(shop.api, { ...live, quietHours: null, mostAMinute: 3 }));
    return wishers.flatMap((wisher) => wisher.pushes()).length;
  };

  expect(await reached()).toBe(3);
  await shop.sql(`update shop.pushes set tried_at = tried_at - interval '1 minute'`);
  expect(await reached()).toBe(5);
});

describe('failures', () => {
  test('a send is retried three times and then given up; the inbox has the alert all along', async () => {
    const wisher = await wisherOfCheaperBook();
    shop.faults.expoPush = { kind: 'down' };
    for (let round = 0; round < 6; round++) await shop.runJobs().then(skipWaits);

    expect(await queued(wisher.phone)).toEqual([{ state: 'failed', attempts: 4 }]);
    expect(await wisher.inbox()).toEqual(['discount 1295']);
  });

  test('a send that works at a retry arrives once', async () => {
    const wisher = await wisherOfCheaperBook();
    shop.faults.expoPush = { kind: 'nonsense' };
    await shop.runJobs();
    shop.faults.expoPush = null;
    for (let round = 0; round < 2; round++) await skipWaits().then(() => shop.runJobs());
    expect(wisher.pushes()).toHaveLength(1);
  });

  test('a token of another Expo project holds up no one else’s push', async () => {
    const [before, stranger, after] = [
      await wisherOfCheaperBook(),
      await wisherOfCheaperBook(),
      await wisherOfCheaperBook(),
    ];
    foreignTokens.add(stranger.phone);
    await shop.runJobs();

    expect([before, stranger, after].map(({ pushes }) => pushes().length)).toEqual([1, 0, 1]);
    expect(await queued(stranger.phone)).toEqual([{ state: 'waiting', attempts: 1 }]);
  });

  describe.each(['ticket', 'receipt'] as const)('in a %s', (where) => {
    test.each([
      ['DeviceNotRegistered', false, []],
      ['MessageRateExceeded', true, [{ state: 'waiting', attempts: 1 }]],
      ['InvalidCredentials', true, [{ state: 'failed', attempts: 1 }]],
    ] as const)('%s', async (error, isKept, pushes) => {
      const [wisher, neighbour] = [await wisherOfCheaperBook(), await wisherOfCheaperBook()];
      phoneFaults.set(wisher.phone, { error, in: where });
      await shop.runJobs();
      await shop.runJobs();

      expect([await hasDevice(wisher.phone), await queued(wisher.phone)]).toEqual([isKept, pushes]);
      expect(neighbour.pushes()).toHaveLength(1);
    });
  });
});

describe('phones', () => {
  test('each of a customer’s phones gets the push', async () => {
    const tablet = newPushToken();
    const wisher = await wisherOfCheaperBook();
    await wisher.call(registerDevice, { body: { token: tablet } });
    await shop.runJobs();
    expect(sent.filter(({ to }) => to === tablet || to === wisher.phone)).toHaveLength(2);
  });

  test('a token belongs to whoever signed in last, and the last owner’s waiting pushes go', async () => {
    const first = await wisherOfCheaperBook();
    await queueOnly();
    const second = await shop.signUp();
    await second.call(registerDevice, { body: { token: first.phone } });
    await setPrice(first.book, 500);
    await shop.runJobs();

    expect(first.pushes()).toEqual([]);
    expect(await second.sql('select token from shop.devices')).toEqual([{ token: first.phone }]);
  });

  test('a phone that signed out offline can stop its pushes as a guest', async () => {
    const wisher = await wisherOfCheaperBook();
    await shop.guest.call(forgetDevice, { body: { token: wisher.phone } });
    await shop.runJobs();
    expect(wisher.pushes()).toEqual([]);
  });
});
