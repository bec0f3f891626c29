import { route } from '@/navigation/route';

import { HomeScreen } from './HomeScreen';

export const homeRoutes = { Home: route(() => HomeScreen, { path: '' }) };
