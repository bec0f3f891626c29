import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from './fixtures';
import { settled } from './tour';

/** A folder. When it is set, every look is walked, and a picture of each stop is saved there. */
const { SCREENSHOTS } = process.env;

/** What the browser says of its own software WebGL, of the reader's frame, and of the test's blocked worker. */
const BROWSERS_OWN = /GL Driver Message|can escape its sandboxing|blocked by Playwright/;

const looks = [
  { name: 'phone', locale: 'en', colorScheme: 'light', width: 390, largeText: false },
  { name: 'narrow', locale: 'et', colorScheme: 'dark', width: 320, largeText: false },
  { name: 'large-text', locale: 'ru', colorScheme: 'light', width: 320, largeText: true },
  { name: 'desktop', locale: 'en', colorScheme: 'light', width: 1280, largeText: false },
] as const;

/** react-native-web always says that text is at 100%, and some layouts ask. */
async function reportLargeText(page: Page): Promise<void> {
  await page.context().route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
}

/** What a phone set to 200% does. Covers and tabs' titles keep their size, and other headers stop at 130%. */
function enlargeText(): void {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden=true] *, [data-enlarged])'),
  ];
  const sizes = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const isHeader = text.matches('[role=dialog] h2') || text.getBoundingClientRect().top < 44;
    // A phone shrinks a tab's label until it fits.
    const isKept = text.matches('[role=tab] *') || (isHeader && fontSize === '30px');
    const scale = isKept ? 1 : isHeader ? 1.3 : 2;
    return { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
  });
  texts.forEach((text, index) => {
    Object.assign(text.style, sizes[index]);
    text.dataset.enlarged = '';
  });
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

interface Look {
  locale: (typeof looks)[number]['locale'];
  /** Waits for the screen, and checks that it is accessible and fits the window. */
  inspect: (page: Page, stop: string) => Promise<void>;
}

/** Declares the tests for the phone's look, or with `SCREENSHOTS` for each. */
export function inEachLook(declare: (look: Look) => void): void {
  for (const { name, locale, colorScheme, width, largeText } of SCREENSHOTS ? looks : looks.slice(0, 1)) {
    test.describe(name, () => {
      test.use({ locale, colorScheme, viewport: { width, height: 844 } });
      test.beforeEach(async ({ page, browserErrors }) => {
        page.on('console', (message) => {
          if (message.type() === 'warning' && !BROWSERS_OWN.test(message.text()))
            browserErrors.push(message.text());
        });
        if (largeText) await reportLargeText(page);
      });

      async function inspect(page: Page, stop: string): Promise<void> {
        await settled(page);
        await expect.soft(expectAccessible(page), stop).resolves.toBeUndefined();
        if (largeText) await page.evaluate(enlargeText);
        expect.soft(await overflowing(page), `what overflows on ${stop}`).toEqual([]);
        if (SCREENSHOTS) await page.screenshot({ path: join(SCREENSHOTS, name, `${stop}.png`) });
      }
      declare({ locale, inspect });
    });
  }
}
