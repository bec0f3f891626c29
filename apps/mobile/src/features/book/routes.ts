import { route } from '@/navigation/route';

import { BookScreen } from './BookScreen';

export const bookRoutes = { Book: route(() => BookScreen, { path: 'books/:id' }) };
