import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const newsRoutes = {
  Article: route(placeholder<{ id: string }>('Article'), { path: 'news/:id' }),
};
