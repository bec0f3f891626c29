import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { space, TARGET } from '@/theme/tokens';
import { BookCover, COVER_RATIO } from '@/ui/BookCover';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Skeleton } from '@/ui/Skeleton';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

const LONG_TITLE = 60;

function useCoverWidth(): number {
  return Math.round(Math.min(200, Math.max(112, useWindowDimensions().height * 0.175)));
}

function Rating({ details: { ratingAvg, ratingCount } }: { details: BookDetails }): ReactNode {
  const { t, number } = useI18n();
  return (
    <>
      {ratingAvg !== null && <Stars value={ratingAvg} />}
      <Text preset="caption" color="muted">
        {ratingAvg === null
          ? t('book.notRated')
          : `${number(ratingAvg, 1)} · ${t('book.reviews', { count: ratingCount })}`}
      </Text>
    </>
  );
}

export function BookHead({ book, details }: { book: Book; details?: BookDetails }): ReactNode {
  return (
    <Column align="center">
      <BookCover book={book} width={useCoverWidth()} />
      <Text
        selectable
        preset={book.title.length > LONG_TITLE ? 'heading' : 'title'}
        heading={1}
        align="center"
        style={styles.title}
      >
        {book.title}
      </Text>
      <Row wrap justify="center" style={styles.authors}>
        {book.authors.map((name) => (
          <Link key={name} to={['Author', { name }]} style={styles.author}>
            <Text color="accent" align="center">
              {name}
            </Text>
          </Link>
        ))}
      </Row>
      <Row gap="sm" wrap justify="center" style={styles.rating}>
        {details && <Rating details={details} />}
      </Row>
    </Column>
  );
}

export function BookHeadSkeleton(): ReactNode {
  const width = useCoverWidth();
  return (
    <Column gap="lg" align="center">
      <Skeleton width={width} height={width * COVER_RATIO} />
      <Skeleton width="55%" height={28} />
      <Skeleton width="35%" />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.lg },
  authors: { marginTop: -space.sm, marginBottom: -space.xs, maxWidth: '100%' },
  author: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: space.sm },
  rating: { minHeight: 20, pointerEvents: 'none' },
});
