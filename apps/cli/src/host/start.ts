import { resolve } from 'node:path';

import type { StandIn } from '@bookstore/sandbox/stand-ins/stand-in';
import { renderUnicodeCompact } from 'uqr';

import { webAppFolder } from '../installation';
import { withProgress } from '../terminal/progress';
import { lanAddress, openToLan, type Lan } from './lan';
import { endWithParent, untilStopped } from './lifetime';
import { startLocalShop } from './local-shop';

export interface StartOptions {
  data: string;
  port: number;
  empty?: boolean;
  dev?: boolean;
  lan?: string | true;
}

function directionsFor({ url, secureUrl }: Lan, publishableKey: string): string {
  return [
    renderUnicodeCompact(secureUrl),
    `In a phone's browser, accept the certificate of ${secureUrl}`,
    'For a development build, start Metro in apps/mobile with:',
    `  EXPO_PUBLIC_SUPABASE_URL=${url} EXPO_PUBLIC_PUBLISHABLE_KEY=${publishableKey} EXPO_PUBLIC_SANDBOX=true npx expo start`,
  ].join('\n');
}

export async function start({ data, port, empty, dev, lan }: StartOptions): Promise<void> {
  endWithParent();
  const address = lan && lanAddress(lan);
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
  let phones: Lan | undefined;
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
    if (address) phones = await openToLan(shop.gateway, address, data, port);

    const stopped = untilStopped();
    if (phones) console.log(directionsFor(phones, shop.api.settings.SUPABASE_PUBLISHABLE_KEY));
    for (const [name, { settings }] of Object.entries<StandIn>(shop.standIns)) {
      const isReplaced = Object.keys(settings).some((variable) => !(variable in shop.settings));
      if (isReplaced) console.log(`The environment has settings for ${name}, so the real service is used.`);
    }
    console.log(`Ready: ${shop.url}`);
    console.log(`Test cards, barcodes and the editor's buttons: ${shop.url}/sandbox`);
    await stopped;
  } finally {
    await Promise.all([stopDevServer?.(), phones?.close()]);
    await shop.close();
  }
}
