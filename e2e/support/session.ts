import type { Page } from '@playwright/test';

/** Gives the browser a real session, stored as the app's sign-in form leaves it, and opens `path`. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  path = '/',
) {
  const { publishableKey } = await (await page.goto('/config.json'))!.json();
  const response = await page.request.post('/auth/v1/token?grant_type=password', {
    headers: { apikey: publishableKey },
    data: { email, password },
    failOnStatusCode: true,
  });
  const session = await response.json();
  const stored = {
    'bookstore.session': session,
    'device\\account': { version: 1, value: { id: session.user.id, email } },
  };
  await page.evaluate((items) => {
    for (const [key, value] of Object.entries(items)) localStorage.setItem(key, JSON.stringify(value));
  }, stored);
  await page.goto(path);
}
