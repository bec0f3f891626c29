import { defineStrings } from '@/i18n/define-strings';

export const discoverStrings = defineStrings({
  en: {
    recommend: 'Recommend for me or a friend',
    lists: 'Our lists',
    bestsellers: 'Bestsellers',
    place: 'No. {{place}}',
    newReleases: 'New releases',
    genres: 'Genres',
    languages: 'Languages I read',
    allLanguages: 'All languages',
    languagesHint:
      'New releases, bestsellers, genres, deals and recommendations will keep to these. Search still finds everything.',
    noBooks: 'No books here yet',
    comeBack: 'New ones arrive every week.',
    noneInLanguages: 'There may be some in other languages.',
    showAllLanguages: 'Show all languages',
  },
  et: {
    recommend: 'Soovita mulle või sõbrale',
    lists: 'Meie valikud',
    bestsellers: 'Menukid',
    place: '{{place}}. koht',
    newReleases: 'Uued raamatud',
    genres: 'Žanrid',
    languages: 'Keeled, milles loen',
    allLanguages: 'Kõik keeled',
    languagesHint:
      'Uued raamatud, menukid, žanrid, sooduspakkumised ja soovitused on siis neis keeltes. Otsing leiab ikka kõik.',
    noBooks: 'Siin pole veel raamatuid',
    comeBack: 'Uusi tuleb igal nädalal.',
    noneInLanguages: 'Teistes keeltes võib midagi leiduda.',
    showAllLanguages: 'Näita kõiki keeli',
  },
  ru: {
    recommend: 'Подобрать себе или другу',
    lists: 'Наши подборки',
    bestsellers: 'Бестселлеры',
    place: '№ {{place}}',
    newReleases: 'Новинки',
    genres: 'Жанры',
    languages: 'Языки книг',
    allLanguages: 'Все языки',
    languagesHint:
      'Новинки, бестселлеры, жанры, скидки и рекомендации будут на этих языках. Поиск по-прежнему находит всё.',
    noBooks: 'Здесь пока нет книг',
    comeBack: 'Новые появляются каждую неделю.',
    noneInLanguages: 'Возможно, они есть на других языках.',
    showAllLanguages: 'Показать все языки',
  },
});
