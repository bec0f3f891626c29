import { resolve } from 'node:path';

import { webAppFolder } from '../installation';
import { withProgress } from '../terminal/progress';
import { endWithParent, untilStopped } from './lifetime';
import { startLocalShop } from './local-shop';

export interface StartOptions {
  data: string;
  port: number;
  empty?: boolean;
  dev?: boolean;
}

export async function start({ data, port, empty, dev }: StartOptions): Promise<void> {
  endWithParent();
  // On a first start the app is built while the shop is filled, but not before the port and folder are ours.
  let building: Promise<string> | undefined;
  const buildApp = (): Promise<string> => (building ??= webAppFolder());

  const shop = await withProgress((progress) =>
    startLocalShop({
      folder: resolve(data),
      port,
      env: process.env,
      jobTimer: true,
      demo: {
        size: empty ? 'empty' : 'full',
        onProgress(label, fraction) {
          progress(label, fraction);
          if (!dev) buildApp().catch(() => undefined);
        },
      },
    }),
  );

  let stopDevServer: (() => Promise<unknown>) | undefined;
  try {
    if (dev) {
      const { startDevServer } = await import('../source-tree/dev-server');
      stopDevServer = await startDevServer(shop.gateway);
    } else {
      await withProgress(async (progress) => {
        const notice = setTimeout(() => progress('Building the app, which takes a minute or two'), 1000);
        shop.serveApp(await buildApp().finally(() => clearTimeout(notice)));
      });
    }
    const stopped = untilStopped();
    console.log(`Ready: ${shop.url}`);
    console.log(`Test cards, barcodes and the editor's buttons: ${shop.url}/sandbox`);
    await stopped;
  } finally {
    await stopDevServer?.();
    await shop.close();
  }
}
