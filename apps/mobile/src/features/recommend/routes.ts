import { route } from '@/navigation/route';

import { RecommendScreen } from './RecommendScreen';

export const recommendRoutes = {
  Recommend: route(() => RecommendScreen, { path: 'recommend', tab: 'Discover' }),
};
