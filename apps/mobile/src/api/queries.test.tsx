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
  // It reads only what a screen's frame does.
  const { result } = renderHook(
    () => {
      const [stores, sale] = [useApiQuery(listStores, {}), useApiPages(listSale, { query: {} })];
      return { stores, sale, readByFrame: [stores.refetch, sale.data] };
    },
    { wrapper },
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await waitFor(() => expect(result.current.stores.data).toEqual({ items: [] }));
  await waitFor(() => expect(result.current.sale.error).toMatchObject({ code: 'internal_error' }));
});
