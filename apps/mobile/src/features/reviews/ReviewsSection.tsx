import type { BookDetails } from '@bookstore/domain/api/catalogue';
import { Fragment, type ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { Button } from '@/ui/Button';
import { Column, Divider } from '@/ui/layout';
import { Section } from '@/ui/Section';

import { OwnReview } from './OwnReview';
import { useIsForMe } from './queries';
import { RatingSummary } from './RatingSummary';
import { ReviewItem } from './ReviewItem';

/** Book detail's part: the rating, my review and the newest few, all but mine from the book's own reply. */
export function ReviewsSection({ book }: { book: BookDetails }): ReactNode {
  const { t } = useI18n();
  const reviews = book.reviews.filter(useIsForMe());

  return (
    <Section title={t('reviews.title')}>
      <RatingSummary book={book} />
      <OwnReview book={book} />
      <Column>
        {reviews.map((review, index) => (
          <Fragment key={review.id}>
            {index > 0 && <Divider />}
            <ReviewItem review={review} />
          </Fragment>
        ))}
        {book.ratingCount > book.reviews.length && (
          <Button
            variant="secondary"
            label={t('reviews.all')}
            onPress={() => open('Reviews', { bookId: book.id })}
          />
        )}
      </Column>
    </Section>
  );
}
