import { randomBytes } from 'node:crypto';
import { existsSync, realpathSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { stopLeftoverPostgres } from './database/postgres';
import { readJson, writeJson } from './json-file';

interface Manifest {
  secrets: Record<'database' | 'jwt' | 'jobs' | 'publishableKey' | 'secretKey', string>;
  /** False until the first start has finished filling the shop. */
  isComplete: boolean;
}

export interface DataFolder {
  cluster: string;
  standIns: string;
  secrets: Manifest['secrets'];
  isNew: boolean;
  markComplete: () => void;
}

const manifestPath = (folder: string): string => join(folder, 'sandbox.json');

/** The word in it is how `bookstore serve` knows to refuse it. */
const secret = (): string => `sandbox_${randomBytes(24).toString('hex')}`;

export function holdsShop(folder: string): boolean {
  return readJson<Manifest>(manifestPath(folder))?.isComplete ?? false;
}

/** Readies a locked folder for a start. One whose first start was interrupted is begun again. */
export async function openDataFolder(folder: string): Promise<DataFolder> {
  const cluster = join(realpathSync(folder), 'postgres');
  const standIns = join(folder, 'stand-ins');
  const stored = readJson<Manifest>(manifestPath(folder));
  if (!stored && [cluster, standIns].some(existsSync)) {
    throw new Error(`${folder} holds other data; choose another folder with --data.`);
  }
  await stopLeftoverPostgres(cluster);

  const secrets = stored?.secrets ?? {
    database: secret(),
    jwt: secret(),
    jobs: secret(),
    publishableKey: `sb_publishable_${secret()}`,
    secretKey: `sb_secret_${secret()}`,
  };
  const save = (isComplete: boolean): void => writeJson(manifestPath(folder), { secrets, isComplete });
  const isNew = !stored?.isComplete;
  if (isNew) {
    save(false);
    for (const path of [cluster, standIns]) rmSync(path, { recursive: true, force: true });
  }
  return { cluster, standIns, secrets, isNew, markComplete: () => save(true) };
}
