import { defineStrings } from '@/i18n/define-strings';

export const feedbackStrings = defineStrings({
  en: {
    title: 'Feedback',
    intro: 'Tell us what works and what doesn’t.',
    topic: 'What is it about?',
    topics: {
      app: 'The app',
      shop: 'The shop',
      other: 'Other',
    },
    text: 'Your message',
    wantsReply: 'I’d like a reply by e-mail',
    send: 'Send',
    thanks: 'Thank you',
    thanksMessage: 'Your message has reached us.',
    thanksReply: 'Your message has reached us, and we’ll answer by e-mail.',
  },
  et: {
    title: 'Tagasiside',
    intro: 'Anna teada, mis toimib ja mis mitte.',
    topic: 'Mille kohta?',
    topics: {
      app: 'Rakendus',
      shop: 'Pood',
      other: 'Muu',
    },
    text: 'Sinu sõnum',
    wantsReply: 'Soovin vastust e-postiga',
    send: 'Saada',
    thanks: 'Aitäh',
    thanksMessage: 'Sinu sõnum jõudis meieni.',
    thanksReply: 'Sinu sõnum jõudis meieni ja vastame e-postiga.',
  },
  ru: {
    title: 'Обратная связь',
    intro: 'Расскажите, что вам нравится, а что нет.',
    topic: 'О чём ваше сообщение?',
    topics: {
      app: 'Приложение',
      shop: 'Магазин',
      other: 'Другое',
    },
    text: 'Ваше сообщение',
    wantsReply: 'Хочу получить ответ по эл. почте',
    send: 'Отправить',
    thanks: 'Спасибо',
    thanksMessage: 'Мы получили ваше сообщение.',
    thanksReply: 'Мы получили ваше сообщение и ответим по электронной почте.',
  },
});
