import { lazyScreen, route } from '@/navigation/route';

import { IsbnScreen } from './IsbnScreen';

export const scanRoutes = {
  Scan: route(() => lazyScreen(() => import('./ScanScreen').then((module) => module.ScanScreen)), {
    path: 'scan',
    noShake: true,
  }),
  Isbn: route(() => IsbnScreen, { path: 'isbn/:isbn' }),
};
