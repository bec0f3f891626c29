import { route } from '@/navigation/route';

import { SaleScreen } from './SaleScreen';

export const saleRoutes = { Sale: route(() => SaleScreen, { path: 'sale' }) };
