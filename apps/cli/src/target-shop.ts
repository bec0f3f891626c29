import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { checkSchema } from '@bookstore/api/database/schema-version';
import { errorsOnly } from '@bookstore/api/log';
import { readSettingsOnUse } from '@bookstore/api/settings';
import { openShop, type Shop } from '@bookstore/api/shop';
import { holdsShop } from '@bookstore/sandbox/data-folder';
import { migrationVersions } from '@bookstore/sandbox/database/migrate';
import { FolderInUse, holderOf, type SettingsRecord } from '@bookstore/sandbox/folder-lock';

import { defaultDataFolder } from './installation';

interface Target {
  settings: SettingsRecord;
  close?: () => Promise<void>;
}

export async function runningSandbox(folder: string): Promise<SettingsRecord> {
  const settings = (await holderOf(folder))?.settings;
  if (!settings) throw new Error(`No shop is running in ${folder}; run "bookstore start".`);
  return settings;
}

/** Joins a running sandbox, or starts a stopped one for as long as the command takes. */
export async function openSandbox(folder: string): Promise<Target> {
  for (;;) {
    const holder = await holderOf(folder);
    if (holder?.settings) return { settings: holder.settings };
    if (holder) {
      // A shop that is still starting, or another command that started it for itself.
      await sleep(100);
      continue;
    }
    if (!holdsShop(folder)) {
      throw new Error(`There is no shop in ${folder}; make one with "bookstore start", or set DATABASE_URL.`);
    }
    const { startSandbox } = await import('@bookstore/sandbox/sandbox');
    try {
      return await startSandbox({ folder, env: process.env });
    } catch (error) {
      if (!(error instanceof FolderInUse)) throw error;
    }
  }
}

/** Runs `work` on the shop that `--data` or DATABASE_URL names, or else on the default sandbox. */
export async function withShop<Result>(
  { data }: { data?: string },
  work: (shop: Shop) => Promise<Result>,
): Promise<Result> {
  const target: Target =
    data === undefined && process.env.DATABASE_URL
      ? { settings: {} }
      : await openSandbox(resolve(data ?? defaultDataFolder));
  try {
    const shop = openShop(readSettingsOnUse({ ...process.env, ...target.settings }), errorsOnly);
    return await checkSchema(shop.db, migrationVersions())
      .then(() => work(shop))
      .finally(shop.close);
  } finally {
    await target.close?.();
  }
}
