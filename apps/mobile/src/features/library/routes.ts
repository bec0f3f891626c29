import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const libraryRoutes = {
  Library: route(placeholder('Library'), { path: 'library', signIn: true }),
};
