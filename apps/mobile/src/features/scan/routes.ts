import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const scanRoutes = {
  Scan: route(placeholder('Scan'), { path: 'scan', modal: true, noShake: true }),
};
