import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const saleRoutes = {
  Sale: route(placeholder('Sale'), { path: 'sale' }),
};
