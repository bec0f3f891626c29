import { route } from '@/navigation/route';

import { AlertsScreen } from './AlertsScreen';

export const alertsRoutes = {
  Alerts: route(() => AlertsScreen, { path: 'alerts', tab: 'Wishlist', signIn: true }),
};
