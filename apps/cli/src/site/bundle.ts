import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { API_PATH } from '@bookstore/domain/hosting';
import { migrationVersions } from '@bookstore/sandbox/database/migrate';
import { packageRoot } from '@bookstore/sandbox/package-root';

import { edgeFunctionFolder } from '../installation';
import { CACHE_FOR_EVER, IMMUTABLE_FOLDERS, siteFiles, siteHeaders, type SiteSettings } from './site';

function write(path: string, content: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

/** A folder for the Supabase CLI: the migrations, the `api` function and the schedule that wakes its jobs. */
export async function writeSupabaseProject(
  folder: string,
  settings: Pick<SiteSettings, 'SUPABASE_URL' | 'SUPABASE_PUBLISHABLE_KEY'>,
): Promise<void> {
  const source = join(packageRoot, 'supabase');
  for (const name of ['migrations', 'templates', 'config.toml', 'before-restore.sql'])
    cpSync(join(source, name), join(folder, name), { recursive: true });

  const jobsUrl = `${settings.SUPABASE_URL}${API_PATH}/jobs/run`.replaceAll("'", "''");
  const schedule = readFileSync(join(source, 'schedule.sql'), 'utf8');
  write(
    join(folder, 'schedule.sql'),
    schedule.replace('{{JOBS_URL}}', () => jobsUrl),
  );

  const bundled = { migrations: migrationVersions(), publishableKey: settings.SUPABASE_PUBLISHABLE_KEY };
  const code = readFileSync(join(await edgeFunctionFolder(), 'index.js'), 'utf8');
  write(join(folder, 'functions', 'api', 'index.js'), `const BUNDLED = ${JSON.stringify(bundled)};\n${code}`);
}

/** The web app as static files. `_headers` and `_redirects` are in the form that Netlify reads. */
export function writeSite(folder: string, settings: SiteSettings, webFolder: string): void {
  cpSync(webFolder, folder, { recursive: true, filter: (path) => !path.endsWith('.gz') });
  for (const [path, content] of Object.entries(siteFiles(settings)))
    write(join(folder, path), JSON.stringify(content));

  const rules: [string, Record<string, string>][] = [
    ['/*', siteHeaders(settings, webFolder)],
    ['/.well-known/*', { 'Content-Type': 'application/json' }],
    ...IMMUTABLE_FOLDERS.map((path): [string, Record<string, string>] => [
      `${path}*`,
      { 'Cache-Control': CACHE_FOR_EVER },
    ]),
  ];
  const lines = rules.flatMap(([path, headers]) => [
    path,
    ...Object.entries(headers).map(([name, value]) => `  ${name}: ${value}`),
  ]);
  write(join(folder, '_headers'), `${lines.join('\n')}\n`);
  write(join(folder, '_redirects'), '/* /index.html 200\n');
}
