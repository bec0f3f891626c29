import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const bookRoutes = {
  Book: route(placeholder<{ id: string }>('Book'), { path: 'books/:id' }),
};
