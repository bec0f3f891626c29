import { route } from '@/navigation/route';

import { LazyReaderScreen } from './LazyReaderScreen';

export const readerRoutes = {
  Reader: route(() => LazyReaderScreen, {
    path: 'read/:bookId',
    fullScreen: true,
    noShake: true,
    noSwipeBack: true,
    parse: { sample: (value) => value === 'true' },
  }),
};
