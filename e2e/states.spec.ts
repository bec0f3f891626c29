import { expect, test } from './support/fixtures';
import { inEachLook } from './support/looks';
import { signIn } from './support/session';
import { settled } from './support/tour';

/** One of each way to show a state: a bare screen, a list, and a part of a screen. */
const SCREENS = { Wishlist: '/wishlist', Orders: '/orders', Account: '/account' };

inEachLook(({ locale, inspect }) => {
  test('a failure can be retried, and leads to a screen that says it is empty', async ({ page, shop }) => {
    await signIn(page, await shop.signUp({ locale }), '/config.json');
    for (const [name, path] of Object.entries(SCREENS)) {
      await page.route('**/api/**', (route) =>
        route.fulfill({
          status: 429,
          json: { type: 'about:blank', title: 'Too many requests', status: 429, code: 'too_many_requests' },
        }),
      );
      await page.goto(path);
      const retry = page.getByRole('button', { name: /Try again|Proovi uuesti|Повторить/ });
      await retry.waitFor();
      await inspect(page, `failed-${name}`);

      await page.unroute('**/api/**');
      await retry.click();
      await expect(retry).toBeHidden();
      await inspect(page, `empty-${name}`);
    }
  });
});

test.describe('with the offline worker', () => {
  test.use({ serviceWorkers: 'allow' });

  inEachLook(({ inspect }) => {
    test('the app starts offline, with what it last saw', async ({ page, context }) => {
      await page.goto('/');
      await settled(page);
      const firstBook = page.getByRole('link', { name: '€' }).first();
      const address = await firstBook.getAttribute('href');
      await page.evaluate(() => navigator.serviceWorker.ready);

      await context.setOffline(true);
      await page.reload();
      await expect(page.getByRole('status')).toHaveText(/Offline|Ühendus puudub|Нет сети/);
      await expect(firstBook).toHaveAttribute('href', address!);
      await inspect(page, 'offline-Home');

      await page.goto('/stores');
      await page.getByRole('heading', { level: 2 }).waitFor();
      await inspect(page, 'offline-Stores');
    });
  });
});
