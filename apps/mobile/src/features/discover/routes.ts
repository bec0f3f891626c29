import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const discoverRoutes = {
  Discover: route(placeholder('Discover'), { path: 'discover' }),
  List: route(placeholder<{ id: string }>('List'), { path: 'lists/:id' }),
  Genre: route(placeholder<{ genre: string }>('Genre'), { path: 'genres/:genre' }),
};
