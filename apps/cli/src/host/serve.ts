import { createApp } from '@bookstore/api/app';
import { checkSchema } from '@bookstore/api/database/schema-version';
import { readServerSettings } from '@bookstore/api/settings';
import { openShop } from '@bookstore/api/shop';
import { API_PATH } from '@bookstore/domain/hosting';
import { migrationVersions } from '@bookstore/sandbox/database/migrate';
import { startGateway } from '@bookstore/sandbox/gateway';
import { parseSettings, type Environment } from '@bookstore/vendors/settings';
import { collectDefaultMetrics } from 'prom-client';

import { webAppFolder } from '../installation';
import { serveSiteFiles, serveWebApp } from '../site/serve-site';
import { siteSettingsSchema } from '../site/site';
import { startJobTimer } from './job-timer';
import { endWithParent, untilStopped } from './lifetime';

const JOB_INTERVAL_MS = 2000;
/** Under the 30 s that orchestrators wait before they kill. */
const GRACE_MS = 25_000;

export interface ServeOptions {
  host: string;
  port: number;
  jobs: boolean;
  web: boolean;
  allowSandbox: boolean;
}

/** One of any number of equal servers: the API, its jobs and the web app. */
export async function serve(env: Environment, options: ServeOptions): Promise<void> {
  endWithParent();
  const shop = openShop(
    readServerSettings(env, { also: siteSettingsSchema, allowSandbox: options.allowSandbox }),
  );
  try {
    await checkSchema(shop.db, migrationVersions());
    const webFolder = options.web ? await webAppFolder() : undefined;
    collectDefaultMetrics({ register: shop.metrics });

    const app = createApp(shop);
    const site = { ...parseSettings(siteSettingsSchema, env), apiOrigin: shop.settings.PUBLIC_URL };
    const gateway = await startGateway(options.port, options.host);
    gateway.mount(API_PATH, (request, { incoming }) =>
      app.fetch(request, { peerAddress: incoming.socket.remoteAddress }),
    );
    serveSiteFiles(gateway, site);
    if (webFolder) serveWebApp(gateway, site, webFolder);
    const stopJobs = options.jobs ? startJobTimer(shop, JOB_INTERVAL_MS) : undefined;

    const stopped = untilStopped();
    shop.log.info('listening', { url: gateway.url });
    await stopped;

    shop.log.info('stopping');
    setTimeout(() => process.exit(1), GRACE_MS).unref();
    await Promise.all([gateway.drain(), stopJobs?.()]);
  } finally {
    await shop.close();
  }
}
