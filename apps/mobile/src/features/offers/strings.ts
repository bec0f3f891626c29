import { defineStrings } from '@/i18n/define-strings';

export const offersStrings = defineStrings({
  en: {
    appOnly: 'Only in the app',
    upTo: 'up to −{{percent}}%',
    endsToday: 'Ends today at {{time}}',
    endsTomorrow: 'Ends tomorrow',
    endsOn: 'Ends {{date}}',
    ended: 'This offer has ended',
    endedMessage: 'Plenty of other books are on sale.',
    seeSale: 'See the sale',
    empty: 'The books in this offer have sold out',
  },
  et: {
    appOnly: 'Ainult äpis',
    upTo: 'kuni −{{percent}}%',
    endsToday: 'Lõpeb täna kell {{time}}',
    endsTomorrow: 'Lõpeb homme',
    endsOn: 'Viimane päev {{date}}',
    ended: 'See pakkumine on lõppenud',
    endedMessage: 'Paljud teised raamatud on praegu soodsamad.',
    seeSale: 'Vaata soodusmüüki',
    empty: 'Selle pakkumise raamatud on otsas',
  },
  ru: {
    appOnly: 'Только в приложении',
    upTo: 'до −{{percent}}%',
    endsToday: 'Сегодня до {{time}}',
    endsTomorrow: 'Завтра последний день',
    endsOn: 'До {{date}}',
    ended: 'Акция закончилась',
    endedMessage: 'Скидки есть на многие другие книги.',
    seeSale: 'К распродаже',
    empty: 'Книги этой акции закончились',
  },
});
