import { Hono } from 'hono';
import { exportPKCS8, exportSPKI, generateKeyPair, importSPKI, jwtVerify } from 'jose';
import { z } from 'zod';

import type { StandIn, StandInContext } from '../stand-in';
import { createAuthority, createRoot } from './authority';
import { BUNDLE_ID, type Ledger, openLedger } from './ledger';
import { sheetRoutes } from './sheet';

const ISSUER_ID = 'sandbox-issuer';
const KEY_ID = 'SANDBOXKEY';
const HISTORY_PAGE_SIZE = 20;

const historyRequest = z.object({ startDate: z.number(), endDate: z.number() });

async function createApiKey(): Promise<{ privateKey: string; publicKey: string }> {
  const { privateKey, publicKey } = await generateKeyPair('ES256', { extractable: true });
  return { privateKey: await exportPKCS8(privateKey), publicKey: await exportSPKI(publicKey) };
}

export async function startAppStore(context: StandInContext): Promise<StandIn & Ledger> {
  const { value: authority } = await context.saved('authority', async () =>
    createAuthority(await createRoot()),
  );
  const { value: apiKey } = await context.saved('api-key', createApiKey);
  const ledger = await openLedger(context, authority);
  const publicKey = await importSPKI(apiKey.publicKey, 'ES256');

  const isAuthorised = (header = ''): Promise<boolean> =>
    jwtVerify(header.replace('Bearer ', ''), publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['exp'],
      maxTokenAge: '1h',
    }).then(
      ({ payload, protectedHeader }) => payload.bid === BUNDLE_ID && protectedHeader.kid === KEY_ID,
      () => false,
    );

  const routes = new Hono()
    .route('/', sheetRoutes(ledger))
    .post('/inApps/v1/notifications/history', async (c) => {
      if (!(await isAuthorised(c.req.header('authorization')))) return c.text('Unauthenticated', 401);
      const span = historyRequest.safeParse(await c.req.json()).data;
      if (!span || span.startDate >= span.endDate) {
        return c.json({ errorCode: 4000000, errorMessage: 'Bad request.' }, 400);
      }
      const found = ledger.undelivered.filter(
        ({ sentAt }) => sentAt >= span.startDate && sentAt <= span.endDate,
      );
      const end = Number(c.req.query('paginationToken') ?? 0) + HISTORY_PAGE_SIZE;
      return c.json({
        notificationHistory: found
          .slice(end - HISTORY_PAGE_SIZE, end)
          .map(({ signedPayload }) => ({ signedPayload })),
        hasMore: end < found.length,
        paginationToken: String(end),
      });
    });

  return {
    ...ledger,
    routes,
    settings: {
      APP_STORE_URL: context.url,
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY: apiKey.privateKey,
      APP_STORE_STAND_IN_ROOT: authority.chain[2],
    },
  };
}
