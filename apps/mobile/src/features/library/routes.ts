import { route } from '@/navigation/route';

import { LibraryScreen } from './LibraryScreen';

export const libraryRoutes = {
  Library: route(() => LibraryScreen, { path: 'library', tab: 'Account', signIn: true }),
};
