import { route } from '@/navigation/route';

import { SearchScreen } from './SearchScreen';
import { AuthorScreen, SeriesScreen } from './WorksScreens';

export const searchRoutes = {
  Search: route(() => SearchScreen, { path: 'search' }),
  Author: route(() => AuthorScreen, { path: 'authors/:name' }),
  Series: route(() => SeriesScreen, { path: 'series/:name' }),
};
