import { registerDevice } from '@bookstore/domain/api/alerts';
import { addWish, getWishlist } from '@bookstore/domain/api/wishlist';

import { newPushToken } from '../tests/alerts/wisher';
import { expect, expectAccessible, test } from './support/fixtures';

/** The banner comes with the next look at the inbox, which a browser takes every few seconds. */
const NEXT_LOOK = { timeout: 30_000 };

test('acceptance check 5: a lower price brings a push, a banner and the new price on the row', async ({
  page,
  shop,
  customer,
}) => {
  const book = await shop.addBook({ title: 'Talvine valgus', priceCents: 2000 });
  const phone = newPushToken();
  await customer.call(registerDevice, { body: { token: phone } });

  await page.goto(`/books/${book.id}`);
  await page.getByRole('button', { name: 'Add to wish list: Talvine valgus' }).click();
  await page.getByRole('tab', { name: 'Wish list' }).click();
  await expect.poll(async () => (await customer.call(getWishlist)).items).toHaveLength(1);

  await shop.sql('update shop.books set price_cents = 1495 where id = $1', [book.id]);

  const banner = page.getByRole('alert').filter({ hasText: 'Price dropped to €14.95' });
  await expect(banner).toBeVisible(NEXT_LOOK);
  await expect(page.getByRole('link', { name: /€14\.95.*€5\.05 less than when you added it/ })).toBeVisible();
  await expect
    .poll(() => shop.standIns.expoPush.sent.filter(({ to }) => to === phone))
    .toMatchObject([{ body: 'Talvine valgus', data: { kind: 'discount', bookId: book.id } }]);

  await banner.getByRole('link').click();
  await expect(page).toHaveURL(`/books/${book.id}`);
});

test('acceptance check 6: stock falling from 5 to 2 and then to 1 brings one alert', async ({
  page,
  shop,
  customer,
}) => {
  const book = await shop.addBook({ title: 'Pikk rand', stockQty: 5 });
  await customer.call(addWish, { params: { bookId: book.id } });
  const setStock = async (qty: number) => {
    await shop.sql('update shop.books set stock_qty = $2 where id = $1', [book.id, qty]);
    await expect
      .poll(() => shop.sql('select from shop.alert_events where subject_id = $1', [book.id]))
      .toEqual([]);
  };

  await setStock(2);
  await setStock(1);
  await page.goto('/wishlist');
  await expect(page.getByRole('link', { name: /Pikk rand.*Only 1 left/ })).toBeVisible();
  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();

  await expect(page.getByRole('link', { name: /Only \d left/ })).toHaveText([/Only 2 left.*Pikk rand/]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a wish list is kept offline, narrowed to a store, and shared with a friend', async ({
  page,
  shop,
  customer,
  context,
  browser,
}) => {
  const [kept, dropped] = [await shop.addBook({ title: 'Hoitud' }), await shop.addBook({ title: 'Jäetud' })];
  const store = await shop.db.selectFrom('stores').select(['id', 'name']).executeTakeFirstOrThrow();
  await shop.db.insertInto('storeStock').values({ bookId: kept.id, storeId: store.id, qty: 1 }).execute();
  for (const { id } of [kept, dropped]) await customer.call(addWish, { params: { bookId: id } });
  await page.goto('/wishlist');

  await page.getByRole('button', { name: 'In this store' }).click();
  await page.getByRole('radio', { name: store.name }).click();
  await expect(page.getByRole('link')).toHaveText([/Hoitud/]);
  await page.getByRole('button', { name: 'All', exact: true }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Remove from wish list: Jäetud' }).click();
  await page.getByRole('button', { name: 'Set a price alert' }).click();
  await page.getByLabel('Alert me below (€)').fill('7,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Alert below €7.50' })).toBeFocused();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect
    .poll(async () => (await customer.call(getWishlist)).items, NEXT_LOOK)
    .toMatchObject([{ book: { id: kept.id }, alertBelowCents: 750 }]);

  await page.getByRole('button', { name: 'Gift link' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  const link = await page.getByText(/\/gifts\//).innerText();
  const friend = await browser.newPage({ locale: 'en-GB' });
  await friend.goto(link);
  await expect(friend.getByRole('heading', { name: 'Mari’s wish list' })).toBeVisible();
  await expect(friend.getByRole('link')).toHaveText([/Hoitud/]);

  await page.getByRole('button', { name: 'Turn off the link' }).click();
  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await friend.reload();
  await expect(friend.getByText('This page has ended, moved or never existed.')).toBeVisible();
  await friend.close();
});

test('the sandbox page plays the editor, and shows the push of a customer who has only a browser', async ({
  page,
  shop,
}) => {
  const [customer, book] = [
    await shop.signUp({ locale: 'en' }),
    await shop.addBook({ title: 'Liivakast', stockQty: 5 }),
  ];
  await customer.call(addWish, { params: { bookId: book.id } });
  await shop.sql(`insert into shop.reviews (book_id, stars, text) values ($1, 4, 'Waits for an editor')`, [
    book.id,
  ]);
  const row = (text: RegExp) => page.getByRole('listitem').filter({ hasText: text });

  await page.goto('/sandbox');
  await row(/Liivakast, €10/)
    .getByRole('button', { name: 'Lower the price' })
    .click();
  await expect(row(/Price dropped to €8\.00\s*Liivakast/)).toBeVisible();
  await row(/Liivakast, 5 left/)
    .getByRole('button', { name: 'Set to 2' })
    .click();
  await expect(row(/Only 2 left\s*Liivakast/)).toBeVisible();
  await row(/Waits for an editor/)
    .getByRole('button', { name: 'Publish' })
    .click();
  await expect(page.getByText('The review is published.')).toBeVisible();
});
