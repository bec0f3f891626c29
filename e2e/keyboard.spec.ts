import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const MOST_STOPS = 60;

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

async function tabTo(page: Page, control: Locator): Promise<void> {
  await control.waitFor();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus()); stops++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function press(page: Page, control: Locator, key = 'Enter'): Promise<void> {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

test('a book is found and ordered by keyboard alone', async ({ page, shop, customer: _ }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const book = await shop.addBook({ title: 'Klahvide laul' });
  const result = page.getByRole('link', { name: /Klahvide laul/ });

  await page.goto('/search');
  await tabTo(page, page.getByRole('searchbox'));
  await page.keyboard.type('klahvide laul');
  await press(page, result);
  await expect(page).toHaveURL(`/books/${book.id}`);

  await page.keyboard.press('Tab');
  await expect(button('Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(result).toBeFocused();

  await page.keyboard.press('Enter');
  await press(page, button(/^Add to cart/));
  await press(page, button('Go to cart'));
  await press(page, page.getByRole('radio', { name: /Store pickup/ }), 'Space');
  await press(page, button('Choose a store'));
  await press(page, page.getByRole('dialog').getByRole('radio').first(), 'Space');
  await press(page, button(/^Pay €/));
  await expect(page.getByLabel('Card number')).toBeVisible();
});

test('a link has its address, and opens in a new tab without leaving this one', async ({ page, context }) => {
  await page.goto('/sale');
  const link = page.getByRole('link').first();
  await expect(link).toHaveAttribute('href', /^\/books\/[\w-]+$/);

  const [tab] = await Promise.all([
    context.waitForEvent('page'),
    link.click({ modifiers: ['ControlOrMeta'] }),
  ]);
  await expect(tab).toHaveURL(/\/books\//);
  await expect(page).toHaveURL('/sale');
});
