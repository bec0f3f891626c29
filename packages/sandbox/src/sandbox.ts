import pg from 'pg';

import { openAuth } from './auth';
import { openDataFolder } from './data-folder';
import { migrate } from './database/migrate';
import { createPlatformRoles, grantAuthSchema } from './database/platform';
import { createCluster, startPostgres, SUPERUSER } from './database/postgres';
import type { SeedOptions } from './demo/seed';
import { lockFolder, type SettingsRecord } from './folder-lock';
import { startGateway, type Gateway } from './gateway';
import { LOOPBACK } from './net/listen';
import { unlessOffline } from './page/offline';
import { sandboxPage } from './page/page';
import type { StandIns } from './stand-ins/registry';
import type { StandIn } from './stand-ins/stand-in';
import { STAND_INS_PATH, startStandIns, type Faults } from './stand-ins/start';
import { moveCovers } from './stand-ins/storage/move-covers';

export interface SandboxOptions {
  folder: string;
  /** A free one by default. */
  port?: number;
  /** What a new folder's shop is filled with. Without it, the shop has its tables and no more. */
  demo?: Pick<SeedOptions, 'size' | 'onProgress'>;
  /** A vendor that has any of its settings here is used for real, in place of its stand-in. */
  env?: Record<string, string | undefined>;
  /** For data that is thrown away: faster, and not safe from a crash. */
  disposable?: boolean;
  confirmEmails?: boolean;
}

/** Everything that the API needs around it. The caller mounts the API and the app on `gateway`. */
export interface Sandbox {
  url: string;
  databaseUrl: string;
  superuserUrl: string;
  /** A small pool of the owner's. */
  pool: pg.Pool;
  /** The environment that an API process needs to run here. */
  settings: SettingsRecord;
  gateway: Gateway;
  standIns: StandIns;
  /** Assign to make a vendor fail: `faults.adyen = { kind: 'down' }`. */
  faults: Faults;
  /** Lets `bookstore --data` commands work on this running shop. */
  share: (settings: SettingsRecord) => void;
  restartDatabase: () => Promise<void>;
  close: () => Promise<void>;
}

type Cleanup = () => unknown;

function vendorSettings(standIns: StandIn[], env: SandboxOptions['env'] = {}): SettingsRecord {
  const inUse = standIns.filter(({ settings }) => !Object.keys(settings).some((name) => env[name]));
  return Object.fromEntries(inUse.flatMap(({ settings }) => Object.entries(settings)));
}

async function assemble(
  options: SandboxOptions,
  onClose: (cleanup: Cleanup) => void,
): Promise<Omit<Sandbox, 'close'>> {
  const lock = await lockFolder(options.folder);
  onClose(lock.release);
  const gateway = await startGateway(options.port ?? 0);
  onClose(gateway.close);

  const data = await openDataFolder(options.folder);
  const { secrets } = data;
  if (data.isNew) await createCluster(data.cluster, secrets.database);
  const { disposable } = options;
  let postgres = await startPostgres(data.cluster, { disposable });
  onClose(() => postgres.stop());
  const { port } = postgres;
  const urlFor = (role: string): string =>
    `postgres://${role}:${secrets.database}@${LOOPBACK}:${port}/postgres`;
  const [databaseUrl, superuserUrl] = [urlFor('postgres'), urlFor(SUPERUSER)];

  const faults: Faults = {};
  const standIns = await startStandIns(gateway, data.standIns, faults, onClose);

  const auth = openAuth({
    databaseUrl: superuserUrl,
    shopUrl: gateway.url,
    jwtSecret: secrets.jwt,
    publishableKey: secrets.publishableKey,
    secretKey: secrets.secretKey,
    confirmEmails: options.confirmEmails ?? false,
    mailer: { send: (mail) => Promise.resolve(standIns.smtp.deliver(mail)) },
  });
  onClose(auth.close);
  gateway.mount('/auth/v1', unlessOffline(gateway.url, auth.fetch));

  const settings = {
    ...vendorSettings(Object.values(standIns), options.env),
    SANDBOX: 'true',
    DATABASE_URL: databaseUrl,
    DATABASE_CA: '',
    CATALOGUE_DATABASE_URL: urlFor('shop_catalogue'),
    PUBLIC_URL: gateway.url,
    SUPABASE_URL: gateway.url,
    SUPABASE_PUBLISHABLE_KEY: secrets.publishableKey,
    SUPABASE_JWT_SECRET: secrets.jwt,
    JOBS_SECRET: secrets.jobs,
    METRICS_TOKEN: secrets.jobs,
  };

  if (data.isNew) {
    await createPlatformRoles(superuserUrl, secrets.database);
    await auth.createSchema();
    await grantAuthSchema(superuserUrl);
  }
  await migrate(databaseUrl, data.isNew ? secrets.database : undefined);
  await moveCovers(databaseUrl, `${gateway.url}${STAND_INS_PATH}/storage`);
  if (data.isNew && options.demo) {
    const { seedShop } = await import('./demo/seed');
    const { objects } = standIns.storage;
    await seedShop({ ...options.demo, databaseUrl, objects, settings: { ...options.env, ...settings } });
  }
  if (options.demo) {
    const { renewDemo, renewDemoHourly } = await import('./demo/renew');
    if (!data.isNew) await renewDemo(databaseUrl);
    onClose(renewDemoHourly(databaseUrl));
  }
  if (data.isNew) data.markComplete();

  const db = new pg.Pool({ connectionString: databaseUrl, max: 2 }).on('error', () => undefined);
  onClose(() => db.end());
  gateway.mount('/sandbox', sandboxPage(gateway.url, { db, standIns, faults }).fetch);

  return {
    url: gateway.url,
    databaseUrl,
    superuserUrl,
    pool: db,
    settings,
    gateway,
    standIns,
    faults,
    share: lock.share,
    async restartDatabase() {
      await postgres.stop();
      postgres = await startPostgres(data.cluster, { disposable, port });
    },
  };
}

export async function startSandbox(options: SandboxOptions): Promise<Sandbox> {
  const cleanups: Cleanup[] = [];
  const close = async (): Promise<void> => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  };
  try {
    return { ...(await assemble(options, (cleanup) => cleanups.push(cleanup))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
