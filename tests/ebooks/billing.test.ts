import { randomUUID } from 'node:crypto';

import { intendPurchase, sendReceipt } from '@bookstore/domain/api/billing';
import { downloadBook } from '@bookstore/domain/api/library';
import { type AppStore, appStores } from '@bookstore/domain/ebooks';
import { createAuthority, createRoot, signAs } from '@bookstore/sandbox/stand-ins/app-store/authority';
import { grantBook, revokeGift, setTester, unmatchedPurchases } from '@bookstore/staff/ebooks/customers';
import { replaceTiers } from '@bookstore/staff/ebooks/tiers';
import { reportMonth } from '@bookstore/staff/orders/report';
import { decodeJwt } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';

import { type Customer, startTestShop } from '../support/test-shop';
import { addEbook, ownedIds } from './shelf';

const shop = await startTestShop();
afterAll(shop.close);
const { appStore, googlePlay } = shop.standIns;

const [CHEAP, DEAR] = ['cheap', 'dear'];
await replaceTiers(shop.db, [
  { priceCents: 99, productId: CHEAP },
  { priceCents: 599, productId: DEAR },
]);
const book = await addEbook(shop);

interface Payment {
  key: string;
  body: { store: AppStore; receipt: string };
  refund: () => Promise<void>;
}

async function pay(
  store: AppStore,
  intentId: string,
  { productId = DEAR, isTest = false } = {},
): Promise<Payment> {
  if (store === 'google_play') {
    const receipt = googlePlay.buy({ productId, profileId: intentId, isTest });
    const refund = async () => {
      googlePlay.refund(receipt);
      await shop.runJobs('read-google-play-refunds');
    };
    return { key: receipt, body: { store, receipt }, refund };
  }
  const { transactionId, receipt } = await silently(() =>
    appStore.buy({ productId, appAccountToken: intentId, isTest }),
  );
  // The shop would otherwise catch up on this notification, and the receipt must do the work.
  appStore.undelivered.pop();
  return { key: transactionId, body: { store, receipt }, refund: () => appStore.refund(transactionId) };
}

async function silently<Result>(work: () => Promise<Result>): Promise<Result> {
  appStore.delivery.isOn = false;
  return work().finally(() => (appStore.delivery.isOn = true));
}

async function aBuyer(bookId = book.id): Promise<Customer & { intentId: string }> {
  const customer = await shop.signUp();
  const intent = await customer.call(intendPurchase, { body: { bookId, productId: DEAR } });
  return { ...customer, intentId: intent.id };
}

const notify = (signedPayload: string) =>
  shop.guest.fetch('/webhooks/app-store', { method: 'POST', body: JSON.stringify({ signedPayload }) });

test('a book that is owned, hidden, printed, repriced or without a file gets no intent', async () => {
  const mari = await shop.signUp();
  const refusal = async (bookId: string, productId = DEAR) =>
    (await mari.refusal(intendPurchase, { body: { bookId, productId } })).code;

  expect(await refusal((await shop.addBook({ format: 'ebook', priceCents: 599 })).id)).toBe('not_for_sale');
  expect(await refusal((await shop.addBook({ priceCents: 599 })).id)).toBe('not_for_sale');
  expect(await refusal((await addEbook(shop, { hidden: true })).id)).toBe('not_for_sale');
  expect(await refusal(book.id, CHEAP)).toBe('price_changed');
  await grantBook(shop.db, book.isbn, mari.email);
  expect(await refusal(book.id)).toBe('already_owned');
  await expect(
    mari.sql(
      'insert into shop.purchase_intents (customer_id, book_id, product_id, price_cents) values ($1, $2, $3, 99)',
      [mari.id, book.id, CHEAP],
    ),
  ).rejects.toThrow('permission denied');
});

describe.each(appStores)('%s', (store) => {
  const salesOf = (bookId: string) =>
    shop.sql('select kind, amount_cents from shop.ebook_sales where book_id = $1 order by at', [bookId]);

  test('grants once however often the receipt comes, and a refund takes the book back for good', async () => {
    const { id: bookId } = await addEbook(shop);
    const mari = await aBuyer(bookId);
    const { body, refund } = await pay(store, mari.intentId);

    const replies = await Promise.all([1, 2, 3].map(() => mari.call(sendReceipt, { body })));
    expect(replies).toEqual(Array(3).fill({ status: 'granted', bookId }));
    expect(await ownedIds(mari)).toEqual([bookId]);

    await refund();
    expect(await mari.call(sendReceipt, { body })).toMatchObject({ status: 'cancelled' });
    expect(await mari.refusal(downloadBook, { params: { bookId } })).toMatchObject({ code: 'not_owned' });
    expect(await salesOf(bookId)).toEqual([
      { kind: 'sale', amount_cents: 599 },
      { kind: 'refund', amount_cents: -599 },
    ]);

    await mari.call(sendReceipt, { body: (await pay(store, mari.intentId)).body });
    expect(await ownedIds(mari)).toEqual([bookId]);
  });

  test('a receipt sent by another account goes to the one who bought', async () => {
    const [mari, jaan] = await Promise.all([aBuyer(), aBuyer()]);
    const { body } = await pay(store, mari.intentId);
    expect(await jaan.refusal(sendReceipt, { body })).toMatchObject({
      code: 'receipt_mismatch',
      reason: 'other_account',
    });
    expect([await ownedIds(mari), await ownedIds(jaan)]).toEqual([[book.id], []]);
  });

  test('a cheap tier, or a payment with no intent, grants nothing and is listed for staff', async () => {
    const mari = await aBuyer();
    const payments = {
      wrong_product: await pay(store, mari.intentId, { productId: CHEAP }),
      no_intent: await pay(store, 'not-an-intent'),
    };
    for (const [reason, { body }] of Object.entries(payments)) {
      expect(await mari.refusal(sendReceipt, { body })).toMatchObject({ code: 'receipt_mismatch', reason });
      expect(await unmatchedPurchases(shop.db)).toContainEqual(
        expect.objectContaining({ store, outcome: reason }),
      );
    }
    expect(await ownedIds(mari)).toEqual([]);
  });

  test('a test purchase counts only for a listed account, and never as a sale', async () => {
    const { id: bookId } = await addEbook(shop);
    const mari = await aBuyer(bookId);
    const tryIt = async () => ({ body: (await pay(store, mari.intentId, { isTest: true })).body });

    expect(await mari.refusal(sendReceipt, await tryIt())).toMatchObject({ reason: 'unlisted_tester' });
    expect(await ownedIds(mari)).toEqual([]);
    await setTester(shop.db, mari.email, true);
    expect(await mari.call(sendReceipt, await tryIt())).toEqual({ status: 'granted', bookId });
    expect(await salesOf(bookId)).toEqual([]);
  });

  test('a book paid for twice, or also given, outlasts one refund', async () => {
    const mari = await aBuyer();
    const [first, second] = [await pay(store, mari.intentId), await pay(store, mari.intentId)];
    await Promise.all([first, second].map(({ body }) => mari.call(sendReceipt, { body })));
    expect((await unmatchedPurchases(shop.db)).filter(({ email }) => email === mari.email)).toMatchObject([
      { outcome: 'already_owned' },
    ]);

    await first.refund();
    await expect(revokeGift(shop.db, book.isbn, mari.email)).rejects.toThrow('has paid for');
    await grantBook(shop.db, book.isbn, mari.email);
    await second.refund();
    expect(await ownedIds(mari)).toEqual([book.id]);
  });

  test.each([
    [6, 599, []],
    [8, 99, []],
    [8, 599, ['old_price']],
  ])('approved %i days on, with the price at %i, it counts and staff see %j', async (days, price, listed) => {
    const { id: bookId } = await addEbook(shop, { priceCents: 99 });
    const mari = await shop.signUp();
    const intent = await mari.call(intendPurchase, { body: { bookId, productId: CHEAP } });
    await shop.sql('update shop.books set price_cents = $2 where id = $1', [bookId, price]);
    await shop.sql(
      'update shop.purchase_intents set created_at = now() - make_interval(days => $2) where id = $1',
      [intent.id, days],
    );
    const { body } = await pay(store, intent.id, { productId: CHEAP });

    expect(await mari.call(sendReceipt, { body })).toEqual({ status: 'granted', bookId });
    expect(await ownedIds(mari)).toEqual([bookId]);
    const unmatched = (await unmatchedPurchases(shop.db)).filter(({ email }) => email === mari.email);
    expect(unmatched.map(({ outcome }) => outcome)).toEqual(listed);
  });

  test.each(['made-up', 'a.b.c', '../voidedpurchases', '..'])('refuses the receipt %j', async (receipt) => {
    const mari = await shop.signUp();
    expect(await mari.refusal(sendReceipt, { body: { store, receipt } })).toMatchObject({
      code: 'invalid_receipt',
    });
  });
});

describe('the App Store', () => {
  test('its notification grants the book when the phone never comes back', async () => {
    const mari = await aBuyer();
    await appStore.buy({ productId: DEAR, appAccountToken: mari.intentId.toUpperCase() });
    expect(await ownedIds(mari)).toEqual([book.id]);
  });

  test('a refund and its reversal end the same in either order', async () => {
    const mari = await aBuyer();
    const { key } = await pay('app_store', mari.intentId);
    await silently(() => appStore.refund(key));
    await silently(() => appStore.reverseRefund(key));
    for (const { signedPayload } of appStore.undelivered.splice(-2).reverse()) {
      expect((await notify(signedPayload)).status).toBe(204);
    }
    expect(await ownedIds(mari)).toEqual([book.id]);
  });

  test('refunds whose notifications were lost are found, past the first page', async () => {
    const mari = await aBuyer();
    const { transactionId } = await appStore.buy({ productId: DEAR, appAccountToken: mari.intentId });
    await silently(async () => {
      await Promise.all(
        Array.from({ length: 20 }, () =>
          appStore.buy({ productId: DEAR, appAccountToken: randomUUID(), isTest: true }),
        ),
      );
      await appStore.refund(transactionId);
    });
    expect(await ownedIds(mari)).toEqual([book.id]);
    await shop.runJobs('read-app-store-refunds');
    expect(await ownedIds(mari)).toEqual([]);
  });

  test('a receipt or notification under another root is refused', async () => {
    const mari = await aBuyer();
    const { body } = await pay('app_store', mari.intentId);
    const forger = await createAuthority(await createRoot());
    const { bundleId, environment } = decodeJwt(body.receipt);
    const receipt = await signAs(forger, decodeJwt(body.receipt));

    expect(await mari.refusal(sendReceipt, { body: { ...body, receipt } })).toMatchObject({
      code: 'invalid_receipt',
    });
    const data = { bundleId, environment, signedTransactionInfo: body.receipt };
    expect((await notify(await signAs(forger, { data }))).status).toBe(401);
    expect(await ownedIds(mari)).toEqual([]);
  });
});

describe('Google Play', () => {
  async function runDueTokens() {
    await shop.sql('update shop.open_play_tokens set due_at = now()');
    await shop.runJobs();
  }

  test('a pending payment grants nothing; once paid it is granted and consumed without the phone', async () => {
    const mari = await aBuyer();
    const receipt = googlePlay.buy({ productId: DEAR, profileId: mari.intentId, state: 'PENDING' });
    expect(await mari.call(sendReceipt, { body: { store: 'google_play', receipt } })).toMatchObject({
      status: 'pending',
    });
    await runDueTokens();
    expect(await ownedIds(mari)).toEqual([]);

    googlePlay.settle(receipt, 'PURCHASED');
    await runDueTokens();
    expect(await ownedIds(mari)).toEqual([book.id]);
    expect(googlePlay.purchases.get(receipt)).toMatchObject({ isConsumed: true });
    expect(await shop.sql('select from shop.open_play_tokens')).toEqual([]);
  });

  test('while it is down the receipt is neither granted nor called invalid, and consuming waits', async () => {
    const mari = await aBuyer();
    const { body, key } = await pay('google_play', mari.intentId);
    shop.faults.googlePlay = { kind: 'nonsense' };
    expect(await mari.refusal(sendReceipt, { body })).toMatchObject({ code: 'try_later' });
    shop.faults.googlePlay = null;
    await mari.call(sendReceipt, { body });

    shop.faults.googlePlay = { kind: 'nonsense' };
    await runDueTokens();
    expect(googlePlay.purchases.get(key)).toMatchObject({ isConsumed: false });
    shop.faults.googlePlay = null;
    await runDueTokens();
    expect(googlePlay.purchases.get(key)).toMatchObject({ isConsumed: true });
  });
});

test('deleting the account keeps the sale and forgets the buyer', async () => {
  const mari = await aBuyer();
  const { body, key, refund } = await pay('app_store', mari.intentId);
  await mari.call(sendReceipt, { body });
  await shop.sql('delete from auth.users where id = $1', [mari.id]);
  expect(await (await shop.signUp()).refusal(sendReceipt, { body })).toMatchObject({
    reason: 'other_account',
  });
  await refund();
  expect(
    await shop.sql(
      'select customer_id, price_cents, refunded_at is not null as refunded from shop.ebook_purchases where transaction_key = $1',
      [key],
    ),
  ).toEqual([{ customer_id: null, price_cents: 599, refunded: true }]);
});

test('a sale is in the report of the month it was paid in, and its refund in a later one', async () => {
  const mari = await aBuyer();
  const { body, key, refund } = await pay('google_play', mari.intentId);
  await mari.call(sendReceipt, { body });
  await refund();
  await shop.sql(
    `update shop.ebook_purchases set purchased_at = '2020-03-15', refunded_at = '2020-04-15' where transaction_key = $1`,
    [key],
  );
  expect(await reportMonth(shop.db, '2020-03')).toMatchObject({
    totals: [{ item: 'e-books', salesCents: 599, refundsCents: 0 }],
    entries: [{ document: 'google_play', order: googlePlay.purchases.get(key)!.orderId }],
  });
  expect((await reportMonth(shop.db, '2020-04')).totals).toMatchObject([
    { item: 'e-books', salesCents: 0, refundsCents: -599 },
  ]);
});
