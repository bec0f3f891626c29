import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function findRoot(folder: string): string {
  if (existsSync(join(folder, 'supabase', 'migrations'))) return folder;
  if (dirname(folder) === folder) throw new Error('The installation is damaged: it has no migrations.');
  return findRoot(dirname(folder));
}

/** The checkout or the installed package. This code runs at another depth in each. */
export const packageRoot = findRoot(dirname(fileURLToPath(import.meta.url)));
