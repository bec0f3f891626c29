import type { Endpoint, ReplyOf, RequestOf } from '@bookstore/domain/api/endpoint';
import type { Page } from '@bookstore/domain/api/fields';
import { NavigationContext } from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type DataTag,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import { currentAccount, useAccount } from '@/session/account';

import { api, type InputArgument } from './client';
import { PUBLIC, queryClient } from './query-client';
import { readReply, saveReply } from './saved-replies';

type Readable = Endpoint & { reply: z.ZodType };
type Paged = Endpoint & { query: z.ZodObject; reply: z.ZodType<Page<unknown>> };
type Pages<E extends Paged> = InfiniteData<ReplyOf<E>, string | null>;

type Own = 'queryKey' | 'queryFn' | 'initialData' | 'enabled' | 'initialPageParam' | 'getNextPageParam';
type Options<Base> = Omit<Base, Own> & {
  enabled?: boolean;
  /** Keeps the reply on the phone: it then shows at once, offline too, while a fresh one is fetched. */
  persist?: boolean;
};

/** Each saved page is fetched again when its screen opens. */
const SAVED_PAGES = 2;

function keyOf(endpoint: Endpoint, input: unknown): QueryKey {
  const owner = endpoint.access === 'public' ? PUBLIC : (currentAccount()?.id ?? 'guest');
  return [owner, endpoint.method, endpoint.path, input];
}

async function call<E extends Endpoint>(endpoint: E, input: RequestOf<E>): Promise<ReplyOf<E>> {
  // A browser starts a request on the thread that draws, so the tapped screen's first frame goes first.
  if (Platform.OS === 'web') await new Promise((resume) => setTimeout(resume));
  return api(endpoint, ...([input] as InputArgument<E>));
}

function persistence<Data>(
  endpoint: Endpoint,
  queryKey: QueryKey,
  schema: () => z.ZodType,
  trim: (data: Data) => Data = (data) => data,
): {
  initialData: () => Data | undefined;
  initialDataUpdatedAt: number;
  meta: { save: (data: unknown) => void };
} {
  const owner = endpoint.access === 'public' ? null : (currentAccount()?.id ?? null);
  return {
    initialData: () => readReply(owner, hashKey(queryKey), schema()) as Data | undefined,
    initialDataUpdatedAt: 0,
    meta: { save: (data) => saveReply(owner, hashKey(queryKey), trim(data as Data)) },
  };
}

function useMayAsk(endpoint: Endpoint): boolean {
  return useAccount() !== null || endpoint.access !== 'customer';
}

/** A screen stays mounted under the ones opened from it, so coming back to it has to renew what has gone stale. */
function useRefetchOnReturn(queryKey: QueryKey, isWanted: boolean): void {
  const navigation = use(NavigationContext);
  const hash = hashKey(queryKey);
  useEffect(() => {
    if (!isWanted) return;
    return navigation?.addListener('focus', () => {
      const query = queryClient.getQueryCache().get(hash);
      if (query?.isActive() && query.isStale()) {
        void queryClient.refetchQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
      }
    });
  }, [navigation, hash, isWanted]);
}

/**
 * The library redraws a component only for the fields that have been read. A screen's body is drawn a moment after
 * its frame, and would keep its skeleton for ever if the answer came in between.
 */
function withAnswerWatched<Result extends { data: unknown; error: unknown }>(result: Result): Result {
  void [result.data, result.error];
  return result;
}

/** An endpoint's query, for `queryClient`. A personal one is keyed by the account that is signed in now. */
export function apiQuery<E extends Readable>(
  endpoint: E,
  input: RequestOf<E>,
): { queryKey: DataTag<QueryKey, ReplyOf<E>>; queryFn: () => Promise<ReplyOf<E>> } {
  return {
    queryKey: keyOf(endpoint, input) as DataTag<QueryKey, ReplyOf<E>>,
    queryFn: () => call(endpoint, input),
  };
}

/** Marks every reply from an endpoint as old, and fetches those on screen again. */
export function invalidate(endpoint: Endpoint): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keyOf(endpoint, null).slice(0, -1) });
}

/** Reads an endpoint. For a guest, one that needs an account stays idle. */
export function useApiQuery<E extends Readable, Data = ReplyOf<E>>(
  endpoint: E,
  input: RequestOf<E>,
  { persist, enabled = true, ...options }: Options<UseQueryOptions<ReplyOf<E>, Error, Data>> = {},
): UseQueryResult<Data> {
  const mayAsk = useMayAsk(endpoint);
  const queryKey = keyOf(endpoint, input);
  useRefetchOnReturn(queryKey, options.refetchOnWindowFocus !== false);
  const result = useQuery<ReplyOf<E>, Error, Data>({
    ...options,
    ...(persist && mayAsk && persistence<ReplyOf<E>>(endpoint, queryKey, () => endpoint.reply)),
    queryKey,
    queryFn: () => call(endpoint, input),
    enabled: enabled && mayAsk,
  });
  return withAnswerWatched(result);
}

/** Reads an endpoint that pages by cursor. */
export function useApiPages<E extends Paged>(
  endpoint: E,
  input: RequestOf<E>,
  {
    persist,
    enabled = true,
    ...options
  }: Options<UseInfiniteQueryOptions<ReplyOf<E>, Error, Pages<E>, QueryKey, string | null>> = {},
): UseInfiniteQueryResult<Pages<E>> {
  const mayAsk = useMayAsk(endpoint);
  const queryKey = [...keyOf(endpoint, input), 'pages'];
  const { query } = input as { query?: { cursor?: string } };
  const schema = (): z.ZodType =>
    z.object({ pages: z.array(endpoint.reply), pageParams: z.array(z.string().nullable()) });
  const firstPages = ({ pages, pageParams }: Pages<E>): Pages<E> => ({
    pages: pages.slice(0, SAVED_PAGES),
    pageParams: pageParams.slice(0, SAVED_PAGES),
  });

  const result = useInfiniteQuery<ReplyOf<E>, Error, Pages<E>, QueryKey, string | null>({
    ...options,
    ...(persist && mayAsk && persistence(endpoint, queryKey, schema, firstPages)),
    queryKey,
    queryFn: ({ pageParam }) =>
      call(endpoint, { ...input, query: { ...query, cursor: pageParam ?? query?.cursor } }),
    initialPageParam: null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    enabled: enabled && mayAsk,
  });
  return withAnswerWatched(result);
}
