import type { BookDetails } from '@bookstore/domain/api/catalogue';
import { type OwnReview, REVIEW_LENGTH, reviewFormSchema } from '@bookstore/domain/api/reviews';
import { type ReactNode, useEffect } from 'react';
import { Controller } from 'react-hook-form';

import { useKnownBook } from '@/features/book/known-book';
import { useI18n } from '@/i18n/use-i18n';
import { goBack } from '@/navigation/navigate';
import type { ScreenProps } from '@/navigation/route';
import { Banner } from '@/ui/Banner';
import { BookCover } from '@/ui/BookCover';
import { Button } from '@/ui/Button';
import { useZodForm } from '@/ui/form';
import { Column, Row } from '@/ui/layout';
import { ProseField } from '@/ui/ProseField';
import { QueryView, type Query } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { StarInput } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/use-discard-guard';

import { useMyReviews, useWriteReview } from './queries';

function ReviewForm({ book, earlier }: { book: BookDetails; earlier: OwnReview | undefined }): ReactNode {
  const { t, errorText } = useI18n();
  const { control, submitTo, formState } = useZodForm(reviewFormSchema, {
    stars: earlier?.stars ?? 0,
    text: earlier?.text ?? '',
  });
  const { mutate, isPending, isSuccess, error } = useWriteReview(book.id);
  useDiscardGuard(!!formState.dirtyFields.text && !isSuccess);

  // As an effect, so that the guard above has stood down first.
  useEffect(() => {
    if (!isSuccess) return;
    goBack();
    toast(t('reviews.sent'));
  }, [isSuccess, t]);

  const submit = submitTo({ mutate, isPending });
  const footer = (
    <>
      {error && <Banner tone="error" text={errorText(error)} />}
      <Button label={t('reviews.submit')} loading={isPending} onPress={submit} />
    </>
  );

  return (
    <Screen title={t(earlier ? 'reviews.edit' : 'reviews.write')} footer={footer}>
      <Row gap="lg">
        <BookCover book={book} width={48} />
        <Column grow>
          <Text preset="bookTitle">{book.title}</Text>
          <Text preset="caption" color="muted">
            {book.authors.join(', ')}
          </Text>
        </Column>
      </Row>
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <Column align="center">
            <Text preset="captionStrong" aria-hidden>
              {t('reviews.rating')}
            </Text>
            <StarInput label={t('reviews.rating')} value={field.value} onChange={field.onChange} />
            {fieldState.error && (
              <Text preset="caption" color="danger" role="alert">
                {t('reviews.ratingMissing')}
              </Text>
            )}
          </Column>
        )}
      />
      <ProseField control={control} name="text" label={t('reviews.yours')} length={REVIEW_LENGTH} />
      <Text preset="caption" color="muted">
        {t('reviews.moderated')}
      </Text>
    </Screen>
  );
}

export function WriteReviewScreen({ params }: ScreenProps<{ bookId: string }>): ReactNode {
  const { t } = useI18n();
  const book = useKnownBook(params.bookId);
  const mine = useMyReviews();

  if (book.data && mine.data) {
    const { workId } = book.data;
    return (
      <ReviewForm book={book.data} earlier={mine.data.items.find((review) => review.workId === workId)} />
    );
  }
  const waiting: Query<unknown> = book.data ? mine : book;
  return (
    <Screen title={t('reviews.write')}>
      <QueryView query={waiting}>{() => null}</QueryView>
    </Screen>
  );
}
