import { dirname } from 'node:path';

import { findUpSync } from 'find-up-simple';

const migrations = findUpSync('supabase/migrations', {
  cwd: new URL('.', import.meta.url),
  type: 'directory',
});
if (!migrations) throw new Error('The installation is damaged: it has no migrations.');

/** The checkout or the installed package. This code runs at another depth in each. */
export const packageRoot = dirname(dirname(migrations));
