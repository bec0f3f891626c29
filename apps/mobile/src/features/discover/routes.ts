import { route } from '@/navigation/route';

import { BestsellersScreen } from './BestsellersScreen';
import { DiscoverScreen } from './DiscoverScreen';
import { ListScreen } from './ListScreen';
import { GenreScreen, NewReleasesScreen } from './ShelfScreens';

export const discoverRoutes = {
  Discover: route(() => DiscoverScreen, { path: 'discover' }),
  List: route(() => ListScreen, { path: 'lists/:id', tab: 'Discover' }),
  Bestsellers: route(() => BestsellersScreen, { path: 'bestsellers', tab: 'Discover' }),
  NewReleases: route(() => NewReleasesScreen, { path: 'new-releases' }),
  Genre: route(() => GenreScreen, { path: 'genres/:genre', tab: 'Discover' }),
};
