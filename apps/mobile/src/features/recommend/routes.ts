import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const recommendRoutes = {
  Recommend: route(placeholder('Recommend'), { path: 'recommend' }),
};
