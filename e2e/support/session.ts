import type { Page } from '@playwright/test';

/** Signs in through the app's own form, which must be in English, and ends on `path`. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }, path = '/') {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: /e-?mail/i }).fill(email);
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await passwordField.waitFor({ state: 'hidden' });
  await page.goto(path);
}
