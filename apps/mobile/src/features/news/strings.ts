import { defineStrings } from '@/i18n/define-strings';

export const newsStrings = defineStrings({
  en: {
    title: 'Book news',
    kinds: { news: 'News', review: 'Review' },
    books: 'Books in this article',
    empty: 'No news yet',
    emptyMessage: 'Our editors are still reading.',
  },
  et: {
    title: 'Raamatu-uudised',
    kinds: { news: 'Uudis', review: 'Arvustus' },
    books: 'Raamatud selles loos',
    empty: 'Uudiseid veel pole',
    emptyMessage: 'Meie toimetajad alles loevad.',
  },
  ru: {
    title: 'Книжные новости',
    kinds: { news: 'Новость', review: 'Рецензия' },
    books: 'Книги из статьи',
    empty: 'Новостей пока нет',
    emptyMessage: 'Наши редакторы ещё читают.',
  },
});
