import { createApp } from '@bookstore/api/app';
import { errorsOnly, type Log } from '@bookstore/api/log';
import { readSettings } from '@bookstore/api/settings';
import { openShop, type Shop } from '@bookstore/api/shop';
import { API_PATH } from '@bookstore/domain/hosting';
import type { SettingsRecord } from '@bookstore/sandbox/folder-lock';
import { unlessOffline } from '@bookstore/sandbox/page/offline';
import { startSandbox, type Sandbox, type SandboxOptions } from '@bookstore/sandbox/sandbox';
import { parseSettings } from '@bookstore/vendors/settings';

import { serveSiteFiles, serveWebApp } from '../site/serve-site';
import { siteSettingsSchema } from '../site/site';
import { startJobTimer } from './job-timer';

const JOB_INTERVAL_MS = 1000;

export interface LocalShopOptions extends SandboxOptions {
  /** Off for tests that run the jobs themselves. */
  jobTimer: boolean;
  /** Has the last word over the sandbox's own settings. */
  settings?: (sandbox: Sandbox) => SettingsRecord;
  log?: Log;
}

export interface LocalShop extends Sandbox {
  api: Shop;
  /** Serves the built web app from this folder. */
  serveApp: (folder: string) => void;
}

/** The sandbox with the API, its jobs and the app in it. */
export async function startLocalShop(options: LocalShopOptions): Promise<LocalShop> {
  const sandbox = await startSandbox(options);
  try {
    const settings = { ...sandbox.settings, ...options.settings?.(sandbox) };
    const api = openShop(readSettings({ ...options.env, ...settings }), options.log ?? errorsOnly);
    const { gateway } = sandbox;
    const app = createApp(api);
    gateway.mount(
      API_PATH,
      unlessOffline(gateway.url, (request, { incoming }) =>
        app.fetch(request, { peerAddress: incoming.socket.remoteAddress }),
      ),
    );
    const site = { ...parseSettings(siteSettingsSchema, api.settings.env), apiOrigin: gateway.url };
    serveSiteFiles(gateway, site);

    const stopJobs = options.jobTimer ? startJobTimer(api, JOB_INTERVAL_MS) : undefined;
    sandbox.share(settings);
    return {
      ...sandbox,
      settings,
      api,
      serveApp: (folder) => serveWebApp(gateway, site, folder),
      async close() {
        await stopJobs?.();
        await api.close();
        await sandbox.close();
      },
    };
  } catch (error) {
    await sandbox.close();
    throw error;
  }
}
