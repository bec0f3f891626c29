import { z } from 'zod';

import type { Length } from '../characters';
import { endpoint } from './endpoint';
import { bookIdParams, id, idParams, instant, pageOf, pageQuery } from './fields';
import { prose } from './prose';

export const REVIEW_LENGTH: Length = { least: 10, most: 2000 };

export const reviewStatuses = ['pending', 'published', 'rejected'] as const;
export type ReviewStatus = (typeof reviewStatuses)[number];

export const reportReasons = ['offensive', 'spam', 'spoiler', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

const stars = z.int().min(1).max(5);

export const reviewSchema = z
  .object({
    id,
    workId: id,
    authorKey: id
      .nullable()
      .describe('The same on all reviews by one author; null once the account is deleted.'),
    authorName: z.string().nullable(),
    isBought: z.boolean().describe('Whether the author bought the work here.'),
    stars,
    text: z.string(),
    createdAt: instant,
  })
  .meta({ id: 'Review' });

export type Review = z.infer<typeof reviewSchema>;

const ownReviewSchema = reviewSchema.extend({ status: z.enum(reviewStatuses) }).meta({ id: 'OwnReview' });

export type OwnReview = z.infer<typeof ownReviewSchema>;

export const reviewFormSchema = z.object({ stars, text: prose(REVIEW_LENGTH) });

export type ReviewForm = z.infer<typeof reviewFormSchema>;

export const ratingSchema = z.object({
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  starCounts: z.array(z.int()).describe('How many reviews gave one star, two stars, and so on.'),
});

const ratedBookSchema = z.object({ id, workId: id, title: z.string(), ...ratingSchema.shape });

export type RatedBook = z.infer<typeof ratedBookSchema>;

export const listReviews = endpoint({
  method: 'GET',
  path: '/books/{bookId}/reviews',
  summary: 'The published reviews of every edition of a book, newest first',
  access: 'public',
  params: bookIdParams,
  query: pageQuery.extend({ stars: z.coerce.number<number>().pipe(stars).optional() }),
  reply: pageOf(reviewSchema).extend({
    book: ratedBookSchema.nullable().describe('On the first page only.'),
  }),
});

export const writeReview = endpoint({
  method: 'PUT',
  path: '/books/{bookId}/review',
  summary: 'Write or replace my review of a work. It is pending until staff publish it',
  access: 'customer',
  params: bookIdParams,
  body: reviewFormSchema,
  reply: ownReviewSchema,
  problems: ['book_not_found'],
});

export const deleteReview = endpoint({
  method: 'DELETE',
  path: '/reviews/{id}',
  summary: 'Delete my review',
  access: 'customer',
  params: idParams,
  problems: ['not_found'],
});

export const getMyReviews = endpoint({
  method: 'GET',
  path: '/account/reviews',
  summary: 'My reviews, and what I have chosen not to see of others',
  access: 'customer',
  reply: z.object({
    items: z.array(ownReviewSchema),
    reportedIds: z.array(id),
    blockedAuthors: z.array(z.object({ authorKey: id, authorName: z.string().nullable() })),
  }),
});

export const reportReview = endpoint({
  method: 'PUT',
  path: '/reviews/{id}/report',
  summary: 'Report a review to staff',
  access: 'customer',
  params: idParams,
  body: z.object({ reason: z.enum(reportReasons) }),
  problems: ['not_found'],
});

export const blockAuthor = endpoint({
  method: 'PUT',
  path: '/reviews/{id}/block',
  summary: 'Stop seeing the reviews of this review’s author',
  access: 'customer',
  params: idParams,
  problems: ['not_found'],
});

export const unblockAuthor = endpoint({
  method: 'DELETE',
  path: '/blocked-authors/{authorKey}',
  summary: 'See an author’s reviews again',
  access: 'customer',
  params: z.object({ authorKey: id }),
});
