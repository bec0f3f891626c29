import { route } from '@/navigation/route';

import { ReaderScreen } from './ReaderScreen';

export const readerRoutes = {
  Reader: route(ReaderScreen, {
    path: 'read/:bookId',
    fullScreen: true,
    noShake: true,
    noSwipeBack: true,
    parse: { sample: (value) => value === 'true' },
  }),
};
