import type { Page } from '@playwright/test';

import { wordsShown } from '../packages/reader/test/page-driver';
import type { TestShop } from '../tests/support/test-shop';
import { expect, expectAccessible, test } from './support/fixtures';

async function anEnglishEbook(shop: TestShop) {
  const [book] = await shop.sql<{ id: string; title: string }>(
    `select id, title from shop.books where format = 'ebook' and language = 'en' order by popularity desc limit 1`,
  );
  return book!;
}

async function turnPage(page: Page): Promise<string> {
  await expect.poll(() => wordsShown(page)).not.toBe('');
  const before = await wordsShown(page);
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect.poll(async () => [before, ''].includes(await wordsShown(page))).toBe(false);
  return wordsShown(page);
}

async function buy(page: Page, choice: string) {
  await page
    .getByRole('button', { name: /^Buy e-book/ })
    .filter({ visible: true })
    .last()
    .click();
  await page.frameLocator('iframe[title="App store"]').getByRole('button', { name: choice }).click();
}

test('acceptance check 10: a bought e-book appears in Library and opens offline at the saved position', async ({
  page,
  context,
  shop,
  customer,
}) => {
  const { id, title } = await anEnglishEbook(shop);
  await page.goto(`/books/${id}`);
  await buy(page, 'Cancel');
  await buy(page, 'Confirm purchase');
  await expect(page.getByRole('button', { name: 'Read', exact: true })).toBeVisible();

  await page.goto('/library');
  const row = page.getByRole('link', { name: title });
  await expect(row).toContainText('Downloaded');
  await expectAccessible(page);
  await row.click();
  for (let turns = 0; turns < 3; turns++) await turnPage(page);
  await page.goBack();
  await expect(row).toContainText(/\d+%/);

  await row.click();
  const savedPage = await turnPage(page);
  await page.goBack();
  await context.setOffline(true);
  await row.click();
  await expect.poll(() => wordsShown(page)).toBe(savedPage);

  await page.goBack();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('link', { name: 'Continue reading' })).toContainText(title);

  const [purchase] = await shop.sql<{ key: string }>(
    'select transaction_key as key from shop.ebook_purchases where customer_id = $1',
    [customer.id],
  );
  await shop.standIns.appStore.refund(purchase!.key);
  await context.setOffline(false);
  await page.goto('/library');
  await expect(page.getByText('No e-books yet')).toBeVisible();
  await page.goto(`/read/${id}`);
  await expect(page.getByText('This book isn’t in your Library')).toBeVisible();
});

test('a guest reads the sample, signs in to buy, and carries on from the same page', async ({
  page,
  shop,
}) => {
  const [{ id }, mari] = await Promise.all([anEnglishEbook(shop), shop.signUp({ locale: 'en' })]);
  await page.goto(`/books/${id}`);
  await page.getByRole('button', { name: 'Sample' }).click();
  const end = page.getByText('That’s the end of the sample');
  // The sample is a title page and one page of text.
  const lastPage = await turnPage(page);
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(end).toBeVisible();

  await page
    .getByRole('button', { name: /^Buy e-book/ })
    .last()
    .click();
  await page.getByLabel('E-mail').fill(mari.email);
  await page.getByLabel('Password', { exact: true }).fill(mari.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.frameLocator('iframe[title="App store"]').getByRole('button', { name: 'Ask a parent' }).click();
  await expect(page.getByText('waiting for approval').last()).toBeVisible();

  await shop.standIns.appStore.approve(shop.standIns.appStore.transactions.at(-1)!.transactionId);
  await expect(page.getByText('of sample')).toBeHidden();
  await expect.poll(() => wordsShown(page)).toContain(lastPage.slice(0, 80));
  expect(await turnPage(page)).toContain('screwdriver');
});

test('outside a sandbox the web app sells no e-book, and still offers the sample', async ({ page, shop }) => {
  await page.route('/config.json', async (route) => {
    await route.fulfill({
      json: { ...(await (await route.fetch()).json()), sandbox: false, storeUrl: undefined },
    });
  });
  await page.goto(`/books/${(await anEnglishEbook(shop)).id}`);
  await expect(page.getByRole('button', { name: 'Sample' })).toBeVisible();
  await expect(page.getByText('E-books are sold in our phone app')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Buy e-book/ })).toBeHidden();
});
