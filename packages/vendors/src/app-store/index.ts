import { baseUrl } from '@bookstore/domain/base-url';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { call, jsonOf } from '../call';
import { type Changes, type ChangesQuery, probeChanges } from '../store-purchase';
import { defineVendor } from '../vendor';
import { APPLE_ROOT } from './signed-data';
import { type AppStoreVerifier, createVerifier } from './verifier';

const NAME = 'App Store';

const settings = z
  .object({
    APP_STORE_URL: baseUrl.default('https://api.storekit.apple.com'),
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    /** The text of the in-app purchase key's .p8 file. */
    APP_STORE_PRIVATE_KEY: z.string(),
    APP_STORE_STAND_IN_ROOT: z.string().optional(),
  })
  .refine(
    ({ APP_STORE_STAND_IN_ROOT: root, APP_STORE_URL: url }) => !root || url.startsWith('http://127.0.0.1:'),
    {
      path: ['APP_STORE_STAND_IN_ROOT'],
      error: 'is only for a stand-in on this machine; the real store is trusted by Apple’s own root',
    },
  );

const historySchema = z.object({
  notificationHistory: z.array(z.object({ signedPayload: z.string() })).default([]),
  hasMore: z.boolean().default(false),
  paginationToken: z.string().optional(),
});

interface AppStoreClient extends AppStoreVerifier {
  /** One page of the purchases and refunds whose notifications never reached us. */
  changes(query: ChangesQuery): Promise<Changes>;
}

function connect(config: z.infer<typeof settings>): AppStoreClient {
  const verifier = createVerifier(config.APP_STORE_BUNDLE_ID, config.APP_STORE_STAND_IN_ROOT ?? APPLE_ROOT);

  async function authorization(): Promise<string> {
    const token = await new SignJWT({ bid: config.APP_STORE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: config.APP_STORE_KEY_ID, typ: 'JWT' })
      .setIssuer(config.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(config.APP_STORE_PRIVATE_KEY, 'ES256'));
    return `Bearer ${token}`;
  }

  return {
    ...verifier,
    async changes({ from, to, pageToken }) {
      const url = `${config.APP_STORE_URL}/inApps/v1/notifications/history`;
      const page = await call(NAME, url, jsonOf(historySchema), {
        method: 'POST',
        headers: { authorization: await authorization() },
        searchParams: pageToken ? { paginationToken: pageToken } : undefined,
        json: { startDate: from.getTime(), endDate: to.getTime(), onlyFailures: true },
        retries: 2,
      });
      const purchases = await Promise.all(
        page.notificationHistory.map(({ signedPayload }) => verifier.verifyNotification(signedPayload)),
      );
      return {
        purchases: purchases.filter((purchase) => purchase !== null),
        nextPageToken: page.hasMore ? (page.paginationToken ?? null) : null,
      };
    },
  };
}

export const appStore = defineVendor({
  name: NAME,
  settings,
  connect,
  probe: (client) => probeChanges(client),
});
