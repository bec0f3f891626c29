import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const feedbackRoutes = {
  Feedback: route(placeholder('Feedback'), { path: 'feedback' }),
};
