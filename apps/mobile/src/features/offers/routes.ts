import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const offersRoutes = {
  Offer: route(placeholder<{ id: string }>('Offer'), { path: 'offers/:id' }),
};
