import { lazyScreen, route } from '@/navigation/route';

export const newsRoutes = {
  Article: route(() => lazyScreen(async () => (await import('./ArticleScreen')).ArticleScreen), {
    path: 'news/:id',
  }),
};
