import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';
import { signIn } from './support/session';
import { planTour, registeredRoutes, settled } from './support/tour';

/** A folder. When it is set, every look is walked, and a picture of each screen is saved there. */
const { SCREENSHOTS } = process.env;

const looks = [
  { name: 'phone', locale: 'en', colorScheme: 'light', width: 390, largeText: false },
  { name: 'narrow', locale: 'et', colorScheme: 'dark', width: 320, largeText: false },
  { name: 'large-text', locale: 'ru', colorScheme: 'light', width: 390, largeText: true },
  { name: 'desktop', locale: 'en', colorScheme: 'light', width: 1280, largeText: false },
] as const;

/** react-native-web always says that text is at 100%, and some layouts ask. */
async function reportLargeText(page: Page): Promise<void> {
  await page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
}

/** What a phone set to 200% does. Covers keep their size, and headers and tabs stop at 130%. */
function enlargeText(): void {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden=true] *)')];
  const sizes = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const isCapped = text.matches('[role=tab] *') || text.getBoundingClientRect().top < 44;
    const scale = isCapped ? 1.3 : 2;
    return { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
  });
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}

/** Text and controls that cross a side of the window, other than on a shelf that scrolls sideways. */
function overflowing(page: Page): Promise<string[]> {
  return page.locator(':is([dir=auto], button, input):not([aria-hidden=true] *):visible').evaluateAll((all) =>
    all
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        if (left > -1 && right < document.documentElement.clientWidth + 1) return false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement)
          if (getComputedStyle(parent).overflowX === 'auto') return false;
        return true;
      })
      .map((element) => element.textContent || element.outerHTML),
  );
}

for (const { name, locale, colorScheme, width, largeText } of SCREENSHOTS ? looks : looks.slice(0, 1)) {
  test.describe(name, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 844 } });

    test('every screen is accessible and fits the window', async ({ page, shop }) => {
      test.slow();
      if (largeText) await reportLargeText(page);
      const customer = await shop.signUp({ displayName: 'Mari', locale });
      await signIn(page, customer, '/config.json');
      const tour = await planTour(shop, customer, page);
      expect(Object.keys(tour).sort(), 'the routes visited').toEqual(registeredRoutes().sort());

      for (const [index, [route, path]] of Object.entries(tour).entries()) {
        if (route === 'SignIn') await page.evaluate(() => localStorage.clear());
        await page.goto(path);
        await settled(page);
        if (largeText) await page.evaluate(enlargeText);
        expect.soft(page.url().endsWith('/not-found'), `${route} is unknown`).toBe(route === 'NotFound');
        await expect.soft(expectAccessible(page), route).resolves.toBeUndefined();
        expect.soft(await overflowing(page), `what overflows on ${route}`).toEqual([]);
        const file = `${String(index + 1).padStart(2, '0')}-${route}.png`;
        if (SCREENSHOTS) await page.screenshot({ path: join(SCREENSHOTS, name, file) });
      }
    });
  });
}
