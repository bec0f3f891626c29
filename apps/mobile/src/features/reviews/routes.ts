import { route } from '@/navigation/route';

import { ReviewsScreen } from './ReviewsScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

export const reviewsRoutes = {
  Reviews: route(() => ReviewsScreen, { path: 'books/:bookId/reviews' }),
  WriteReview: route(() => WriteReviewScreen, {
    path: 'books/:bookId/review',
    signIn: true,
    modal: true,
    noShake: true,
  }),
};
