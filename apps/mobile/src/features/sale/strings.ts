import { defineStrings } from '@/i18n/define-strings';

export const saleStrings = defineStrings({
  en: {
    title: 'Sale',
    sort: 'Sort by',
    discount: 'Biggest discount',
    price: 'Lowest price',
    empty: 'Nothing on sale just now',
    emptyMessage: 'Tap the heart on a book, and we’ll tell you when its price drops.',
  },
  et: {
    title: 'Soodusmüük',
    sort: 'Järjestus',
    discount: 'Suurim soodustus',
    price: 'Madalaim hind',
    empty: 'Praegu soodustusi pole',
    emptyMessage: 'Puuduta raamatu juures südant ja anname teada, kui hind langeb.',
  },
  ru: {
    title: 'Распродажа',
    sort: 'Сортировка',
    discount: 'По скидке',
    price: 'По цене',
    empty: 'Сейчас скидок нет',
    emptyMessage: 'Отметьте книгу сердечком, и мы сообщим, когда она подешевеет.',
  },
});
