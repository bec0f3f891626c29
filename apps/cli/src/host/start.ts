import { resolve } from 'node:path';

import { webAppFolder } from '../installation';
import { withProgress } from '../terminal/progress';
import { endWithParent, untilStopped } from './lifetime';
import { startLocalShop } from './local-shop';

export interface StartOptions {
  data: string;
  port: number;
  empty?: boolean;
}

export async function start({ data, port }: StartOptions): Promise<void> {
  endWithParent();
  const shop = await withProgress(async (progress) =>
    startLocalShop({
      folder: resolve(data),
      port,
      env: process.env,
      jobTimer: true,
      webFolder: await webAppFolder(() => progress('Building the app')),
    }),
  );
  const stopped = untilStopped();
  console.log(`Ready: ${shop.url}`);
  await stopped;
  await shop.close();
}
