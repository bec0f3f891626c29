import type { Book } from '@bookstore/domain/api/catalogue';
import { memo, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { GUTTER, space } from '@/theme/tokens';
import { BookCover, COVER_RATIO } from '@/ui/BookCover';
import { useColumn } from '@/ui/column';
import { Column, Row } from '@/ui/layout';
import { Loading, Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { BookPrice } from './BookPrice';
import { openBook } from './open-book';

const TILE_WIDTHS = [124, 114, 134] as const;

/** The width at which the last cover is cut by the screen's edge, which shows that the row goes on. */
function useTileWidth(): number {
  const room = useColumn().width + GUTTER;
  const scale = Math.min(1.4, Math.max(1, useWindowDimensions().fontScale));
  const isCut = (width: number): boolean =>
    Math.abs((room % (width * scale + space.md)) / (width * scale) - 0.5) < 0.35;
  return Math.round((TILE_WIDTHS.find(isCut) ?? TILE_WIDTHS[0]) * scale);
}

const BookTile = memo(function BookTile({ book, width }: { book: Book; width: number }): ReactNode {
  return (
    <Touchable role="link" onPress={() => openBook(book)} style={[styles.tile, { width }]}>
      <BookCover book={book} width={width} />
      <Column>
        <Text preset="captionStrong" numberOfLines={1}>
          {book.title}
        </Text>
        <Text preset="caption" color="muted" numberOfLines={1}>
          {book.authors.join(', ')}
        </Text>
        <BookPrice book={book} size="small" />
      </Column>
    </Touchable>
  );
});

/** A row of covers that scrolls sideways, out through its parent's margins to the screen's edges. */
export function BookShelf({ books }: { books: readonly Book[] }): ReactNode {
  const width = useTileWidth();
  return (
    <FlatList
      horizontal
      data={books}
      renderItem={({ item }) => <BookTile book={item} width={width} />}
      initialNumToRender={Math.ceil(useColumn().width / width)}
      windowSize={3}
      // A mouse needs the bar to scroll sideways.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.shelf}
      contentContainerStyle={styles.tiles}
    />
  );
}

export function BookShelfSkeleton(): ReactNode {
  const width = useTileWidth();
  return (
    <Loading>
      <Skeleton width="55%" height={24} />
      <Row gap="md" style={styles.clipped}>
        {Array.from({ length: 9 }, (_, index) => (
          <Skeleton key={index} width={width} height={width * COVER_RATIO} />
        ))}
      </Row>
      <Skeleton width="80%" />
    </Loading>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -GUTTER, flexGrow: 0 },
  tiles: { gap: space.md, paddingHorizontal: GUTTER },
  tile: { gap: space.sm },
  clipped: { overflow: 'hidden', marginRight: -GUTTER },
});
