import type { Book } from '@bookstore/domain/api/catalogue';
import { memo, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { HeartButton } from '@/features/wishlist/HeartButton';
import { makeStyles } from '@/theme/theme';
import { GUTTER, radius, space, TARGET } from '@/theme/tokens';
import { BookCover, COVER_RATIO } from '@/ui/BookCover';
import { useColumn } from '@/ui/column';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Loading, Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { useIsDrawn } from '@/ui/use-is-drawn';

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
  const styles = useStyles();
  const isDrawn = useIsDrawn();
  return (
    <View style={{ width }}>
      <Link to={['Book', { id: book.id }]} onPress={() => openBook(book)} style={styles.tile}>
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
      </Link>
      {isDrawn && (
        <View style={[styles.heart, { top: width * COVER_RATIO - TARGET }]}>
          <View style={styles.disc} />
          <HeartButton book={book} />
        </View>
      )}
    </View>
  );
});

/** A short row of covers that scrolls sideways, out through its parent's margins to the screen's edges. */
export function BookShelf({ books }: { books: readonly Book[] }): ReactNode {
  const styles = useStyles();
  const width = useTileWidth();
  const inSight = Math.ceil((useColumn().width + GUTTER) / (width + space.md));
  const shown = useIsDrawn() ? books : books.slice(0, inSight);
  return (
    <ScrollView
      horizontal
      // A mouse needs the bar to scroll sideways.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.shelf}
      contentContainerStyle={styles.tiles}
    >
      {shown.map((book) => (
        <BookTile key={book.id} book={book} width={width} />
      ))}
    </ScrollView>
  );
}

export function BookShelfSkeleton(): ReactNode {
  const styles = useStyles();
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

const useStyles = makeStyles(({ colors }) => ({
  shelf: { marginHorizontal: -GUTTER, flexGrow: 0 },
  tiles: { gap: space.md, paddingHorizontal: GUTTER },
  tile: { gap: space.sm },
  heart: { position: 'absolute', right: 0 },
  disc: { position: 'absolute', inset: space.xs, borderRadius: radius.pill, backgroundColor: colors.surface },
  clipped: { overflow: 'hidden', marginRight: -GUTTER },
}));
