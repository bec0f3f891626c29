import { join, resolve } from 'node:path';

import { settingsSchema } from '@bookstore/api/settings';
import { migrate } from '@bookstore/sandbox/database/migrate';
import { parseSettings } from '@bookstore/vendors/settings';
import { Option, type Command } from '@commander-js/extra-typings';

import { examine } from '../host/doctor';
import { webAppFolder } from '../installation';
import { writeSite, writeSupabaseProject } from '../site/bundle';
import { siteSettingsSchema } from '../site/site';
import { staffCommand } from '../staff-command';
import { openSandbox, runningSandbox } from '../target-shop';
import { parsePort } from '../terminal/arguments';
import { print } from '../terminal/output';

const migrateSettings = settingsSchema
  .pick({ DATABASE_URL: true, DATABASE_CA: true, CATALOGUE_DATABASE_URL: true })
  .partial({ CATALOGUE_DATABASE_URL: true });

/** Supabase's pooler wants the project's name after the role's. */
function cataloguePassword(url: string): string | undefined {
  const { username, password } = new URL(url);
  return /^shop_catalogue(\.|$)/.test(username) ? decodeURIComponent(password) : undefined;
}

export function addProductionCommands(program: Command): void {
  program
    .command('migrate')
    .description('bring the database at DATABASE_URL up to date')
    .action(async () => {
      const {
        DATABASE_URL,
        DATABASE_CA: ca,
        CATALOGUE_DATABASE_URL,
      } = parseSettings(migrateSettings, process.env);
      const applied = await migrate(
        { connectionString: DATABASE_URL, ssl: ca ? { ca } : undefined },
        CATALOGUE_DATABASE_URL && cataloguePassword(CATALOGUE_DATABASE_URL),
      );
      console.log([...applied.map((file) => `Applied ${file}`), 'The database is up to date.'].join('\n'));
    });

  program
    .command('serve')
    .description('run the API, its jobs and the web app, with settings from the environment')
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .addOption(
      new Option('--port <number>', 'the port to listen on').env('PORT').argParser(parsePort).default(8080),
    )
    .option('--no-jobs', 'leave the jobs to other servers')
    .option('--no-web', 'leave the web app to a static host')
    .option('--data <dir>', 'rehearse: be one more server of this running sandbox')
    .action(async ({ data, ...options }) => {
      const { serve } = await import('../host/serve');
      const sandbox = data === undefined ? undefined : await runningSandbox(resolve(data));
      await serve({ ...process.env, ...sandbox }, { ...options, allowSandbox: Boolean(sandbox) });
    });

  program
    .command('bundle')
    .description('write the Supabase project and the static web site, ready to deploy')
    .option('--out <dir>', 'where to write them', 'bookstore-bundle')
    .action(async ({ out }) => {
      const settings = parseSettings(siteSettingsSchema, process.env);
      await writeSupabaseProject(join(out, 'supabase'), settings);
      writeSite(join(out, 'site'), { ...settings, apiOrigin: settings.SUPABASE_URL }, await webAppFolder());
      console.log(`Wrote ${join(out, 'supabase')} and ${join(out, 'site')}.`);
      if (!settings.APPLE_TEAM_ID)
        console.log('APPLE_TEAM_ID is not set, so links will not open the iOS app.');
      if (!settings.ANDROID_CERT_SHA256)
        console.log('ANDROID_CERT_SHA256 is not set, so links will not open the Android app.');
    });

  staffCommand(program, 'doctor', 'check the settings, the database, Auth and each vendor').action(
    async (options) => {
      const sandbox = options.data === undefined ? undefined : await openSandbox(resolve(options.data));
      const findings = await examine({ ...process.env, ...sandbox?.settings }, Boolean(sandbox)).finally(
        sandbox?.close,
      );
      print(options, findings, () =>
        findings
          .map(({ name, fault }) => (fault ? `FAILED  ${name}: ${fault}` : `ok      ${name}`))
          .join('\n'),
      );
      if (findings.some(({ fault }) => fault)) process.exitCode = 1;
    },
  );
}
