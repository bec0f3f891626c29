import { readFileSync } from 'node:fs';

import { addWish } from '@bookstore/domain/api/wishlist';
import type { Page } from '@playwright/test';

import { startTestShop, type TestShop } from '../tests/support/test-shop';
import { expect, expectAccessible, test } from './support/fixtures';
import { signIn } from './support/session';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const type = (page: Page, label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);
const confirm = (page: Page, name: string) =>
  page
    .getByRole('dialog')
    .or(page.getByRole('alertdialog'))
    .last()
    .getByRole('button', { name, exact: true })
    .click();
const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function lastMail(shop: TestShop, email: string) {
  const find = () => shop.standIns.smtp.sent.findLast(({ to }) => to === email)?.text ?? '';
  await expect.poll(find).not.toBe('');
  return { code: /code: (\d+)/.exec(find())![1]!, link: /http\S+/.exec(find())![0] };
}

test('a guest’s heart waits through sign-up and e-mail confirmation', async ({ page }) => {
  const shop = await startTestShop({ confirmEmails: true });
  try {
    shop.serveApp(process.env.E2E_WEB_FOLDER!);
    const book = await shop.addBook({ title: 'Kevade' });
    await page.goto(`${shop.url}/books/${book.id}`);
    await press(page, 'Add to wish list: Kevade');
    await press(page, 'Create an account');
    await type(page, 'Display name', 'Liis');
    await type(page, 'E-mail', 'liis@example.com');
    await type(page, 'Password', 'short');
    await press(page, 'Create account');
    await expect(page.getByText(/Use 8 to 72 characters/)).toBeVisible();
    await expectAccessible(page);
    await type(page, 'Password', 'long enough now');
    await press(page, 'Create account');

    await type(page, 'Code', (await lastMail(shop, 'liis@example.com')).code);
    await press(page, 'Continue');
    await expect(page.getByRole('button', { name: 'Remove from wish list: Kevade' })).toBeVisible();
    await expect
      .poll(() =>
        shop.sql('select display_name, locale from shop.wish_items join shop.customers on id = customer_id'),
      )
      .toEqual([{ display_name: 'Liis', locale: 'en' }]);
  } finally {
    await page.goto('about:blank');
    await shop.close();
  }
});

for (const way of ['code', 'link'] as const) {
  test(`a forgotten password is reset by the e-mail’s ${way}`, async ({ page, shop }) => {
    const { email } = await shop.signUp();
    await page.goto('/sign-in');
    await type(page, 'E-mail', email);
    await press(page, 'Forgot your password?');
    await press(page, 'Send code');
    const mail = await lastMail(shop, email);
    if (way === 'link') {
      await page.goto(mail.link);
    } else {
      await type(page, 'Code', mail.code);
      await press(page, 'Continue');
    }
    await type(page, 'New password', 'a new password');
    await press(page, 'Save');
    await expect(page.getByText('Password changed')).toBeVisible();
    expect(page.url()).not.toContain('access_token');

    await page.evaluate(() => localStorage.clear());
    await signIn(page, { email, password: 'a new password' }, '/account');
    await expect(page.getByText(email)).toBeVisible();
  });
}

test('with Auth down, an expired session stays signed in, and is renewed once when it is back', async ({
  page,
  shop,
  customer,
}) => {
  const book = await shop.addBook({ title: 'Suvi' });
  await customer.call(addWish, { params: { bookId: book.id } });
  await page.goto('/wishlist');
  await expect(page.getByRole('link', { name: /Suvi/ })).toBeVisible();

  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('bookstore.session')!);
    localStorage.setItem(
      'bookstore.session',
      JSON.stringify({ ...session, expires_at: Math.floor(Date.now() / 1000) - 7200 }),
    );
  });
  await page.route('**/auth/v1/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await Promise.all([page.waitForResponse('**/auth/v1/token*'), page.reload()]);
  await expect(page.getByRole('link', { name: /Suvi/ })).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  const refreshes: string[] = [];
  page.on('request', (request) => request.url().includes('refresh_token') && refreshes.push(request.url()));
  await shop.sql('update shop.books set price_cents = 1111 where id = $1', [book.id]);
  await page.goto('/wishlist');
  await expect(page.getByRole('link', { name: /Suvi.*€11\.11/ })).toBeVisible();
  expect(refreshes).toHaveLength(1);
});

test('a customer changes their details, downloads their data and deletes the account', async ({
  page,
  shop,
  customer,
}) => {
  const ebook = await shop.addBook({ title: 'Sügis', format: 'ebook' });
  await shop.db.insertInto('entitlements').values({ customerId: customer.id, bookId: ebook.id }).execute();
  await page.goto('/account');
  await page.getByRole('switch', { name: 'New offers' }).check();
  await expectAccessible(page);
  await page.getByRole('link', { name: customer.email }).click();
  await type(page, 'Display name', 'Mari M.');
  await press(page, 'Save');
  await expect(page.getByText('Name saved')).toBeVisible();

  await press(page, 'Change password');
  await type(page, 'Current password', customer.password);
  await type(page, 'New password', 'another password');
  await press(page, 'Save password');
  await expect(page.getByText('Password changed')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8')).data).toMatchObject({
    customers: [{ display_name: 'Mari M.', notify_offers: true }],
    entitlements: [{ title: 'Sügis' }],
  });

  await page.getByRole('link', { name: 'Delete account' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'You will lose 1 e-book' })).toContainText('Sügis');
  await type(page, 'Password', customer.password);
  await press(page, 'Delete my account');
  await confirm(page, 'Delete');
  await expect(page.getByText('That password isn’t right.')).toBeVisible();
  await type(page, 'Password', 'another password');
  await press(page, 'Delete my account');
  await confirm(page, 'Delete');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect(await shop.sql('select from shop.customers where id = $1', [customer.id])).toEqual([]);
  expect(await storedText(page)).not.toMatch(new RegExp(`${customer.id}|${customer.email}|Sügis`));
});
