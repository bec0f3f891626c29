import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';

async function submitReview(page: Page, bookId: string, text: string): Promise<void> {
  await page.goto(`/books/${bookId}`);
  await page.getByRole('button', { name: 'Write review' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
  await page.getByRole('button', { name: 'Submit review' }).click();
}

test('acceptance check 7: a review is pending, for its author only, until it is published and counts', async ({
  page,
  shop,
  customer,
  browser,
}) => {
  const text = 'A fine, warm story!!';
  const book = await shop.addBook();
  await shop.sql(
    `insert into shop.reviews (book_id, stars, text, status) values ($1, 5, 'An earlier review', 'published')`,
    [book.id],
  );

  await submitReview(page, book.id, text);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect(
    await shop.sql('select stars, text from shop.reviews where customer_id = $1', [customer.id]),
  ).toEqual([{ stars: 4, text }]);

  const guest = await browser.newPage({ locale: 'en-GB' });
  await guest.goto(page.url());
  await expect(guest.getByText('An earlier review')).toBeVisible();
  await expect(guest.getByText(text)).toBeHidden();

  await shop.sql(`update shop.reviews set status = 'published' where customer_id = $1`, [customer.id]);
  for (const viewer of [guest, page]) {
    await viewer.reload();
    await expect(viewer.getByText(text)).toBeVisible();
    await expect(viewer.getByRole('img', { name: '4.5 out of 5 stars' }).first()).toBeVisible();
    await expect(viewer.getByText('Pending', { exact: true })).toBeHidden();
  }
  await expectAccessible(page);
  await guest.close();
});

test('acceptance check 8: a review of five characters is blocked with a length message', async ({
  page,
  shop,
  customer,
}) => {
  await submitReview(page, (await shop.addBook()).id, 'Great');
  await expect(page.getByText('Write at least 10 characters.')).toBeVisible();
  await expectAccessible(page);
  expect(await shop.sql('select from shop.reviews where customer_id = $1', [customer.id])).toEqual([]);
});

test('acceptance check 12: a guest’s feedback is thanked for, and stored with no user', async ({
  page,
  shop,
}) => {
  const text = 'The Tartu store has the kindest staff I have met!!';
  await page.goto('/account');
  await page.getByRole('link', { name: 'Feedback' }).click();
  await page.getByRole('radio', { name: 'The shop' }).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await expect(page.getByText('50 / 2,000')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  expect(await shop.sql('select customer_id, topic from shop.feedback where text = $1', [text])).toEqual([
    { customer_id: null, topic: 'shop' },
  ]);
});
