import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const readerRoutes = {
  Reader: route(placeholder<{ bookId: string; sample?: boolean }>('Reader'), {
    path: 'read/:bookId',
    fullScreen: true,
    noShake: true,
    parse: { sample: (value) => value === 'true' },
  }),
};
