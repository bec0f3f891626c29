import { createApp } from '@bookstore/api/app';
import { errorsOnly, type Log } from '@bookstore/api/log';
import { readSettings } from '@bookstore/api/settings';
import { openShop, type Shop } from '@bookstore/api/shop';
import type { SettingsRecord } from '@bookstore/sandbox/folder-lock';
import { API_PATH } from '@bookstore/domain/hosting';
import { unlessOffline } from '@bookstore/sandbox/page/offline';
import { startSandbox, type Sandbox, type SandboxOptions } from '@bookstore/sandbox/sandbox';

import { startJobTimer } from './job-timer';
import { webApp } from './web-app';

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
    gateway.mount('/config.json', () =>
      Response.json({
        supabaseUrl: api.settings.SUPABASE_URL,
        publishableKey: api.settings.SUPABASE_PUBLISHABLE_KEY,
      }),
    );

    const stopJobs = options.jobTimer ? startJobTimer(api, JOB_INTERVAL_MS) : undefined;
    sandbox.share(settings);
    return {
      ...sandbox,
      settings,
      api,
      serveApp: (folder) => gateway.mount('', webApp(folder).fetch),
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
