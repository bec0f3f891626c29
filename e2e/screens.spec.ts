import { expect, test } from './support/fixtures';
import { inEachLook } from './support/looks';
import { signIn } from './support/session';
import { planTour, registeredRoutes } from './support/tour';

inEachLook(({ locale, inspect }) => {
  test('every screen is accessible and fits the window', async ({ page, shop }) => {
    test.slow();
    const customer = await shop.signUp({ displayName: 'Mari', locale });
    await signIn(page, customer, '/config.json');
    const tour = await planTour(shop, customer, page);
    expect(Object.keys(tour).sort(), 'the routes visited').toEqual(registeredRoutes().sort());

    for (const [route, path] of Object.entries(tour)) {
      if (route === 'SignIn') await page.evaluate(() => localStorage.clear());
      await page.goto(path);
      await inspect(page, route);
      expect.soft(page.url().endsWith('/not-found'), `${route} is unknown`).toBe(route === 'NotFound');
    }
  });
});
