import { expect, test } from './support/fixtures';

// A worker would answer in place of the routes below.
test.use({ serviceWorkers: 'block' });

test("a return visit shows the last Home before the app's script has run, and never another account's", async ({
  page,
  customer: _,
}) => {
  const splash = page.locator('#splash');
  const isKept = () => page.evaluate(() => localStorage.getItem('splash') !== null);
  const book = page.getByRole('link', { name: '€' }).first();
  await expect(book).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const [words, place] = [await book.textContent(), await book.boundingBox()];
  await expect.poll(isKept).toBe(true);

  async function visitWithoutApp(path: string) {
    await page.route('**/_expo/**', (route) => route.abort(), { times: 1 });
    await page.goto(path);
  }
  await visitWithoutApp('/');
  const picture = splash.locator('a', { hasText: '€' }).first();
  await expect(picture).toHaveText(words!);
  await expect.poll(() => picture.boundingBox()).toEqual(place);

  await page.emulateMedia({ colorScheme: 'dark' });
  await visitWithoutApp('/');
  await expect(splash).not.toBeAttached();
  await page.emulateMedia({ colorScheme: 'light' });
  await visitWithoutApp('/sale');
  await expect(splash).not.toBeAttached();

  await page.goto('/');
  await expect(book).toBeVisible();
  await expect(splash).not.toBeAttached();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(isKept).toBe(false);
});
