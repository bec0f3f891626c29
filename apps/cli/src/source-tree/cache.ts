import { createHash } from 'node:crypto';
import {
  chmodSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  utimesSync,
} from 'node:fs';
import { join } from 'node:path';

import { packageRoot } from '@bookstore/sandbox/package-root';

const CACHE = join(packageRoot, 'node_modules', '.cache', 'bookstore');
const NOT_SOURCE = /^(node_modules|dist|generated|test|\..*|.*\.test\.tsx?)$/;
/** A few old builds stay, since a running shop may still be serving one. */
const BUILDS_KEPT = 4;

function filesUnder(path: string): string[] {
  const stats = statSync(join(packageRoot, path), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [path] : [];
  return readdirSync(join(packageRoot, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(`${path}/${name}`));
}

function fingerprint(sources: string[], variant: string): string {
  const hash = createHash('sha1').update(variant);
  for (const file of sources.flatMap(filesUnder))
    hash.update(file).update(readFileSync(join(packageRoot, file)));
  return hash.digest('hex').slice(0, 16);
}

function forgetOldBuilds(shelf: string): void {
  const builds = readdirSync(shelf)
    .filter((name) => !name.includes('.'))
    .map((name) => join(shelf, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);
  for (const build of builds.slice(BUILDS_KEPT)) rmSync(build, { recursive: true, force: true });
}

export interface Recipe {
  name: string;
  /** Files and folders, from the root of the checkout. */
  sources: string[];
  /** Anything else that the result depends on. */
  variant?: string;
  build: (folder: string) => Promise<unknown>;
}

/** The folder that a recipe builds. It is built again only when its sources change. */
export async function cachedBuild({ name, sources, variant = '', build }: Recipe): Promise<string> {
  const shelf = join(CACHE, name);
  const folder = join(shelf, fingerprint(sources, variant));
  if (existsSync(folder)) {
    utimesSync(folder, new Date(), new Date());
    return folder;
  }

  mkdirSync(shelf, { recursive: true });
  const workshop = mkdtempSync(`${folder}.`);
  try {
    chmodSync(workshop, 0o755);
    await build(workshop);
    // Another process may have built the same thing meanwhile.
    if (!existsSync(folder)) renameSync(workshop, folder);
  } finally {
    rmSync(workshop, { recursive: true, force: true });
  }
  forgetOldBuilds(shelf);
  return folder;
}
