import type { Page } from '@bookstore/domain/api/fields';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

import { Button } from './Button';
import { Column } from './layout';
import { List, type ListProps } from './List';
import { QueryView } from './QueryView';
import { Text } from './Text';

export type PagesQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>, unknown>>;

interface Props<Item> extends Omit<ListProps<Item>, 'items' | 'onEndReached'> {
  query: PagesQuery<Item>;
  skeleton?: ReactNode;
}

export function NextPage({ query }: { query: PagesQuery<unknown> }): ReactNode {
  const { t, errorText } = useI18n();
  const { colors } = useTheme();
  return (
    <Column gap="md" align="center" style={{ paddingVertical: space.xl }}>
      {query.isError && !query.isFetching ? (
        <>
          <Text color="muted" align="center">
            {errorText(query.error)}
          </Text>
          <Button
            label={t('common.retry')}
            variant="secondary"
            compact
            onPress={() => void query.fetchNextPage()}
          />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      )}
    </Column>
  );
}

/** A list that fetches its next page as the end comes near, with every state of its query. */
export function EndlessList<Item>({
  query,
  skeleton,
  empty,
  footer,
  keyOf,
  ...list
}: Props<Item>): ReactNode {
  const { data, hasNextPage, fetchNextPage, refetch } = query;
  // An edit between two pages can move an item from one into the other.
  const items = useMemo(
    () => [...new Map(data?.pages.flatMap((page) => page.items).map((item) => [keyOf(item), item])).values()],
    [data, keyOf],
  );

  async function loadMore(): Promise<void> {
    const after = await fetchNextPage({ cancelRefetch: false });
    // A refresh under way is joined, not cut short, and then the next page is still to be fetched.
    if (after.isSuccess && after.data.pages.length === data?.pages.length)
      await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <List
      onRefresh={refetch}
      {...list}
      items={items}
      keyOf={keyOf}
      empty={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      footer={hasNextPage ? <NextPage query={query} /> : footer}
      onEndReached={() => hasNextPage && void loadMore()}
    />
  );
}
