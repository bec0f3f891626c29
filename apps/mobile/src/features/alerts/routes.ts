import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const alertsRoutes = {
  Alerts: route(placeholder('Alerts'), { path: 'alerts', signIn: true }),
};
