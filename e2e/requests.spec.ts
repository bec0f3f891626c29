import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { demoBook, planTour, settled } from './support/tour';

const ID = /[0-9a-f-]{36}/;

/** Fills with the API's paths as they are asked for. */
function recordRequests(page: Page): string[] {
  const asked: string[] = [];
  page.on('request', (request) => {
    const path = /\/api(\/[^?]*)/.exec(request.url())?.[1];
    // The top of the inbox is polled, whichever screen is open.
    if (path && !request.url().endsWith('/alerts?limit=10')) asked.push(path.replace(ID, ':id'));
  });
  return asked;
}

test('a signed-in customer’s screens ask for one thing each, however old the rest has grown', async ({
  page,
  shop,
  customer,
}) => {
  const link = (name: string | RegExp) => page.getByRole('link', { name }).first();
  const button = (name: string | RegExp) => page.getByRole('button', { name }).first();
  const tab = (name: string) => page.getByRole('tab', { name });
  const tour = await planTour(shop, customer, page);
  await page.clock.install();
  await page.goto(tour.Book, { waitUntil: 'networkidle' });

  const asked = recordRequests(page);
  async function expectOnly(control: Locator, ...paths: string[]): Promise<void> {
    await page.clock.fastForward(60_000);
    await control.click();
    await expect.poll(() => asked.length).toBeGreaterThanOrEqual(paths.length);
    await settled(page);
    expect.soft(asked.splice(0), page.url()).toEqual(paths);
  }

  await expectOnly(link('On the shelf'), '/stores');
  await expectOnly(button('Back'), '/books/:id');
  await expectOnly(button('All reviews'), '/books/:id/reviews');
  await expectOnly(button('Write review'));
  await expectOnly(button('Close'));
  await expectOnly(tab('Wish list'), '/wishlist');
  await expectOnly(button(/^Cart/), '/cart/quote');
  await expectOnly(button('Back'), '/wishlist');
  await expectOnly(tab('Discover'), '/discover');
  await expectOnly(button('Recommend'), '/recommendations');
  await expectOnly(tab('Account'));
  await expectOnly(link(customer.email));
  await expectOnly(button('Back'));
  await expectOnly(link('Orders'), '/orders');
  await expectOnly(link('Talvine valgus'), '/orders/:id');
});

test('a link to a book’s reviews, or to writing one, adds one request to those of any start', async ({
  page,
  shop,
  customer: _,
}) => {
  const { id } = await demoBook(shop, `title = 'Kevade' and format = 'print'`);
  const asked = recordRequests(page);
  async function askedAt(path: string): Promise<string[]> {
    await page.goto('about:blank');
    asked.length = 0;
    await page.goto(path, { waitUntil: 'networkidle' });
    await settled(page);
    return [...asked].sort();
  }

  // An account's first start also tells the shop its language.
  await askedAt('/feedback');
  const atAnyStart = await askedAt('/feedback');
  expect(await askedAt(`/books/${id}/reviews`)).toEqual([...atAnyStart, '/books/:id/reviews'].sort());
  expect(await askedAt(`/books/${id}/review`)).toEqual([...atAnyStart, '/books/:id'].sort());
});
