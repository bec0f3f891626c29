import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const shakeRoutes = {
  Shake: route(placeholder('Shake'), { path: 'shake' }),
};
