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

test('an unpaid order is asked after for ten minutes, and no longer', async () => {
  await signInEarlier();
  jest.useFakeTimers();
  const calls = serve(getOrder, () => anOrder());
  const wrapper = (props: { children: ReactNode }) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => useWatchedOrder(anOrder().id, MINUTE), { wrapper });
  const pass = (minutes: number) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE));

  await pass(9.5);
  expect([calls.length, result.current.hasGivenUp]).toEqual([10, false]);
  await pass(1);
  const asked = calls.length;
  await pass(10);
  expect([calls.length, result.current.hasGivenUp]).toEqual([asked, true]);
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
