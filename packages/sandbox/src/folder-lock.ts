import { linkSync, mkdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';

import { readJson, writeJson } from './json-file';
import { isListening, listen } from './net/listen';

export type SettingsRecord = Record<string, string>;

interface Holder {
  pid: number;
  /** Open for as long as the holder lives. A pid alone may be a zombie's, or reused after a crash. */
  port: number;
  folder: string;
  /** Present once the holder offers its shop to other commands. */
  settings?: SettingsRecord;
}

export interface FolderLock {
  share: (settings: SettingsRecord) => void;
  release: () => void;
}

export class FolderInUse extends Error {}

const lockPath = (folder: string): string => join(folder, 'lock.json');

/** The live process that holds a data folder, if any. */
export async function holderOf(folder: string): Promise<Holder | undefined> {
  const holder = readJson<Holder>(lockPath(folder));
  // A copy of a running shop's folder carries the original's lock.
  const isOurs = holder && holder.folder === realpathSync(folder);
  return isOurs && (await isListening(holder.port)) ? holder : undefined;
}

export async function lockFolder(folder: string): Promise<FolderLock> {
  mkdirSync(folder, { recursive: true });
  const path = lockPath(folder);
  const inUse = new FolderInUse(`The data folder ${folder} is in use by another bookstore process.`);

  const previous = readJson<Holder>(path);
  if (await holderOf(folder)) throw inUse;
  if (previous && readJson<Holder>(path)?.port === previous.port) rmSync(path, { force: true });

  const beacon = createServer((socket) => socket.destroy()).unref();
  const holder: Holder = { pid: process.pid, port: await listen(beacon), folder: realpathSync(folder) };
  const draft = `${path}.${holder.port}`;
  writeJson(draft, holder);
  try {
    // Unlike a rename, a link fails when another process came first.
    linkSync(draft, path);
  } catch (error) {
    beacon.close();
    throw (error as NodeJS.ErrnoException).code === 'EEXIST' ? inUse : error;
  } finally {
    rmSync(draft);
  }

  return {
    share: (settings) => writeJson(path, { ...holder, settings }),
    release() {
      rmSync(path, { force: true });
      beacon.close();
    },
  };
}
