import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const searchRoutes = {
  Search: route(placeholder('Search'), { path: 'search' }),
  Author: route(placeholder<{ name: string }>('Author'), { path: 'authors/:name' }),
  Series: route(placeholder<{ name: string }>('Series'), { path: 'series/:name' }),
};
