import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { checkSchema } from '@bookstore/api/database/schema-version';
import { errorsOnly } from '@bookstore/api/log';
import { readSettingsOnUse } from '@bookstore/api/settings';
import { openShop, type Shop } from '@bookstore/api/shop';
import { holdsShop } from '@bookstore/sandbox/data-folder';
import { migrationVersions } from '@bookstore/sandbox/database/migrate';
import { FolderInUse, holderOf, type SettingsRecord } from '@bookstore/sandbox/folder-lock';
import { Command } from '@commander-js/extra-typings';

import { defaultDataFolder } from './installation';

export type StaffOptions = {
  data?: string;
  json?: true;
};

/** Adds a command that takes `--data` and `--json`. Chain its arguments, options and action on the result. */
export function staffCommand(parent: Command, name: string, summary: string): Command<[], StaffOptions> {
  return parent
    .command(name)
    .description(summary)
    .option('--data <dir>', "a sandbox's data folder, running or stopped (otherwise DATABASE_URL)")
    .option('--json', 'print the result as JSON');
}

/** Adds a group's `list`, which also runs when the group is named alone. */
export function listCommand(group: Command, summary: string): Command<[], StaffOptions> {
  const list = staffCommand(new Command().copyInheritedSettings(group), 'list', `${summary} (the default)`);
  group.addCommand(list, { isDefault: true });
  // A mistyped command arrives here as an argument.
  return list.allowExcessArguments().hook('preAction', ({ args: [stray] }) => {
    if (stray) list.error(`error: unknown command '${stray}'; see "bookstore ${group.name()} --help"`);
  });
}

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
  { data }: StaffOptions,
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
