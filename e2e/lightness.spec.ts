import { expect, test } from './support/fixtures';

test('Home and Sale ask once each, and the map is fetched only when it opens', async ({ page }) => {
  const asked: string[] = [];
  const scripts: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    asked.push(...(/\/api(\/.*)/.exec(pathname)?.slice(1) ?? []));
    scripts.push(...(/\/_expo\/.*\/(\w+)-\w+\.js$/.exec(pathname)?.slice(1) ?? []));
  });

  await page.goto('/');
  await expect(page.getByRole('heading', { level: 3 }).first()).toBeAttached();
  await expect(page.getByRole('button', { name: /^Add to wish list/ }).first()).toBeVisible();
  await page.getByRole('button', { name: 'Sale', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Sale' })).toBeVisible();
  await expect(page.getByRole('link', { name: '€' }).first()).toBeVisible();
  expect(asked).toEqual(['/home', '/sale']);
  expect(scripts).toEqual(['index']);

  await page.goto('/stores');
  await expect.poll(() => scripts).toContain('PinMap');
});
