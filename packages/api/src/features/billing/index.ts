import { appStores } from '@bookstore/domain/ebooks';

import type { Feature } from '../../feature';
import { intentRoute } from './intents';
import { notificationRoute } from './notifications';
import { closePlayTokens } from './play-tokens';
import { receiptRoute } from './receipts';
import { readRefunds } from './refunds';

export const billing: Feature = {
  routes: [intentRoute, receiptRoute, notificationRoute],
  jobs: [closePlayTokens, ...appStores.map(readRefunds)],
};
