import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { syncReading } from '@bookstore/domain/api/reading';
import type { Page } from '@playwright/test';

import { makeEpub, paragraphs } from '../packages/reader/test/make-epub';
import { bookText, wordsShown } from '../packages/reader/test/page-driver';
import { ownBook } from '../tests/reading/own-book';
import type { Customer, TestShop } from '../tests/support/test-shop';
import { expect, expectAccessible, test } from './support/fixtures';
import { signIn } from './support/session';

test.use({ serviceWorkers: 'allow' });

async function ownNovel(shop: TestShop, customer: Customer): Promise<string> {
  const note = '<a epub:type="noteref" href="#n">1</a></p><aside id="n" hidden="">Vana parv.</aside>';
  const chapters = [
    `<p>Algus${note}${paragraphs(30)}`,
    paragraphs(30, 'Teine'),
    `<p>Allmaaraudtee</p>${paragraphs(9, 'Kolmas')}`,
  ];
  const path = join(shop.folder, `${customer.id}.epub`);
  writeFileSync(path, await makeEpub({ chapters }));
  return (await ownBook(shop, customer, 'Parv', path)).id;
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const expectWords = (page: Page, words: string) => expect.poll(() => wordsShown(page)).toContain(words);
const serverCopy = (customer: Customer) =>
  customer.call(syncReading, { body: { since: 0, positions: [], marks: [] } });

async function turn(page: Page): Promise<void> {
  const before = await wordsShown(page);
  await button(page, 'Next page').click();
  await expect.poll(() => wordsShown(page).catch(() => before)).not.toBe(before);
}

test('a book downloads once there is room, and reopens on the same page with no network and an expired token', async ({
  page,
  context,
  shop,
  customer,
}) => {
  await ownNovel(shop, customer);
  await page.goto('/library');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: shop.url, quotaSize: 1 });
  await page.getByRole('button', { name: /^Download.*Parv/ }).click();
  await expect(page.getByRole('alert')).toHaveText('Not enough space on this device');
  await browser.send('Storage.overrideQuotaForOrigin', { origin: shop.url });

  await page.getByRole('button', { name: /^Retry.*Parv/ }).click();
  await page.getByRole('button', { name: /^More.*Parv/ }).waitFor();
  await page.getByText('Parv', { exact: true }).first().click();
  await expectWords(page, 'Algus');
  for (let turns = 0; turns < 4; turns++) await turn(page);

  await context.setOffline(true);
  await turn(page);
  const words = await wordsShown(page);
  // The token lasts an hour.
  await page.clock.setSystemTime(Date.now() + 3 * 3600_000);
  await page.reload();
  await expect.poll(() => wordsShown(page)).toBe(words);

  await turn(page);
  const percent = Number(
    (
      await page
        .getByRole('main')
        .getByText(/^\d+%$/)
        .textContent()
    )?.replace('%', ''),
  );
  await context.setOffline(false);
  await expect
    .poll(async () => Math.floor(((await serverCopy(customer)).positions[0]?.progress ?? 0) * 100))
    .toBe(percent);
});

test('the controls search, jump back, show notes and restyle the book', async ({ page, shop, customer }) => {
  await page.goto(`/read/${await ownNovel(shop, customer)}`);
  await bookText(page).getByRole('link', { name: '1' }).click();
  await expect(page.getByRole('dialog')).toContainText('Vana parv.');
  await button(page, 'Close').click();
  await expectAccessible(page);

  await button(page, 'Search in the book').click();
  await page.getByRole('textbox').fill('raudtee');
  await page.getByRole('button', { name: /Allmaaraudtee/ }).click();
  await expectWords(page, 'Allmaaraudtee');
  await button(page, 'Back to 0%').click();
  await expectWords(page, 'Algus');

  await page.getByRole('slider').fill('0.6');
  await expectWords(page, 'Teine');
  await button(page, 'Appearance').click();
  await button(page, 'Larger text').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await expect(bookText(page)).toHaveCSS('font-size', '19px');
  await expectAccessible(page);
  await button(page, 'Close').click();

  const words = await wordsShown(page);
  await page.keyboard.press('ArrowRight');
  await expect.poll(() => wordsShown(page).catch(() => words)).not.toBe(words);
});

test('the button to the next chapter leaves the last lines of a scrolled one in sight', async ({
  page,
  shop,
  customer,
}) => {
  await page.goto(`/read/${await ownNovel(shop, customer)}`);
  await expectWords(page, 'Algus');
  await button(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Scroll' }).click();
  await button(page, 'Close').click();
  await expect(async () => {
    await bookText(page).evaluate((root) => scrollTo(0, root.scrollHeight));
    expect(await button(page, 'Next chapter').isVisible()).toBe(true);
  }).toPass();

  const lastLines = (await bookText(page).locator('#p30').boundingBox())!;
  expect(lastLines.y + lastLines.height).toBeLessThan((await button(page, 'Next chapter').boundingBox())!.y);
  await button(page, 'Next chapter').click();
  await expectWords(page, 'Teine 1:');
});

test.describe('in Russian, on a screen as narrow as large text makes it', () => {
  test.use({ locale: 'ru', viewport: { width: 228, height: 480 } });

  test('the footer shows the whole of the time left', async ({ page, shop }) => {
    const customer = await shop.signUp({ locale: 'ru' });
    await signIn(page, customer, `/read/${await ownNovel(shop, customer)}`);
    const timeLeft = page.getByText('до конца главы');
    await expect(timeLeft).toBeInViewport({ ratio: 1 });
    const hidden = timeLeft.evaluate((text) => [
      text.scrollWidth - text.clientWidth,
      text.scrollHeight - text.clientHeight,
    ]);
    expect(await hidden).toEqual([0, 0]);
  });
});

test('a highlight grows a piece at a time, however long it gets', async ({ page, shop, customer }) => {
  await page.goto(`/read/${await ownNovel(shop, customer)}`);
  await expectWords(page, 'Algus');
  for (const [paragraph, colour] of [
    ['#p1', 'Green'],
    ['#p3', 'Green'],
    ['#p4', 'Blue'],
    ['#p2', 'Green'],
  ] as const) {
    await bookText(page).locator(paragraph).selectText();
    await page.getByRole('radio', { name: colour }).click();
    await bookText(page).locator(`${paragraph} mark`).first().waitFor();
  }
  await button(page, 'Contents').click();
  await page.getByRole('radio', { name: 'Highlights' }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /Lõik/ })).toHaveText([
    /Lõik 1:.*Lõik 2:.*Lõik 3:/,
    /Lõik 4:/,
  ]);
});

test('two devices keep each other’s offline notes, and the one behind is offered the jump', async ({
  page: phone,
  browser,
  shop,
  customer,
}) => {
  const path = `/read/${await ownNovel(shop, customer)}`;
  await phone.goto(path);
  await expectWords(phone, 'Algus');
  await bookText(phone).locator('#p1').selectText();
  await phone.getByRole('radio', { name: 'Green' }).click();
  await expect.poll(async () => (await serverCopy(customer)).marks).toHaveLength(1);

  const tablet = await (await browser.newContext({ baseURL: shop.url })).newPage();
  await signIn(tablet, customer, path);
  for (const [device, note] of [
    [phone, 'From the phone'],
    [tablet, 'From the tablet'],
  ] as const) {
    await bookText(device).locator('mark').click();
    await device.context().setOffline(true);
    await device.getByRole('textbox', { name: 'Note' }).fill(note);
    await button(device, 'Done').click();
  }
  await button(tablet, 'Contents').click();
  await tablet.getByRole('button', { name: /^Peatükk 3/ }).click();
  await expectWords(tablet, 'Allmaaraudtee');
  await button(tablet, 'Bookmark this page').click();

  await tablet.context().setOffline(false);
  await expect.poll(async () => (await serverCopy(customer)).marks).toHaveLength(2);
  await phone.context().setOffline(false);
  await button(phone, 'Go there').click();
  await expectWords(phone, 'Allmaaraudtee');
  await expect(button(phone, 'Remove bookmark')).toBeVisible();
  await expect
    .poll(async () => (await serverCopy(customer)).marks.map(({ note }) => note))
    .toContain('From the tablet\n\nFrom the phone');
  await tablet.context().close();
});
