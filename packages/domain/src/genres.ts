import type { Localised } from './locales';

export const genreNames = {
  fiction: { et: 'Ilukirjandus', en: 'Fiction', ru: 'Проза' },
  classics: { et: 'Klassika', en: 'Classics', ru: 'Классика' },
  crime: { et: 'Krimi ja põnevus', en: 'Crime and thrillers', ru: 'Детективы и триллеры' },
  fantasy: { et: 'Fantaasia', en: 'Fantasy', ru: 'Фэнтези' },
  'science-fiction': { et: 'Ulme', en: 'Science fiction', ru: 'Фантастика' },
  horror: { et: 'Õudus', en: 'Horror', ru: 'Ужасы' },
  romance: { et: 'Armastusromaanid', en: 'Romance', ru: 'Любовные романы' },
  'historical-fiction': { et: 'Ajaloolised romaanid', en: 'Historical fiction', ru: 'Исторические романы' },
  adventure: { et: 'Seiklus', en: 'Adventure', ru: 'Приключения' },
  humour: { et: 'Huumor', en: 'Humour', ru: 'Юмор' },
  poetry: { et: 'Luule ja näidendid', en: 'Poetry and drama', ru: 'Поэзия и драматургия' },
  comics: { et: 'Koomiksid', en: 'Comics', ru: 'Комиксы' },
  children: { et: 'Lasteraamatud', en: 'Children’s books', ru: 'Детские книги' },
  'young-adult': { et: 'Noortekirjandus', en: 'Young adult', ru: 'Книги для подростков' },
  biography: { et: 'Elulood', en: 'Biography', ru: 'Биографии' },
  history: { et: 'Ajalugu', en: 'History', ru: 'История' },
  society: { et: 'Ühiskond ja poliitika', en: 'Society and politics', ru: 'Общество и политика' },
  philosophy: { et: 'Filosoofia ja religioon', en: 'Philosophy and religion', ru: 'Философия и религия' },
  science: { et: 'Teadus ja tehnika', en: 'Science and technology', ru: 'Наука и техника' },
  nature: { et: 'Loodus', en: 'Nature', ru: 'Природа' },
  business: { et: 'Äri ja majandus', en: 'Business', ru: 'Бизнес и экономика' },
  wellbeing: { et: 'Tervis ja eneseabi', en: 'Health and self-help', ru: 'Здоровье и психология' },
  cooking: { et: 'Kokandus', en: 'Food and drink', ru: 'Кулинария' },
  hobbies: { et: 'Kodu, hobid ja sport', en: 'Home, hobbies and sport', ru: 'Дом, хобби и спорт' },
  art: { et: 'Kunst ja muusika', en: 'Art and music', ru: 'Искусство и музыка' },
  travel: { et: 'Reisimine', en: 'Travel', ru: 'Путешествия' },
  education: { et: 'Õppimine ja teatmeteosed', en: 'Study and reference', ru: 'Учёба и справочники' },
} satisfies Record<string, Localised>;

export type Genre = keyof typeof genreNames;
export const genres = Object.keys(genreNames) as Genre[];
