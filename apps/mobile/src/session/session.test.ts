import { getBook } from '@bookstore/domain/api/catalogue';
import { endpoint } from '@bookstore/domain/api/endpoint';
import { aBookDetails, anId } from '@test/books';
import { json, refuse, serve, serveRaw, setOffline } from '@test/fake-api';
import { ACCOUNT, aSession, signInEarlier } from '@test/session';
import { renderHook } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import { api, useIsOutdated } from '@/api/client';
import { checkConnection, isOnline } from '@/api/connection';
import { apiQuery } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { secureStore } from '@/platform/secure-store';
import { stored } from '@/storage/stored';

import { currentAccount } from './account';
import { getAuth, SESSION_KEY } from './auth';
import { hasUnsyncedWork, signOut, useSignOutHook } from './sign-out';

const getMine = endpoint({
  method: 'GET',
  path: '/mine',
  summary: '',
  access: 'customer',
  reply: z.string(),
});
const note = stored({ scope: 'account', key: 'note', schema: z.string(), initial: '' });
const aBookRequest = { params: { id: anId(1) } };

let tokens = 0;
const signInLongAgo = () => signInEarlier(aSession({ token: `expired-${tokens++}`, secondsLeft: -7200 }));

function serveTokens(answer: () => Response = () => json(aSession({ token: 'fresh' }))) {
  const handler = jest.fn(answer);
  serveRaw('POST', '/auth/v1/token', handler);
  return handler;
}

describe('the token', () => {
  test('goes to personal endpoints only', async () => {
    await signInEarlier();
    const [personal, catalogue] = [serve(getMine, () => 'mine'), serve(getBook, () => aBookDetails())];
    await Promise.all([api(getMine), api(getBook, aBookRequest)]);

    expect(personal[0]?.headers).toMatchObject({ Authorization: 'Bearer token', 'X-App-Version': '1.0.0' });
    expect(catalogue[0]?.headers).not.toHaveProperty('Authorization');
  });

  test('is refreshed once for five requests', async () => {
    await signInLongAgo();
    const refresh = serveTokens();
    const calls = serve(getMine, () => 'mine');

    expect(await Promise.all([1, 2, 3, 4, 5].map(() => api(getMine)))).toEqual(Array(5).fill('mine'));
    expect(refresh).toHaveBeenCalledTimes(1);
    expect(new Set(calls.map(({ headers }) => headers.Authorization))).toEqual(new Set(['Bearer fresh']));
  });

  test('is renewed when the API refuses one that looked valid', async () => {
    await signInEarlier();
    serveTokens();
    const calls = serve(getMine, () => (calls.length === 1 ? refuse('not_signed_in') : 'mine'));
    expect(await api(getMine)).toBe('mine');
  });
});

describe('an expired session', () => {
  test('stays signed in offline, and refreshes silently on reconnecting', async () => {
    await signInLongAgo();
    serveTokens();
    serve(getMine, () => 'mine');
    setOffline();
    await expect(api(getMine)).rejects.toMatchObject({ code: 'offline' });
    expect(currentAccount()).toEqual(ACCOUNT);

    setOffline(false);
    expect(await api(getMine)).toBe('mine');
  });

  test.each([
    ['a rate limit', () => json({ code: 'over_request_rate_limit' }, 429)],
    ['a proxy’s error page', () => new Response('<h1>Forbidden</h1>', { status: 403 })],
  ])('survives %s in place of a refresh', async (_, failure) => {
    await signInLongAgo();
    serveTokens().mockImplementationOnce(failure);
    serve(getMine, () => 'mine');
    expect(await api(getMine)).toBe('mine');
  });

  test('ends when Auth refuses it, and its data waits for the next sign-in', async () => {
    await signInLongAgo();
    note.set('kept');
    serveTokens(() => json({ error_code: 'refresh_token_not_found' }, 400));
    await expect(api(getMine)).rejects.toMatchObject({ code: 'not_signed_in' });
    expect([currentAccount(), note.get()]).toEqual([null, '']);

    await signInEarlier();
    expect(note.get()).toBe('kept');
  });
});

describe('signing in', () => {
  const signIn = () => getAuth().signInWithPassword({ email: ACCOUNT.email, password: 'a long password' });

  test('keeps a 5 KB session whole in the secure store', async () => {
    const token = 'x'.repeat(5000);
    serveTokens(() => json(aSession({ token })));
    await signIn();
    expect(currentAccount()).toEqual(ACCOUNT);
    expect(JSON.parse((await secureStore.getItem(SESSION_KEY))!)).toMatchObject({ access_token: token });
  });

  test('fails when the session cannot be saved', async () => {
    serveTokens();
    jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('The keychain is locked'));
    await expect(signIn()).rejects.toThrow('The keychain is locked');
    expect(currentAccount()).toBeNull();
  });
});

test('signing out needs no network, and leaves nothing of the account', async () => {
  await signInLongAgo();
  note.set('private');
  queryClient.setQueryData(apiQuery(getMine, {}).queryKey, 'private');
  const wipe = jest.fn();
  renderHook(() =>
    useSignOutHook({ hasUnsynced: () => true, before: () => Promise.reject(new Error('no')), wipe }),
  );
  expect(hasUnsyncedWork()).toBe(true);
  setOffline();
  await checkConnection();

  await signOut();
  expect(currentAccount()).toBeNull();
  expect(await secureStore.getItem(SESSION_KEY)).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(wipe).toHaveBeenCalledWith(ACCOUNT.id);
  await signInEarlier();
  expect(note.get()).toBe('');
});

describe('a failed request', () => {
  test('is not "offline" while the shop still answers', async () => {
    serve(getBook, () => new Response('Bad gateway', { status: 502 }));
    await expect(api(getBook, aBookRequest)).rejects.toMatchObject({ code: 'try_later' });
    expect(isOnline()).toBe(true);
  });

  test('is "offline" behind a captive portal', async () => {
    serveRaw('GET', '/.*', () => new Response('<h1>Hotel Wi-Fi</h1>'));
    await expect(api(getBook, aBookRequest)).rejects.toMatchObject({ code: 'offline' });
    expect(isOnline()).toBe(false);
  });

  test('carries the members of its refusal, and notes an outdated app', async () => {
    serve(getBook, () => refuse('app_too_old', { minimum: '2.0.0' }));
    await expect(api(getBook, aBookRequest)).rejects.toMatchObject({ problem: { minimum: '2.0.0' } });
    expect(useIsOutdated.getState()).toBe(true);
  });
});
