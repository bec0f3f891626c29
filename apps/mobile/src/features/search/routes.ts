import { route } from '@/navigation/route';

import { SearchScreen } from './SearchScreen';
import { AuthorScreen, SeriesScreen } from './WorksScreens';

export const searchRoutes = {
  Search: route(() => SearchScreen, { path: 'search' }),
  Author: route(() => AuthorScreen, { path: 'authors/:name', tab: 'Search' }),
  Series: route(() => SeriesScreen, { path: 'series/:name', tab: 'Search' }),
};
