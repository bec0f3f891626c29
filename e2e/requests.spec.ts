import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { planTour, settled } from './support/tour';

const ID = /[0-9a-f-]{36}/;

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

  const asked: string[] = [];
  page.on('request', (request) => {
    const path = /\/api(\/[^?]*)/.exec(request.url())?.[1];
    // The top of the inbox is polled, whichever screen is open.
    if (path && !request.url().endsWith('/alerts?limit=10')) asked.push(path.replace(ID, ':id'));
  });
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
