import { route } from '@/navigation/route';

import { ShakeScreen } from './ShakeScreen';

export const shakeRoutes = { Shake: route(() => ShakeScreen, { path: 'shake' }) };
