import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, test } from './support/fixtures';
import { settled } from './support/tour';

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

/** Opens a dialog, checks that Tab cannot leave it, and that Escape gives the focus back. */
async function visitDialog(page: Page, opener: Locator): Promise<void> {
  const dialog = page.getByRole('dialog');
  await press(page, opener);
  await expect(dialog.locator(':focus')).toHaveCount(1);
  await expectAccessible(page);
  for (const key of ['Shift+Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(dialog.locator(':is(button, a, input, [tabindex="0"]):focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(opener).toBeFocused();
}

test('a book is found and paid for by keyboard alone', async ({ page, shop, customer: _ }) => {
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
  await tabTo(page, page.getByLabel('Card number'));
  await page.keyboard.type('4111111111111111');
  await tabTo(page, page.getByLabel('Expiry date'));
  await page.keyboard.type('03/30');
  await tabTo(page, page.getByLabel('Security code'));
  await page.keyboard.type('737\n');
  await press(page, button('View order'));
  await expect(page.getByText('Payment received')).toBeVisible();
});

for (const path of ['/sale', '/bestsellers', '/new-releases', '/genres/fiction', '/search?q=a']) {
  test(`Tab meets each book of ${path} in turn, as soon as its row is drawn`, async ({ page }) => {
    const reply = page.waitForResponse(new RegExp(`/api${path.split('?')[0]}`));
    await page.goto(path);
    const { items } = (await (await reply).json()) as { items: { id: string }[] };
    const [first, ...rest] = items.map(({ id }) => `[data-testid=list-row] a[href="/books/${id}"]`);
    // More than are drawn at once, so rows are recycled.
    expect(rest.length).toBeGreaterThan(15);

    await tabTo(page, page.locator(first!));
    for (const link of rest) {
      await page.waitForFunction((link) => document.querySelector(link), link);
      // Past the heart.
      await page.keyboard.press('Tab');
      await page.keyboard.press('Tab');
      expect(await page.evaluate((link) => document.activeElement?.matches(link), link), link).toBe(true);
    }
  });
}

test('the tabs come before a list that has no end', async ({ page }) => {
  await page.goto('/search');
  await tabTo(page, page.getByRole('searchbox'));
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('tab', { name: 'Account' })).toBeFocused();
});

test('Undo comes to the keyboard, waits for it, and gives the focus back', async ({ page, customer: _ }) => {
  const undo = page.getByRole('button', { name: 'Undo' });
  const heart = page.getByRole('button', { name: /wish list/ }).first();
  await page.clock.install();
  await page.goto('/sale');
  await settled(page);

  await press(page, heart);
  await expect(heart).toHaveAccessibleName(/^Remove/);
  await page.keyboard.press('Enter');
  await expect(undo).toBeFocused();
  await page.clock.fastForward(60_000);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(heart).toHaveAccessibleName(/^Remove/);
  await expect(heart).toBeFocused();

  await page.keyboard.press('Space');
  await expect(undo).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(heart).toHaveAccessibleName(/^Add/);
  await expect(heart).toBeFocused();
});

test('Undo leaves a mouse’s focus alone, and goes after its next click', async ({ page, customer: _ }) => {
  const undo = page.getByRole('button', { name: 'Undo' });
  const heart = page.getByRole('button', { name: /wish list/ }).first();
  await page.clock.install();
  await page.goto('/sale');
  await heart.click();
  await expect(heart).toHaveAccessibleName(/^Remove/);
  await heart.click();
  await page.clock.fastForward(60_000);
  await expect(undo).toBeVisible();
  await expect(heart).toBeFocused();

  await page.getByRole('heading', { name: 'Sale' }).click();
  await page.clock.fastForward(7000);
  await expect(undo).toBeHidden();
});

test('a guest signs in, reviews a book and changes a setting by keyboard alone', async ({ page, shop }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const [customer, book] = [await shop.signUp({ locale: 'en' }), await shop.addBook()];

  await page.goto(`/books/${book.id}`);
  await press(page, button('Write review'));
  await tabTo(page, page.getByLabel('E-mail'));
  await page.keyboard.type(`${customer.email}\n`);
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type(`${customer.password}\n`);
  await press(page, page.getByRole('radio', { name: '1 star' }), 'ArrowLeft');
  await page.keyboard.press('Space');
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeChecked();
  await tabTo(page, page.getByRole('textbox', { name: 'Your review' }));
  await page.keyboard.type('Read without a mouse.');
  await visitDialog(page, page.getByRole('main').getByRole('button', { name: 'Close' }));
  await press(page, button('Submit review'));
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await press(page, page.getByRole('tab', { name: 'Account' }));
  await press(page, page.getByRole('switch', { name: 'New offers' }), 'Space');
  await expect(page.getByRole('switch', { name: 'New offers' })).toBeChecked();
  await visitDialog(page, button(/^Languages I read/));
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

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('link', { name: 'Stores' })).toHaveAttribute('href', '/stores');
  await expect(page.getByRole('link', { name: 'Call us' })).toHaveAttribute('href', 'tel:+3726000000');
});
