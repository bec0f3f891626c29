import { listSale } from '@bookstore/domain/api/sale';
import { listStores } from '@bookstore/domain/api/stores';
import { QueryClientProvider } from '@tanstack/react-query';
import { refuse, serve } from '@test/fake-api';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useApiPages, useApiQuery } from './queries';
import { queryClient } from './query-client';

const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

test('a reply or a failure that comes before a screen’s body is drawn still reaches it', async () => {
  serve(listStores, () => ({ items: [] }));
  serve(listSale, () => refuse('internal_error'));
  // Each reads only what a screen's frame does.
  const stores = renderHook(() => ((query) => ({ query, _: query.refetch }))(useApiQuery(listStores, {})), {
    wrapper,
  });
  const sale = renderHook(
    () => ((query) => ({ query, _: query.data }))(useApiPages(listSale, { query: {} })),
    { wrapper },
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await waitFor(() => expect(stores.result.current.query.data).toEqual({ items: [] }));
  await waitFor(() => expect(sale.result.current.query.error).toMatchObject({ code: 'internal_error' }));
});
