import { expect, expectAccessible, test } from './support/fixtures';

test('a reader searches, narrows, follows an author and a series, and finds the search again', async ({
  page,
}) => {
  const box = page.getByRole('searchbox');
  const book = (name: RegExp) => page.getByRole('link', { name });

  await page.goto('/search');
  await box.pressSequentially('dostojevsky');
  await expect(book(/Фёдор Достоевский/).first()).toBeVisible();
  await expect(book(/Fjodor Dostojevski/).first()).toBeVisible();
  await expect(page).toHaveURL('/search?q=dostojevsky');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Finnish' }).click();
  await expect(page.getByText('Your filters hide every match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await page.getByRole('button', { name: 'Фёдор Достоевский', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Фёдор Достоевский' })).toBeVisible();
  await expect(book(/Преступление и наказание/)).toHaveCount(1);
  await page.goBack();

  await box.fill('tode ja oigsu');
  await expect(page.getByText('Showing results for “tõde ja õigus”')).toBeVisible();
  await page.getByRole('button', { name: 'Series: Tõde ja õigus' }).click();
  await expect(book(/Tammsaare/).first()).toContainText('Book 1');
  await page.goBack();

  await page.getByRole('button', { name: 'Clear the search' }).click();
  await page.getByRole('button', { name: 'dostojevsky' }).click();
  await expect(box).toHaveValue('dostojevsky');
  await expect(page).toHaveURL('/search?q=dostojevsky');
  await page.reload();
  await expect(box).toHaveValue('dostojevsky');
});

test('results go on as the reader scrolls', async ({ page }) => {
  await page.goto('/search?q=a');
  const nextPage = page.waitForResponse((response) => /\/search\?.*cursor=/.test(response.url()));
  await page.getByRole('link', { name: /€/ }).first().hover();
  await page.mouse.wheel(0, 3000);
  const { items } = await (await nextPage).json();

  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(page.getByRole('link', { name: items.at(-1).title }).first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
