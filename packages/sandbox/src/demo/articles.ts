import type { Localised } from '@bookstore/domain/locales';

export interface DemoArticle {
  slug: string;
  kind: 'news' | 'review';
  title: Localised;
  body: Localised;
  books: string[];
}

/** Newest first. All of it is invented, and written in the shop's own voice. */
export const articles: DemoArticle[] = [
  {
    slug: 'books-for-dark-evenings',
    kind: 'news',
    title: {
      et: 'Kuus raamatut kõige pimedamateks õhtuteks',
      en: 'Six books for the darkest evenings',
      ru: 'Шесть книг для самых тёмных вечеров',
    },
    body: {
      et: 'Küsisime oma poodidest, mida müüjad ise koju kaasa võtavad, kui väljas on pime ja teevesi juba keeb.\n\n## Kolm tingimust\n\n- lugu peab haarama **esimesel leheküljel**\n- peatükk peab mahtuma ühe tassi sisse\n- lõpp ei tohi und ära viia\n\nKolmandast tingimusest ei pidanud keegi kinni. Siin on kuus raamatut, mida nimetati kõige sagedamini.',
      en: 'We asked our stores what the booksellers take home when it is dark outside and the kettle is on.\n\n## Three conditions\n\n- the story must take hold on **the first page**\n- a chapter must fit inside one cup of tea\n- the ending must not cost you any sleep\n\nNobody kept to the third. These are the six books that came up most often.',
      ru: 'Мы спросили в наших магазинах, что продавцы сами берут домой, когда за окном темно и чайник уже закипает.\n\n## Три условия\n\n- история захватывает **с первой страницы**\n- глава помещается в одну чашку чая\n- финал не лишает сна\n\nТретье условие не выполнил никто. Вот шесть книг, которые называли чаще всего.',
    },
    books: ['Rehepapp', 'Piranesi', 'Мастер и Маргарита', 'Rebecca', 'Hingede öö', 'Лавр'],
  },
  {
    slug: 'rereading-kevade',
    kind: 'review',
    title: {
      et: '„Kevade“ on täiskasvanuna hoopis teine raamat',
      en: '“Kevade” is a different book once you are grown',
      ru: '«Весна» Лутса для взрослого — совсем другая книга',
    },
    body: {
      et: 'Koolis loetakse seda Tootsi pärast. Kakskümmend aastat hiljem märkad, kui palju on siin **vaikust**: Arno seisab jõe ääres ega oska öelda, mis tal viga on.\n\n> Naljad on kõik alles, aga nüüd on näha ka see, mida nad varjavad.\n\nKui oled näinud ainult filmi, alusta sügisestest peatükkidest ja loe aeglaselt.',
      en: 'At school you read it for Toots and his pranks. Twenty years on you notice how much **silence** it holds: Arno stands by the river and cannot say what is wrong.\n\n> The jokes are all still there, but now you can see what they cover.\n\nIf you only know the film, start with the autumn chapters and go slowly.',
      ru: 'В школе её читают ради проделок Тоотса. Через двадцать лет замечаешь, сколько в ней **тишины**: Арно стоит у реки и не может объяснить, что с ним.\n\n> Шутки на месте, но теперь видно и то, что за ними спрятано.\n\nЕсли вы знаете только фильм, начните с осенних глав и не спешите.',
    },
    books: ['Kevade', 'Suvi', 'Tootsi pulm'],
  },
  {
    slug: 'dostoevsky-where-to-start',
    kind: 'news',
    title: {
      et: 'Dostojevski: millest alustada?',
      en: 'Dostoevsky: where to begin',
      ru: 'Достоевский: с чего начать',
    },
    body: {
      et: 'Kõige paksemast ei pea alustama.\n\n1. **Üks õhtu:** „Valged ööd“.\n2. **Üks nädal:** „Kuritöö ja karistus“, mis on ka väga hea põnevik.\n3. **Üks talv:** „Vennad Karamazovid“.\n\nKirjuta tegelaste nimed järjehoidjale. Igaühel on neid vähemalt kolm.',
      en: 'You need not start with the thickest.\n\n1. **One evening:** *White Nights*.\n2. **One week:** *Crime and Punishment*, which is also a very good thriller.\n3. **One winter:** *The Brothers Karamazov*.\n\nWrite the characters’ names on your bookmark. Each has at least three.',
      ru: 'Начинать с самого толстого тома не обязательно.\n\n1. **Один вечер:** «Белые ночи».\n2. **Одна неделя:** «Преступление и наказание», которое к тому же отличный триллер.\n3. **Одна зима:** «Братья Карамазовы».\n\nИ не верьте школьным воспоминаниям: у него много смешного.',
    },
    books: ['Идиот', 'The Brothers Karamazov', 'Kuritöö ja karistus', 'Valged ööd', 'Белые ночи'],
  },
  {
    slug: 'saturday-story-hour',
    kind: 'news',
    title: {
      et: 'Laupäeviti loeme poes lastele ette',
      en: 'Story hour comes to our stores on Saturdays',
      ru: 'По субботам читаем детям вслух',
    },
    body: {
      et: 'Igal laupäeval kell 11 lükkame lasteriiulite vahel toolid kõrvale ja laotame padjad maha.\n\nTallinnas ja Tartus loeme **eesti ja inglise**, Narvas ja Jõhvis **eesti ja vene** keeles. Registreeruda ei ole vaja ning kaisuloomad pääsevad sisse järjekorrata.',
      en: 'Every Saturday at eleven we push back the chairs in the children’s section and put down cushions.\n\nTallinn and Tartu read in **Estonian and English**, Narva and Jõhvi in **Estonian and Russian**. There is no need to book, and soft toys skip the queue.',
      ru: 'Каждую субботу в одиннадцать мы отодвигаем стулья в детском отделе и раскладываем подушки.\n\nВ Таллине и Тарту читаем **по-эстонски и по-английски**, в Нарве и Йыхви — **по-эстонски и по-русски**. Записываться не нужно, плюшевые звери проходят без очереди.',
    },
    books: ['Sipsik', 'The Gruffalo', 'Ёжик в тумане', 'Naksitrallid'],
  },
  {
    slug: 'melchior-walk',
    kind: 'review',
    title: {
      et: 'Melchioriga vanalinnas: krimilugu, mille saab läbi jalutada',
      en: 'Melchior’s Tallinn: a mystery that you can walk through',
      ru: 'Таллин аптекаря Мельхиора: детектив, по которому можно гулять',
    },
    body: {
      et: 'Vähe on kriminaalromaane, mille sündmuspaigad on kuussada aastat hiljem ikka omal kohal. Mõistatus on aus: kõik vihjed antakse lugejale kätte.\n\nLoe esimene osa läbi ja kõnni siis **Raekoja platsilt Oleviste kirikuni**. Tee on lühike, aga võtab nüüd palju kauem aega.',
      en: 'Few crime novels have scenes that are still standing six hundred years later. The puzzle plays fair: the reader is handed every clue.\n\nFinish the first book, then walk **from Town Hall Square to St Olaf’s**. It is a short way, and will now take you much longer.',
      ru: 'У немногих детективов место действия стоит нетронутым шестьсот лет спустя. Загадка честная: все улики у читателя перед глазами.\n\nДочитайте первую книгу и пройдите **от Ратушной площади до Олевисте**. Путь короткий, но теперь займёт куда больше времени.',
    },
    books: [
      'Apteeker Melchior ja Oleviste mõistatus',
      'Apteeker Melchior ja Rataskaevu viirastus',
      'Apteeker Melchior ja timuka tütar',
    ],
  },
  {
    slug: 'one-baron-three-languages',
    kind: 'review',
    title: {
      et: 'Üks parun, kolm keelt: „Keisri hull“',
      en: 'One baron, three languages: “The Czar’s Madman”',
      ru: 'Один барон, три языка: «Императорский безумец»',
    },
    body: {
      et: 'Kas mees, kes ütleb võimule tõtt, on hull või ainus terve? Romaan ei kiirusta vastama, sest jutustaja ise kahtleb lõpuni.\n\nMeie riiulis on see kolmes keeles ja sobib seepärast hästi **raamatuklubile**, kus igaüks loeb omas.',
      en: 'Is a man who tells power the truth mad, or the only sane one? The novel is in no hurry to say, because its narrator doubts to the end.\n\nWe stock it in three languages, which makes it a good choice for a **book club** where everyone reads in their own.',
      ru: 'Человек, который говорит власти правду, безумен или единственный здоров? Роман не спешит с ответом: рассказчик сомневается до конца.\n\nУ нас он есть на трёх языках, так что подойдёт **книжному клубу**, где каждый читает на своём.',
    },
    books: ['Keisri hull', 'The Czar’s Madman', 'Императорский безумец'],
  },
  {
    slug: 'kind-science-fiction',
    kind: 'news',
    title: {
      et: 'Ulme neile, kes ulmet ei loe',
      en: 'Science fiction for people who never read it',
      ru: 'Фантастика для тех, кто её не читает',
    },
    body: {
      et: 'Neis raamatutes ei ole ühtegi kosmoselahingut. On üksindus, sõprus ja küsimus, mida me üksteisele võlgneme.\n\nKui jõuad ainult ühe, võta **kõige õhem** ja tule siis järgmise järele.',
      en: 'There is not one space battle in these books. There is loneliness, friendship and the question of what we owe each other.\n\nIf you have time for only one, take **the thinnest**, and come back for the next.',
      ru: 'В этих книгах нет ни одного космического сражения. Есть одиночество, дружба и вопрос о том, что мы друг другу должны.\n\nЕсли время есть только на одну, берите **самую тонкую** и возвращайтесь за следующей.',
    },
    books: ['Klara and the Sun', 'Пикник на обочине', 'Solaris', 'Project Hail Mary'],
  },
  {
    slug: 'scan-a-shelf',
    kind: 'news',
    title: {
      et: 'Nägid sõbra riiulis head raamatut? Skanni see',
      en: 'Seen a good book on a friend’s shelf? Scan it',
      ru: 'Увидели у друга хорошую книгу? Отсканируйте её',
    },
    body: {
      et: 'Suuna kaamera tagakaane vöötkoodile ja näed kohe hinda, arvustusi ning seda, millises poes raamat riiulil on.\n\nPuuduta **südant** ja anname teada, kui hind langeb.',
      en: 'Point the camera at the barcode on the back cover to see the price, the reviews and which store has it on the shelf.\n\nTap **the heart**, and we will tell you when the price drops.',
      ru: 'Наведите камеру на штрихкод на обложке, и вы увидите цену, отзывы и магазины, где книга есть на полке.\n\nНажмите на **сердечко**, и мы сообщим, когда она подешевеет.',
    },
    books: ['Normal People', 'Mees, kes teadis ussisõnu', 'Компромисс'],
  },
];
