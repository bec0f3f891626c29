import { getOrder } from '@bookstore/domain/api/orders';
import { QueryClientProvider } from '@tanstack/react-query';
import { serve } from '@test/fake-api';
import { anOrder } from '@test/orders';
import { signInEarlier } from '@test/session';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { queryClient } from '@/api/query-client';

import { useWatchedOrder } from './payment';
import { findPlaces } from './places';

const MINUTE = 60_000;

afterEach(() => jest.useRealTimers());

test.each([
  ['has closed', 0, 10],
  ['is open for half an hour', 30, 40],
])('an unpaid order whose page %s is asked after until ten minutes past that', async (_, open, last) => {
  await signInEarlier();
  jest.useFakeTimers();
  const order = anOrder({ expiresAt: new Date(Date.now() + open * MINUTE).toISOString() });
  const calls = serve(getOrder, () => order);
  const wrapper = (props: { children: ReactNode }) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => useWatchedOrder(order.id, MINUTE), { wrapper });
  async function isAskedWithin(minutes: number) {
    const before = calls.length;
    await act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE));
    return calls.length > before;
  }

  await isAskedWithin(8.5);
  expect([calls.length, result.current.isOverdue]).toEqual([9, false]);
  // The hook learns that ten minutes have passed only when a step ends.
  for (let minute = 8.5; minute < last - 1; minute++) expect(await isAskedWithin(1)).toBe(true);
  await isAskedWithin(1);
  expect([await isAskedWithin(10), result.current.isOverdue]).toEqual([false, true]);
});

test('a search for a town ignores accents, and puts the town before a road of its name', () => {
  const place = (town: string, addressLine: string) => ({
    id: town,
    name: '',
    town,
    addressLine,
    lat: 0,
    lng: 0,
  });
  const places = [place('Tallinn', 'Pärnu mnt 1'), place('Tartu', 'Riia 2'), place('Pärnu', 'Aida 7')];
  expect(findPlaces(places, ' parnu').map(({ town }) => town)).toEqual(['Pärnu', 'Tallinn']);
});
