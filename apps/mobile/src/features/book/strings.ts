import { defineStrings } from '@/i18n/define-strings';

export const bookStrings = defineStrings({
  en: {
    notRated: 'Not rated yet', reviews_one: '{{count, number}} review', reviews_other: '{{count, number}} reviews',
    format: 'Format', readAtOnce: 'Read at once', readMore: 'Read more', details: 'Details', publisher: 'Publisher', year: 'Year', pages: 'Pages',
    language: 'Language', age: 'For', isbn: 'ISBN', series: 'Series', inSeries: 'Book {{number}} in the series',
    articles: 'From our editors', editions: 'Other editions', alsoBought: 'Readers also bought',
  },
  et: {
    notRated: 'Veel hindamata', reviews_one: '{{count, number}} arvustus', reviews_other: '{{count, number}} arvustust',
    format: 'Vorming', readAtOnce: 'Loe kohe', readMore: 'Loe edasi', details: 'Andmed', publisher: 'Kirjastus', year: 'Aasta', pages: 'Lehekülgi',
    language: 'Keel', age: 'Vanus', isbn: 'ISBN', series: 'Sari', inSeries: 'Sarja {{number}}. raamat',
    articles: 'Meie toimetuselt', editions: 'Teised väljaanded', alsoBought: 'Lugejad ostsid ka',
  },
  ru: {
    notRated: 'Пока без оценок', reviews_one: '{{count, number}} отзыв', reviews_few: '{{count, number}} отзыва', reviews_many: '{{count, number}} отзывов', reviews_other: '{{count, number}} отзыва',
    format: 'Формат', readAtOnce: 'Читайте сразу', readMore: 'Читать дальше', details: 'Об издании', publisher: 'Издательство', year: 'Год', pages: 'Страниц',
    language: 'Язык', age: 'Возраст', isbn: 'ISBN', series: 'Серия', inSeries: 'Книга {{number}} в серии',
    articles: 'От редакции', editions: 'Другие издания', alsoBought: 'С этой книгой покупают',
  },
});
