import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { renderHook, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { useMarks } from '@/features/reader/sync/marks';
import { currentAccount } from '@/session/account';
import { accessToken } from '@/session/token';
import { diskOf } from '@/storage/disk';
import type { Stored } from '@/storage/stored';

import { setOffline } from '../fake-api';
import { renderApp } from '../render-app';
import { ACCOUNT } from '../session';
import { ebook, liveWithPhone, samples } from './used-phone';

type Scope = 'device' | 'account';
/** Each key's text, just as it lies on the phone. */
type Snapshot = Record<Scope | 'keychain', Record<string, string>>;

jest.mock('@/storage/stored', () => {
  const actual = jest.requireActual('@/storage/stored');
  const defined = new Map([['device.account', actual.storedAccount]]);
  function stored(definition: { scope: Scope; key: string }) {
    const value = actual.stored(definition);
    defined.set(`${definition.scope}.${definition.key}`, { ...definition, ...value });
    return value;
  }
  return { ...actual, stored, defined };
});

const { keychain }: { keychain: Map<string, string> } = require('expo-secure-store');
const defined: Map<string, Stored<unknown> & { version?: number; initial?: unknown }> =
  require('@/storage/stored').defined;

const [SOURCE, RELEASES] = [join(__dirname, '../../src'), join(__dirname, 'releases')];
const disks = { device: diskOf(null), account: diskOf(ACCOUNT.id) };
const scopes = Object.keys(disks) as Scope[];

// Some keys are defined by screens that load only when they are opened.
for (const file of readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })) {
  const isPhoneCode = /(?<!\.web|\.test)\.tsx?$/.test(file);
  if (isPhoneCode && readFileSync(join(SOURCE, file), 'utf8').includes('stored({'))
    require(join(SOURCE, file));
}

const read = (file: string): Snapshot => JSON.parse(readFileSync(join(RELEASES, file), 'utf8'));

function keysMissingFrom(snapshots: Snapshot[]) {
  const written = snapshots.flatMap((snapshot) =>
    scopes.flatMap((scope) => Object.keys(snapshot[scope]).map((key) => `${scope}.${key}`)),
  );
  return [...defined.keys()].filter((name) => !written.includes(name));
}

async function record(file: string) {
  await liveWithPhone();
  for (const [name, value] of Object.entries(samples)) defined.get(name)!.set(value);
  const [device, account] = scopes.map((scope) => {
    const keys = disks[scope].getAllKeys().sort();
    return Object.fromEntries(keys.map((key) => [key, disks[scope].getString(key)!]));
  });
  const snapshot: Snapshot = { keychain: Object.fromEntries(keychain), device: device!, account: account! };
  expect(keysMissingFrom([snapshot])).toEqual([]);
  writeFileSync(join(RELEASES, file), `${JSON.stringify(snapshot, null, 2)}\n`);
}

function restore(file: string): Snapshot {
  const snapshot = read(file);
  for (const [key, text] of Object.entries(snapshot.keychain)) keychain.set(key, text);
  for (const scope of scopes) {
    for (const [key, text] of Object.entries(snapshot[scope])) disks[scope].set(key, text);
  }
  return snapshot;
}

const toRecord = process.env.RECORD_RELEASE ? [`${process.env.RECORD_RELEASE}.json`] : [];
for (const file of toRecord) test(`every key is written to ${file}`, () => record(file));

test('every key that the app stores is in a recorded release', () => {
  expect(keysMissingFrom(readdirSync(RELEASES).map(read))).toEqual([]);
});

describe.each([...new Set([...readdirSync(RELEASES), ...toRecord])])(
  'a phone with the storage of %s',
  (file) => {
    test('is still signed in, and has every value', async () => {
      const snapshot = restore(file);
      expect([currentAccount(), await accessToken()]).toEqual([ACCOUNT, 'token']);
      expect(renderHook(() => useMarks(ebook.id)).result.current).toMatchObject([{ excerpt: 'Kui Arno' }]);

      for (const scope of scopes) {
        for (const [key, text] of Object.entries(snapshot[scope]).filter(
          ([key]) => !/^repl(y\.|ies$)/.test(key),
        )) {
          const saved = JSON.parse(text);
          const value = defined.get(`${scope}.${key}`);
          // A value that has been carried over has another shape, but it has not been lost.
          if ((value?.version ?? 1) > saved.version) expect(value?.get()).not.toEqual(value?.initial);
          else expect({ [key]: value?.get() }).toMatchObject({ [key]: saved.value });
        }
      }
    });

    test.each([
      ['/cart', ['Kevade']],
      ['/wishlist', ['Suvi', 'Sügis']],
      ['/library', ['Talv']],
    ])('shows %s offline', async (path, titles) => {
      restore(file);
      queryClient.clear();
      setOffline();
      await renderApp({ path });
      for (const title of titles) expect(await screen.findAllByText(title)).not.toEqual([]);
    });
  },
);
