import { X509Certificate } from 'node:crypto';

import { Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { sendReceipt } from '@bookstore/domain/api/billing';
import {
  type Authority,
  createAuthority,
  createRoot,
  signAs,
} from '@bookstore/sandbox/stand-ins/app-store/authority';
import { BUNDLE_ID } from '@bookstore/sandbox/stand-ins/app-store/ledger';
import { APPLE_ROOT } from '@bookstore/vendors/app-store/signed-data';
import { connectVendors } from '@bookstore/vendors/vendors';
import { base64url, decodeJwt } from 'jose';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';

const DAY_MS = 86_400_000;
const yesterday = new Date(Date.now() - DAY_MS);

const [root, otherRoot] = [await createRoot(), await createRoot()];
const [good, stranger] = [await createAuthority(root), await createAuthority(otherRoot)];
// Ours is asked over HTTP, so that the run with the API on Deno tests it there.
const shop = await startTestShop({ settings: () => ({ APP_STORE_STAND_IN_ROOT: root.certificate }) });
afterAll(shop.close);
const mari = await shop.signUp();

const transaction = {
  transactionId: '1',
  productId: 'tier',
  bundleId: BUNDLE_ID,
  environment: 'Production',
  purchaseDate: Date.now(),
};
const signed = (changes: object = {}, authority: Authority = good) =>
  signAs(authority, { ...transaction, ...changes });
const spoiled = async (flaws: Parameters<typeof createAuthority>[1], changes = {}) =>
  signed(changes, await createAuthority(root, flaws));

async function withPart(index: number, change: (jws: string) => object | ''): Promise<string> {
  const jws = await signed();
  const part = change(jws);
  return jws
    .split('.')
    .with(index, part && base64url.encode(JSON.stringify(part)))
    .join('.');
}

async function appleAccepts(jws: string): Promise<boolean> {
  const verdicts = await Promise.allSettled(
    [Environment.PRODUCTION, Environment.SANDBOX].map((environment) =>
      new SignedDataVerifier(
        [Buffer.from(root.certificate, 'base64')],
        false,
        environment,
        BUNDLE_ID,
        1,
      ).verifyAndDecodeTransaction(jws),
    ),
  );
  return verdicts.some(({ status }) => status === 'fulfilled');
}

test.each<[string, boolean, () => Promise<string>]>([
  ['a good transaction', true, () => signed()],
  ['a tester’s transaction', true, () => signed({ environment: 'Sandbox' })],
  [
    'one signed before its leaf expired',
    true,
    () => spoiled({ leaf: { notAfter: yesterday } }, { signedDate: Date.now() - 2 * DAY_MS }),
  ],
  ['an expired leaf', false, () => spoiled({ leaf: { notAfter: yesterday } })],
  ['an expired intermediate', false, () => spoiled({ intermediate: { notAfter: yesterday } })],
  ['a date before the chain existed', false, () => signed({ signedDate: 0 })],
  ['another app’s bundle', false, () => signed({ bundleId: 'com.example.other' })],
  ['a developer’s own Xcode receipt', false, () => signed({ environment: 'Xcode' })],
  ['another root of the same name', false, () => signed({}, stranger)],
  [
    'another root’s chain, ending in ours',
    false,
    () => signed({}, { ...stranger, chain: [stranger.chain[0], stranger.chain[1], good.chain[2]] }),
  ],
  [
    'another leaf under our intermediate',
    false,
    () => signed({}, { ...stranger, chain: [stranger.chain[0], good.chain[1], good.chain[2]] }),
  ],
  ['our chain with another key', false, () => signed({}, { ...good, leafKey: stranger.leafKey })],
  ['a leaf without Apple’s mark', false, () => spoiled({ leaf: { mark: undefined } })],
  ['an intermediate without Apple’s mark', false, () => spoiled({ intermediate: { mark: undefined } })],
  ['an intermediate that is no authority', false, () => spoiled({ intermediate: { isAuthority: false } })],
  ['a short chain', false, () => signed({}, { ...good, chain: good.chain.slice(0, 2) as never })],
  ['a changed product', false, () => withPart(1, (jws) => ({ ...decodeJwt(jws), productId: 'dear' }))],
  ['a changed algorithm', false, () => withPart(0, () => ({ alg: 'none', x5c: good.chain }))],
  ['no signature', false, () => withPart(2, () => '')],
])('%s: accepted is %s, by us and by Apple’s library', async (_, isAccepted, make) => {
  const receipt = await make();
  // These name no intent, so one that passes verification is then refused as a mismatch.
  const { code } = await mari.refusal(sendReceipt, { body: { store: 'app_store', receipt } });
  expect(code).toBe(isAccepted ? 'receipt_mismatch' : 'invalid_receipt');
  expect(await appleAccepts(receipt)).toBe(isAccepted);
});

test('against the real store, only Apple’s own root is trusted', async () => {
  const live = { ...shop.settings, APP_STORE_URL: '' };
  expect(() => connectVendors(live).appStore).toThrow('APP_STORE_STAND_IN_ROOT');
  const { appStore } = connectVendors({ ...live, APP_STORE_STAND_IN_ROOT: '' });
  await expect(appStore.verifyTransaction(await signed())).rejects.toMatchObject({ name: 'InvalidReceipt' });
  expect(new X509Certificate(Buffer.from(APPLE_ROOT, 'base64')).fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});
