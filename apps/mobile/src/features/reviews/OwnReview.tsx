import { getMyReviews, type RatedBook } from '@bookstore/domain/api/reviews';
import { useFocusEffect } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';

import { invalidate } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { confirm } from '@/platform/confirm';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { refreshRatings, useDeleteReview, useMyReviews } from './queries';
import { ReviewBody } from './ReviewBody';

const tones = { pending: 'info', published: 'success', rejected: 'warning' } as const;

/** An editor may decide at any time, and the book's rating must then agree with the badge. */
function useModerationNews(isPending: boolean): void {
  useFocusEffect(useCallback(() => void (isPending && invalidate(getMyReviews)), [isPending]));
  const wasPending = useRef(isPending);
  useEffect(() => {
    if (wasPending.current && !isPending) refreshRatings();
    wasPending.current = isPending;
  }, [isPending]);
}

/** The customer's own review of a work, whatever its state, or the button to write one. */
export function OwnReview({ book }: { book: RatedBook }): ReactNode {
  const { t } = useI18n();
  const review = useMyReviews().data?.items.find(({ workId }) => workId === book.workId);
  const remove = useDeleteReview();
  const write = (): void => open('WriteReview', { bookId: book.id });
  useModerationNews(review?.status === 'pending');

  if (!review)
    return <Button variant="secondary" icon={PenLine} label={t('reviews.write')} onPress={write} />;
  const { id, status } = review;

  async function askToDelete(): Promise<void> {
    const question = {
      title: t('reviews.deleteQuestion'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) remove(id);
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Text preset="label">{t('reviews.yours')}</Text>
        <Badge tone={tones[status]} label={t(`reviews.status.${status}`)} />
      </Row>
      <ReviewBody review={review} />
      {status !== 'published' && (
        <Text preset="caption" color="muted">
          {t(`reviews.statusNote.${status}`)}
        </Text>
      )}
      <Row gap="sm" wrap>
        <Button variant="secondary" compact label={t('reviews.edit')} onPress={write} />
        <Button variant="quiet" compact label={t('common.delete')} onPress={() => void askToDelete()} />
      </Row>
    </Card>
  );
}
