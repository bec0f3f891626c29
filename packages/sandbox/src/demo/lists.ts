import type { Localised } from '@bookstore/domain/locales';

import { booksTitled, type Demo, insertRows, linkBooks } from './demo';

const LISTS: { slug: string; title: Localised; description: Localised; books: string }[] = [
  {
    slug: 'estonia-in-ten-books',
    title: { et: 'Eesti kümnes raamatus', en: 'Estonia in ten books', ru: 'Эстония в десяти книгах' },
    description: {
      et: 'Vargamäelt Mustamäele: lood, mida siin kõik tsiteerivad.',
      en: 'From bog farm to tower block: the stories that everyone here quotes.',
      ru: 'От хутора до спального района: истории, которые здесь цитируют все.',
    },
    books: `Rehepapp|Tõde ja õigus I|Kevade|Keisri hull|Nimed marmortahvlil|Sügisball|Seltsimees laps|Hõbevalge|
      The Man Who Spoke Snakish|Компромисс`,
  },
  {
    slug: 'one-evening',
    title: { et: 'Ühe õhtuga läbi', en: 'Read in one evening', ru: 'На один вечер' },
    description: {
      et: 'Õhukesed raamatud, mis kaaluvad palju.',
      en: 'Thin books that weigh a lot.',
      ru: 'Тонкие книги, которые много весят.',
    },
    books: `Small Things Like These|Valged ööd|Собачье сердце|Animal Farm|Väike prints|Vanamees ja meri|Piiririik|
      The Great Gatsby|Чемодан`,
  },
  {
    slug: 'whodunnit',
    title: { et: 'Kes seda tegi?', en: 'Who did it?', ru: 'Кто это сделал?' },
    description: {
      et: 'Mõistatused keskaegsest apteegist lumme jäänud rongini.',
      en: 'Puzzles, from a medieval pharmacy to a snowbound train.',
      ru: 'Загадки: от средневековой аптеки до поезда в снегах.',
    },
    books: `Apteeker Melchior ja Oleviste mõistatus|And Then There Were None|Азазель|The Name of the Rose|Lumememm|
      The Thursday Murder Club|Mõrv Idaekspressis|Gone Girl|Приключения Шерлока Холмса`,
  },
  {
    slug: 'read-aloud',
    title: { et: 'Ettelugemiseks', en: 'To read aloud', ru: 'Читаем вслух' },
    description: {
      et: 'Lood, millest ei tüdine ka see, kes loeb.',
      en: 'Stories that the grown-up does not tire of either.',
      ru: 'Истории, которые не надоедают и взрослым.',
    },
    books: `Sipsik|The Gruffalo|Ёжик в тумане|Naksitrallid|Karupoeg Puhh|Matilda|Денискины рассказы|Pokuraamat|
      Pipi Pikksukk|Oskar ja asjad`,
  },
  {
    slug: 'other-worlds',
    title: { et: 'Teised maailmad', en: 'Other worlds', ru: 'Другие миры' },
    description: {
      et: 'Kust alustada, kui ulme on seni võõraks jäänud.',
      en: 'Where to start if you think that science fiction is not for you.',
      ru: 'С чего начать, если фантастика пока не ваш жанр.',
    },
    books: `Piranesi|Пикник на обочине|Solaris|The Left Hand of Darkness|Project Hail Mary|Düün|A Wizard of Earthsea|
      Цветы для Элджернона|Klara and the Sun`,
  },
  {
    slug: 'big-novels',
    title: { et: 'Paksud ja seda väärt', en: 'Long, and worth it', ru: 'Толстые и того стоят' },
    description: {
      et: 'Romaanid, mille sisse saab mõneks nädalaks elama kolida.',
      en: 'Novels to move into for a few weeks.',
      ru: 'Романы, в которых можно поселиться на несколько недель.',
    },
    books: `Война и мир|Middlemarch|Kolme katku vahel|The Brothers Karamazov|Wolf Hall|Sada aastat üksildust|
      Жизнь и судьба|Граф Монте-Кристо`,
  },
  {
    slug: 'laugh',
    title: { et: 'Bussis piinlik lugeda', en: 'Laugh on the bus', ru: 'Смешно до неловкости' },
    description: {
      et: 'Naer tuleb peale ka kõige vaiksemas kohas.',
      en: 'Books that make you snort in quiet places.',
      ru: 'Книги, над которыми смеёшься даже в тихом вагоне.',
    },
    books: `Three Men in a Boat|Ivan Orava mälestused|Двенадцать стульев|Good Omens|Заповедник|Mees nimega Ove|
      The Hitchhiker’s Guide to the Galaxy|Манюня`,
  },
  {
    slug: 'how-things-work',
    title: { et: 'Kuidas asjad käivad', en: 'How things work', ru: 'Как всё устроено' },
    description: {
      et: 'Seentest mustade aukudeni, ilma eelteadmisteta.',
      en: 'From fungi to black holes, with no homework needed.',
      ru: 'От грибов до чёрных дыр, без подготовки.',
    },
    books: `Entangled Life|Puude salapärane elu|Занимательная физика|A Brief History of Time|Sapiens|
      Thinking, Fast and Slow|Prisoners of Geography|Salt, Fat, Acid, Heat`,
  },
];

export async function seedLists(demo: Demo): Promise<void> {
  for (const [sort, { books, ...list }] of LISTS.entries()) {
    const id = demo.random.uuid4();
    await insertRows(demo.db, 'shop.lists', [{ id, sort, ...list }]);
    await linkBooks(demo.db, 'list', id, booksTitled(demo, books.split(/\|\s*/)));
  }
}
