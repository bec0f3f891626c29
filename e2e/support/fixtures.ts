import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { startTestShop, type Customer, type TestShop } from '../../tests/support/test-shop';
import { signIn } from './session';

/** The browser logs each refusal and each request made offline, and the app is expected to meet both. */
const EXPECTED_FAILURE = /^Failed to load resource: (?!.*status of 500)/;

interface TestFixtures {
  /** A new customer, signed in on `page`. */
  customer: Customer;
  /** Console errors and uncaught exceptions. Any that is left here at the end fails the test. */
  browserErrors: string[];
}

export const test = base.extend<TestFixtures, { shop: TestShop }>({
  /** The small demo shop, shared by the tests of one worker, with its jobs running each second. */
  shop: [
    async ({ playwright: _ }, use) => {
      const shop = await startTestShop({ template: process.env.E2E_TEMPLATE, jobTimer: true });
      shop.serveApp(process.env.E2E_WEB_FOLDER!);
      await use(shop);
      await shop.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ shop }, use) => use(shop.url),

  browserErrors: [
    async ({ context, shop }, use) => {
      const errors: string[] = [];
      context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? thrown.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_FAILURE.test(message.text())) errors.push(message.text());
      });
      await use(errors);
      for (const vendor of Object.keys(shop.faults)) Reflect.deleteProperty(shop.faults, vendor);
      expect(errors, 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],

  async customer({ shop, page }, use) {
    const customer = await shop.signUp({ displayName: 'Mari', locale: 'en' });
    await signIn(page, customer);
    await use(customer);
  },
});

export { expect };

/** Checks the screen as it now stands against WCAG 2.2 AA. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect(found, 'accessibility violations').toEqual([]);
}
