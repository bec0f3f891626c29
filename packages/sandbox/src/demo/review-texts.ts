import type { Localised } from '@bookstore/domain/locales';

export type Mood = 'loved' | 'liked' | 'mixed';

/** Invented sentences that fit any book. A review is one of each list, and sometimes only the first. */
export const reviewTexts: Localised<Record<Mood, { openings: string[]; closings: string[] }>> = {
  et: {
    loved: {
      openings: [
        'Lugesin kahe õhtuga läbi ja olin kurb, kui see otsa sai.',
        'Üks neid raamatuid, mille juurde tulen iga paari aasta tagant tagasi.',
        'Sain kingituseks ega oodanud midagi. Nüüd kingin seda ise teistele.',
        'Sõitsin selle pärast bussiga oma peatusest mööda.',
        'Keel on nii hea, et lugesin mõnda lõiku valjusti ette.',
        'Teisel lugemisel leidsin siit hoopis teise raamatu, ja veel parema.',
        'Meie lugemisklubi oli esimest korda üksmeelel.',
      ],
      closings: [
        'Mõtlen sellele siiani.',
        'Jääb kindlasti minu riiulisse.',
        'Kadestan neid, kes loevad seda esimest korda.',
        'Võtke endale vaba nädalavahetus.',
        'Laenasin õele ja tagasi vist ei saa.',
      ],
    },
    liked: {
      openings: [
        'Algus venib, aga kannatus tasub end ära.',
        'Hea kaaslane pimedaks sügisõhtuks.',
        'Oli palju parem, kui kartsin.',
        'Mõni peatükk võinuks lühem olla, tervik aga töötab.',
        'Ostsin sõbra soovitusel ega kahetse.',
      ],
      closings: ['Loen sellelt autorilt veel.', 'Lõpp oleks võinud pikem olla.', 'Ka väljaanne ise on ilus.'],
    },
    mixed: {
      openings: [
        'Saan aru, miks seda kiidetakse, aga mind see ei haaranud.',
        'Panin kaks korda kõrvale, enne kui lõpuni jõudsin.',
        'Ootused olid vist liiga suured.',
      ],
      closings: ['Ehk proovin mõne aasta pärast uuesti.', 'Üksikud leheküljed on siiski väga head.'],
    },
  },
  en: {
    loved: {
      openings: [
        'I meant to read one chapter and looked up at two in the morning.',
        'My third time through, and it has grown with me each time.',
        'Bought it for the ferry and barely noticed the crossing.',
        'I kept stopping to read sentences aloud to whoever was in the room.',
        'It had sat on my shelf for years, and I am cross with myself for waiting.',
        'Our book club argued about it for three hours, which is the highest praise we have.',
        'I slowed down near the end because I did not want to finish.',
      ],
      closings: [
        'I am still thinking about it weeks later.',
        'I have already bought a second copy to give away.',
        'Clear your weekend first.',
        'It has earned a permanent place by the bed.',
        'Everything I have read since has felt a little thin.',
      ],
    },
    liked: {
      openings: [
        'A slow start, but it repays the patience.',
        'Good company on a run of dark evenings.',
        'Much more readable than I had feared.',
        'The middle wanders, and the last third makes up for it.',
        'A friend pressed it on me, and the friend was right.',
      ],
      closings: [
        'I will look for more by this author.',
        'I only wish the ending had more room.',
        'A handsome edition, too.',
      ],
    },
    mixed: {
      openings: [
        'I can see why people love it, but it kept me at arm’s length.',
        'I put it down twice before I got to the end.',
        'Perhaps I had heard too much about it beforehand.',
      ],
      closings: ['I may try again in a few years.', 'There are some wonderful pages, all the same.'],
    },
  },
  ru: {
    loved: {
      openings: [
        'Два вечера, и книги как не бывало. Жаль, что так быстро.',
        'Перечитываю раз в несколько лет и каждый раз нахожу новое.',
        'Из-за этой книги недолго и свою остановку проехать.',
        'Язык такой, что отдельные страницы хочется читать вслух.',
        'Годами стояла на полке, а оказалась лучшей за всю зиму.',
        'В нашем книжном клубе о ней спорили три часа.',
        'Ближе к концу читаешь всё медленнее, чтобы не расставаться.',
      ],
      closings: [
        'До сих пор не выходит из головы.',
        'Второй экземпляр уже куплен в подарок.',
        'Завидую тем, кто читает впервые.',
        'Освободите для неё выходные.',
        'Останется в домашней библиотеке.',
      ],
    },
    liked: {
      openings: [
        'Начало неспешное, но терпение окупается.',
        'Хорошая компания для тёмных вечеров.',
        'Читается гораздо легче, чем можно ожидать.',
        'Середина затянута, зато финал всё искупает.',
        'Книгу посоветовали друзья, и не зря.',
      ],
      closings: ['Поищу у автора что-нибудь ещё.', 'Финалу не хватило десятка страниц.', 'И издано приятно.'],
    },
    mixed: {
      openings: [
        'Понимаю, за что её любят, но меня не захватило.',
        'Дочитать удалось только с третьей попытки.',
        'Наверное, ожидания были слишком велики.',
      ],
      closings: ['Может быть, вернусь к ней через несколько лет.', 'Отдельные страницы всё же прекрасны.'],
    },
  },
};
