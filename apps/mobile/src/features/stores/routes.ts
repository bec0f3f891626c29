import { route } from '@/navigation/route';

import { StoresScreen } from './StoresScreen';

export const storesRoutes = { Stores: route(() => StoresScreen, { path: 'stores', tab: 'Discover' }) };
