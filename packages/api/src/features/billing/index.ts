import { getTiers } from '@bookstore/domain/api/billing';
import { appStores } from '@bookstore/domain/ebooks';

import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { intentRoute } from './intents';
import { notificationRoute } from './notifications';
import { closePlayTokens } from './play-tokens';
import { receiptRoute } from './receipts';
import { readRefunds } from './refunds';
import { listTiers } from './tiers';

export const billing: Feature = {
  isEssential: true,
  routes: [
    route(getTiers, async ({ db }) => ({ items: await listTiers(db) })),
    intentRoute,
    receiptRoute,
    notificationRoute,
  ],
  jobs: [closePlayTokens, ...appStores.map(readRefunds)],
};
