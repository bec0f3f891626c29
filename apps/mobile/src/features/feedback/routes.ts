import { route } from '@/navigation/route';

import { FeedbackScreen } from './FeedbackScreen';

export const feedbackRoutes = {
  Feedback: route(() => FeedbackScreen, { path: 'feedback', modal: true, noShake: true }),
};
