import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const homeRoutes = {
  Home: route(placeholder('Home'), { path: '' }),
};
