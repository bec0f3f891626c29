import type { Book } from '@bookstore/domain/api/catalogue';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoughtNote } from '@/features/wishlist/BoughtNote';
import { HeartButton } from '@/features/wishlist/HeartButton';
import { space, TARGET } from '@/theme/tokens';
import { BookCover, COVER_RATIO } from '@/ui/BookCover';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Loading, Skeleton } from '@/ui/Skeleton';
import { StockLabel } from '@/ui/StockLabel';
import { Text } from '@/ui/Text';

import { BookPrice } from './BookPrice';
import { openBook } from './open-book';

const COVER_WIDTH = 62;

interface Props {
  book: Book;
  /** A small line over the title, such as a place in a series. */
  overline?: string;
  /** Follows the stock state: "also as e-book". */
  stockSuffix?: string;
  /** A last line inside the row's link. */
  note?: ReactNode;
  /** Controls of its own, under the link. */
  footer?: ReactNode;
  /** Replaces the heart. */
  trailing?: ReactNode;
  onPress?: (book: Book) => void;
}

export const BookRow = memo(function BookRow({
  book,
  overline,
  stockSuffix,
  note,
  footer,
  trailing = <HeartButton book={book} />,
  onPress = openBook,
}: Props): ReactNode {
  return (
    <View>
      <Link to={['Book', { id: book.id }]} onPress={() => onPress(book)} style={styles.link}>
        <BookCover book={book} width={COVER_WIDTH} />
        <Column gap="xs" grow>
          <Column style={styles.names}>
            {!!overline && (
              <Text preset="overline" color="accent">
                {overline}
              </Text>
            )}
            <Text preset="bookTitle" numberOfLines={2}>
              {book.title}
            </Text>
            {book.authors.length > 0 && (
              <Text preset="caption" color="muted" numberOfLines={1}>
                {book.authors.join(', ')}
              </Text>
            )}
          </Column>
          <BookPrice book={book} />
          <StockLabel book={book} suffix={stockSuffix} />
          <BoughtNote book={book} />
          {typeof note === 'string' ? (
            <Text preset="caption" color="muted">
              {note}
            </Text>
          ) : (
            note
          )}
        </Column>
      </Link>
      <View style={styles.trailing}>{trailing}</View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
});

export function BookRowsSkeleton({ rows = 6 }: { rows?: number }): ReactNode {
  return (
    <Loading>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} gap="lg" align="flex-start" style={styles.skeleton}>
          <Skeleton width={COVER_WIDTH} height={COVER_WIDTH * COVER_RATIO} />
          <Column gap="md" grow>
            <Skeleton width="70%" height={18} />
            <Skeleton width="45%" height={12} />
            <Skeleton width="25%" />
          </Column>
        </Row>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', gap: space.lg, paddingVertical: space.lg },
  names: { paddingRight: TARGET - space.sm },
  trailing: { position: 'absolute', top: space.xs, right: -space.sm },
  footer: { paddingLeft: COVER_WIDTH + space.lg, paddingBottom: space.md },
  skeleton: { paddingTop: space.lg },
});
