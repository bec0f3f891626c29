import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createCaller, type Caller } from '../support/caller';
import type { TestShop } from '../support/test-shop';

const MIGRATIONS = 'supabase/migrations';
export const RELEASES = 'tests/upgrade/releases';

/** What a version knew. Its rows are in the SQL file of the same name. */
export interface Release {
  /** Each file's digest, in order. */
  migrations: Record<string, string>;
  account: { email: string; password: string };
  /** What the API answered that account, by path. */
  replies: Record<string, object>;
}

export const migrationFiles = (): string[] => readdirSync(MIGRATIONS).sort();
export const readMigration = (file: string): string => readFileSync(join(MIGRATIONS, file), 'utf8');

export function digestsOf(files: string[]): Record<string, string> {
  const digest = (file: string) =>
    createHash('sha256').update(readMigration(file)).digest('hex').slice(0, 16);
  return Object.fromEntries(files.map((file) => [file, digest(file)]));
}

export function releasedVersions(): string[] {
  return readdirSync(RELEASES)
    .filter((file) => file.endsWith('.sql'))
    .map((file) => basename(file, '.sql'));
}

export function readRelease(version: string): Release & { rows: string } {
  const read = (extension: string) => readFileSync(join(RELEASES, `${version}.${extension}`), 'utf8');
  return { ...JSON.parse(read('json')), rows: read('sql') };
}

export async function signIn(shop: TestShop, account: Release['account']): Promise<Caller> {
  const response = await fetch(`${shop.url}/auth/v1/token?grant_type=password`, {
    method: 'POST',
    headers: { apikey: shop.api.settings.SUPABASE_PUBLISHABLE_KEY, 'content-type': 'application/json' },
    body: JSON.stringify(account),
  });
  if (!response.ok) throw new Error(`Sign-in answered ${response.status}: ${await response.text()}`);
  const { user, access_token: token } = await response.json();
  return createCaller(shop.apiUrl, shop.databaseUrl, { id: user.id, token });
}

/** Fields that follow the calendar, not the data. */
const PASSING = ['arrival', 'canWithdraw', 'holidays'];

export async function repliesTo(customer: Caller, paths: string[]): Promise<Release['replies']> {
  const replies: Release['replies'] = {};
  for (const path of paths) {
    const response = await customer.fetch(path);
    const body = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${body}`);
    replies[path] = JSON.parse(body, (key, value) => (PASSING.includes(key) ? undefined : value));
  }
  return replies;
}
