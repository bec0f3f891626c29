import { defineStrings } from '@/i18n/define-strings';

export const shakeStrings = defineStrings({
  en: {
    title: 'Lucky deals',
    hint: 'Shake your phone at any time for ten more.',
    again: 'Shuffle',
    setting: 'Shake for deals',
  },
  et: {
    title: 'Õnneleiud',
    hint: 'Raputa telefoni ja saad kümme uut.',
    again: 'Sega uuesti',
    setting: 'Raputa, et näha soodustusi',
  },
  ru: {
    title: 'Случайные скидки',
    hint: 'Встряхните телефон — появятся ещё десять.',
    again: 'Перемешать',
    setting: 'Скидки при встряхивании',
  },
});
