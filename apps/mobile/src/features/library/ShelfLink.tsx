import type { OwnedBook } from '@bookstore/domain/api/library';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';
import { BookCover } from '@/ui/BookCover';
import { Column } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Text } from '@/ui/Text';

interface Props {
  book: OwnedBook;
  coverWidth: number;
  overline?: string;
  children: ReactNode;
}

/** An owned book's cover and names, which open it in the reader. */
export function ShelfLink({ book, coverWidth, overline, children }: Props): ReactNode {
  return (
    <Link to={['Reader', { bookId: book.id }]} style={styles.link}>
      <BookCover book={book} width={coverWidth} />
      <Column gap="xs" grow>
        <Column>
          {!!overline && (
            <Text preset="overline" color="accent">
              {overline}
            </Text>
          )}
          <Text preset="bookTitle" numberOfLines={2}>
            {book.title}
          </Text>
          {!overline && (
            <Text preset="caption" color="muted" numberOfLines={1}>
              {book.authors.join(', ')}
            </Text>
          )}
        </Column>
        {children}
      </Column>
    </Link>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
