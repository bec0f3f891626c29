import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const storesRoutes = {
  Stores: route(placeholder<{ bookId?: string }>('Stores'), { path: 'stores' }),
};
