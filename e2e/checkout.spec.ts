import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function putInCart(page: Page, book: { id: string }) {
  await page.goto(`/books/${book.id}`);
  await button(page, /^Add to cart/).click();
  await button(page, 'Go to cart').click();
}

async function fill(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) await page.getByLabel(name, { exact: true }).fill(text);
}

async function payByCard(page: Page, number: string) {
  await fill(page, { 'Card number': number, 'Expiry date': '03/30', 'Security code': '737' });
  await button(page, /^Pay €/).click();
}

test('acceptance check 9: a guest finds a book, signs up, and pays for the one copy that is left', async ({
  page,
  shop,
}) => {
  const book = await shop.addBook({ title: 'Viimane eksemplar', priceCents: 1295, stockQty: 2 });
  await page.goto('/search');
  await page.getByRole('searchbox').fill('viimane eksemplar');
  await page.getByRole('link', { name: /Viimane eksemplar/ }).click();
  await button(page, 'Add to cart · €12.95').click();
  await button(page, 'Go to cart').click();
  await button(page, 'More: Viimane eksemplar').click();
  await expect(page.getByText('€25.90').first()).toBeVisible();

  await shop.db.updateTable('books').set({ stockQty: 1 }).where('id', '=', book.id).execute();
  await page.reload();
  await expect(page.getByText(/only 1 left, so the quantity is now 1 instead of 2/)).toBeVisible();
  await expect(button(page, 'More: Viimane eksemplar')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Choose a store').click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await button(page, 'Pay €12.95').click();
  await button(page, 'Create an account').click();
  const form = {
    'Display name': 'Mari',
    'E-mail': `${book.id}@example.com`,
    Password: 'correct horse battery',
  };
  for (const [name, text] of Object.entries(form)) await page.getByRole('textbox', { name }).fill(text);
  await button(page, 'Create account').click();

  await payByCard(page, '4111 1111 1111 1111');
  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Keep browsing').click();
  await expect(button(page, 'Cart')).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('link', { name: 'Orders' }).click();
  await expect(page.getByRole('link', { name: /Viimane eksemplar.*Paid/ })).toBeVisible();
});

test('a refused card keeps the cart, another pays for a locker, and cancelling brings a refund', async ({
  page,
  shop,
  customer,
}) => {
  const book = await shop.addBook({ priceCents: 2000 });
  await putInCart(page, book);
  await page.getByRole('radio', { name: /Omniva parcel locker/ }).click();
  await expect(page.getByText('€15.00 more, and delivery to a locker is free')).toBeVisible();
  await button(page, 'Choose a parcel locker').click();
  await fill(page, { 'Town, street or name': 'parnu aida' });
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /Pärnu Aida/ })
    .click();
  await fill(page, { 'Full name': 'Mari Maasikas', 'Mobile number': '600 1234' });
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter an Estonian mobile number/)).toBeVisible();
  await fill(page, { 'Mobile number': '5555 1234' });
  await button(page, 'Save').click();
  await button(page, 'Pay €22.99').click();

  await payByCard(page, '4000 0000 0000 0002');
  await expect(page.getByRole('alert')).toContainText('refused');
  await page.getByRole('link', { name: 'Back to the shop' }).click();
  await expect(page.getByRole('heading', { name: 'The payment didn’t go through' })).toBeVisible();
  await button(page, 'Back to cart').click();
  await button(page, 'Pay €22.99').click();
  await payByCard(page, '5555 5555 5555 4444');

  await button(page, 'View order').click();
  await expect(page.getByText('+372 5555 1234').last()).toBeVisible();
  await button(page, 'Cancel order').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(page.getByText('€22.99 refunded')).toBeVisible();
  await expectAccessible(page);
  expect(await customer.sql('select status from shop.orders')).toEqual([{ status: 'refunded' }]);
});

test('a courier order is paid though the page hangs, and can be withdrawn from after delivery', async ({
  page,
  shop,
  customer,
}) => {
  const book = await shop.addBook({ priceCents: 2000 });
  await putInCart(page, book);
  await page.getByRole('radio', { name: /Courier/ }).click();
  await button(page, 'Add the address').click();
  await fill(page, {
    'Full name': 'Mari Maasikas',
    Phone: '600 1234',
    'Street, house and flat': 'Pikk 12-4',
    Postcode: '10123',
    'Town or parish': 'Tallinn',
  });
  await button(page, 'Save').click();
  await button(page, 'Pay €24.99').click();
  await payByCard(page, '4000 0000 0000 3063');
  await expect(page.getByRole('status')).toContainText('Waiting for the bank');

  await page.goto('/cart');
  await expect(page.getByText('You have an unfinished payment')).toBeVisible();
  await shop.standIns.adyen.webhooks.release();
  await expect(page.getByText('Your cart is empty')).toBeVisible();

  const [{ id }] = (await customer.sql('select id from shop.orders')) as [{ id: string }];
  await shop.sql(`update shop.orders set status = 'shipped', tracking_code = 'CE123456789EE' where id = $1`, [
    id,
  ]);
  await shop.sql(`update shop.orders set status = 'delivered' where id = $1`, [id]);
  await button(page, 'View order').click();
  await expect(page.getByText('CE123456789EE')).toBeVisible();
  await button(page, 'Withdraw from the purchase').click();
  await button(page, 'Confirm withdrawal').click();
  await expect(page.getByText(/bring the books to any of our stores/)).toBeVisible();
  await expect
    .poll(() =>
      shop.standIns.smtp.sent.filter((mail) => mail.to === customer.email).map((mail) => mail.subject),
    )
    .toContainEqual(expect.stringContaining('We have received your withdrawal'));
});
