import { defineStrings } from '@/i18n/define-strings';

export const recommendStrings = defineStrings({
  en: {
    title: 'What to read next', forWhom: 'Who is it for?', me: 'For me', friend: 'For a friend', age: 'Age', anyAge: 'Any age',
    guest: 'Sign in, and we’ll start from the books you’ve bought and wished for.',
    bought: 'Because you bought “{{title}}”', wished: 'Because you wished for “{{title}}”', series: 'More of the series “{{series}}”', author: 'More by {{author}}',
    popular: 'Popular with our readers', popularIn: 'Popular in {{genre}}', empty: 'Nothing fits all of that', emptyMessage: 'Add a genre, or choose another age.',
  },
  et: {
    title: 'Mida lugeda', forWhom: 'Kellele?', me: 'Mulle', friend: 'Sõbrale', age: 'Vanus', anyAge: 'Iga vanus',
    guest: 'Logi sisse, siis lähtume sinu ostudest ja soovidest.',
    bought: 'Sest ostsid raamatu „{{title}}“', wished: 'Sest sinu soovides on „{{title}}“', series: 'Veel sarjast „{{series}}“', author: 'Veel autorilt {{author}}',
    popular: 'Meie lugejate lemmik', popularIn: 'Menukas žanris „{{genre}}“', empty: 'Sellist raamatut ei leidnud', emptyMessage: 'Lisa mõni žanr või vali teine vanus.',
  },
  ru: {
    title: 'Что почитать', forWhom: 'Для кого?', me: 'Мне', friend: 'Другу', age: 'Возраст', anyAge: 'Любой возраст',
    guest: 'Войдите, и мы учтём ваши покупки и список желаний.',
    bought: 'Вы купили книгу «{{title}}»', wished: 'В ваших желаниях есть «{{title}}»', series: 'Ещё из серии «{{series}}»', author: 'Ещё от автора: {{author}}',
    popular: 'Выбор наших читателей', popularIn: 'Популярно в жанре «{{genre}}»', empty: 'Ничего не подошло', emptyMessage: 'Добавьте жанр или выберите другой возраст.',
  },
});
