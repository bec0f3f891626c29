import { getBook } from '@bookstore/domain/api/catalogue';
import type { ReplyOf } from '@bookstore/domain/api/endpoint';
import {
  blockAuthor,
  deleteReview,
  getMyReviews,
  listReviews,
  type OwnReview,
  reportReview,
  type ReportReason,
  type Review,
  type ReviewForm,
  unblockAuthor,
  writeReview,
} from '@bookstore/domain/api/reviews';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { JOINED } from '@/api/joined';
import { invalidate, useApiQuery } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { toast, toastError } from '@/ui/toast';

export function useMyReviews(): UseQueryResult<ReplyOf<typeof getMyReviews>> {
  return useApiQuery(getMyReviews, {}, JOINED);
}

/** Lists of reviews are the same for everyone. This leaves out my own, and those I blocked or reported. */
export function useIsForMe(): (review: Review) => boolean {
  const mine = useMyReviews().data;
  return ({ id, authorKey }) =>
    !mine ||
    !(
      mine.reportedIds.includes(id) ||
      mine.items.some((own) => own.id === id) ||
      mine.blockedAuthors.some((author) => author.authorKey === authorKey)
    );
}

export function refreshRatings(): void {
  void invalidate(getBook);
  void invalidate(listReviews);
}

/** Replacing or deleting a published review changes the book's rating too. */
function refreshAfterOwnChange(): Promise<void> {
  refreshRatings();
  return invalidate(getMyReviews);
}

export function useWriteReview(bookId: string): UseMutationResult<OwnReview, Error, ReviewForm> {
  return useMutation({
    mutationFn: (body) => api(writeReview, { params: { bookId }, body }),
    onSuccess: refreshAfterOwnChange,
  });
}

function useAction<Input>(call: (input: Input) => Promise<void>, done: string): (input: Input) => void {
  return useMutation({
    mutationFn: call,
    onSuccess: () => invalidate(getMyReviews).then(() => toast(done)),
    onError: toastError,
  }).mutate;
}

export function useDeleteReview(): (id: string) => void {
  return useAction(
    (id: string) => api(deleteReview, { params: { id } }).then(refreshAfterOwnChange),
    useI18n().t('reviews.deleted'),
  );
}

export function useReport(): (report: { id: string; reason: ReportReason }) => void {
  return useAction(
    ({ id, reason }) => api(reportReview, { params: { id }, body: { reason } }),
    useI18n().t('reviews.reported'),
  );
}

export function useBlock(): (reviewId: string) => void {
  return useAction((id) => api(blockAuthor, { params: { id } }), useI18n().t('reviews.blocked'));
}

export function useUnblock(): (authorKey: string) => void {
  return useAction(
    (authorKey) => api(unblockAuthor, { params: { authorKey } }),
    useI18n().t('reviews.unblocked'),
  );
}
