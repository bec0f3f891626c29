-- The mapping that a new shop starts with. Each genre also answers to its own slug.
create temporary table starting_genres (genre text, thema text, bisac text, subjects text[]);

insert into starting_genres values
  ('fiction', 'F', 'FIC', array[
    'ilukirjandus', 'проза', 'novel', 'novels', 'short stories', 'contemporary', 'literary fiction',
    'literature & fiction', 'literature', 'american literature', 'british literature', 'french literature',
    'german literature', 'russian literature', 'romaan', 'romaanid', 'jutud', 'jutustused', 'novellid',
    'eesti kirjandus', 'роман', 'повесть', 'повести', 'рассказ', 'рассказы', 'художественная литература'
  ]),
  ('classics', 'FBC DB', 'FIC004', array[
    'klassika', 'классика', 'classic', 'classics of literature', 'классическая литература'
  ]),
  ('crime', 'FF FH DNXC', 'FIC022 FIC030 FIC031 FIC006 FIC050 TRU', array[
    'krimi ja põnevus', 'crime and thrillers', 'детективы и триллеры', 'thriller', 'thrillers', 'mystery',
    'suspense', 'true crime', 'crime, thrillers and mystery', 'mystery, thriller & suspense',
    'detective and mystery stories', 'krimi', 'põnevus', 'kriminaalromaanid', 'põnevusromaanid', 'детектив',
    'детективы', 'триллер'
  ]),
  ('fantasy', 'FM FN YFH', 'FIC009 FIC010 JUV037 YAF019', array[
    'fantaasia', 'фэнтези', 'paranormal', 'fantasy fiction', 'science fiction & fantasy',
    'mythology, legends & folklore', 'fantaasiaromaanid', 'мифы'
  ]),
  ('science-fiction', 'FL YFG', 'FIC028 FIC055 JUV053 YAF056', array[
    'ulme', 'фантастика', 'sci-fi', 'dystopia', 'science fiction & fantasy', 'ulmeromaanid', 'ulmekirjandus',
    'научная фантастика'
  ]),
  ('horror', 'FK', 'FIC015 FIC012', array[
    'õudus', 'ужасы', 'ghost stories', 'õuduskirjandus', 'õudusjutud', 'мистика'
  ]),
  ('romance', 'FR FP', 'FIC027 FIC005', array[
    'armastusromaanid', 'любовные романы', 'love stories', 'chick lit', 'armastus', 'romantika',
    'любовный роман'
  ]),
  ('historical-fiction', 'FV FJH', 'FIC014', array[
    'ajaloolised romaanid', 'исторические романы', 'historical novels', 'ajalooline romaan',
    'исторический роман'
  ]),
  ('adventure', 'FJ YFC', 'FIC002 FIC033 FIC032 JUV001', array[
    'seiklus', 'приключения', 'adventure stories', 'western stories', 'seiklusjutud', 'seiklusromaanid'
  ]),
  ('humour', 'WH FU', 'HUM FIC016 FIC052', array[
    'huumor', 'юмор', 'humor', 'humorous stories', 'humor & entertainment', 'satire', 'satiir', 'сатира'
  ]),
  ('poetry', 'DC DD', 'POE DRA', array[
    'luule ja näidendid', 'poetry and drama', 'поэзия и драматургия', 'drama', 'plays', 'luule', 'luuletused',
    'näidendid', 'komöödiad', 'стихи', 'стихотворения', 'поэзия', 'поэма', 'пьеса', 'пьесы', 'комедия'
  ]),
  ('comics', 'X', 'CGN', array[
    'koomiksid', 'комиксы', 'manga', 'graphic novels', 'comics & graphic novels', 'koomiks', 'манга'
  ]),
  ('children', 'Y YFH YFG YFC', 'JUV JNF JUV037 JUV053 JUV001', array[
    'lasteraamatud', 'children’s books', 'детские книги', 'childrens', 'kids', 'picture books', 'fairy tales',
    'children & young adult reading', 'lastekirjandus', 'muinasjutud', 'детская литература', 'сказка',
    'сказки'
  ]),
  ('young-adult', '', 'YAF YAN YAF019 YAF056', array[
    'noortekirjandus', 'книги для подростков', 'teen', 'teen & young adult', 'noorteraamatud',
    'noorteromaanid', 'подростковая литература'
  ]),
  ('biography', 'DNB DNC DND', 'BIO', array[
    'elulood', 'биографии', 'biographies', 'autobiography', 'memoir', 'memoirs', 'biographies & memoirs',
    'elulugu', 'biograafiad', 'mälestused', 'биография', 'мемуары', 'воспоминания'
  ]),
  ('history', 'N', 'HIS', array[
    'ajalugu', 'история', 'archaeology', 'archaeology & anthropology', 'arheoloogia'
  ]),
  ('society', 'J L', 'POL SOC LAW', array[
    'ühiskond ja poliitika', 'society and politics', 'общество и политика', 'politics', 'political science',
    'social science', 'sociology', 'law', 'journalism', 'law & criminology', 'politics & social sciences',
    'gender & sexuality studies', 'ühiskond', 'poliitika', 'õigus', 'политика', 'право', 'публицистика'
  ]),
  ('philosophy', 'Q VX', 'PHI REL BIB OCC', array[
    'filosoofia ja religioon', 'philosophy and religion', 'философия и религия', 'religion', 'spirituality',
    'philosophy & ethics', 'religion & spirituality', 'christian books & bibles', 'filosoofia', 'religioon',
    'esoteerika', 'философия', 'религия', 'эзотерика'
  ]),
  ('science', 'P T U R M', 'SCI TEC COM MAT MED TRA', array[
    'teadus ja tehnika', 'science and technology', 'наука и техника', 'technology', 'computers',
    'mathematics', 'engineering', 'medicine', 'science & math', 'medical books', 'computers & technology',
    'engineering & technology', 'engineering & transportation', 'teadus', 'tehnika', 'populaarteadus',
    'наука', 'техника'
  ]),
  ('nature', 'WN RN', 'NAT PET', array[
    'loodus', 'природа', 'animals', 'pets', 'environmental issues', 'loomad', 'животные'
  ]),
  ('business', 'K', 'BUS', array[
    'äri ja majandus', 'бизнес и экономика', 'economics', 'management', 'finance', 'business & money', 'äri',
    'majandus', 'juhtimine', 'бизнес', 'экономика'
  ]),
  ('wellbeing', 'V JM', 'HEA SEL PSY FAM', array[
    'tervis ja eneseabi', 'health and self-help', 'здоровье и психология', 'health', 'self-help',
    'psychology', 'psychiatry', 'nutrition', 'parenting', 'health & medicine', 'health, fitness & dieting',
    'parenting & relationships', 'parenthood & family relations', 'tervis', 'eneseabi', 'psühholoogia',
    'здоровье', 'психология', 'саморазвитие'
  ]),
  ('cooking', 'WB', 'CKB', array[
    'kokandus', 'food and drink', 'кулинария', 'cookery', 'cookbooks', 'cooking & drinking',
    'cookbooks, food & wine', 'kokaraamatud', 'рецепты'
  ]),
  ('hobbies', 'W S', 'CRA GAR HOM GAM SPO ANT', array[
    'kodu, hobid ja sport', 'home, hobbies and sport', 'дом, хобби и спорт', 'sport', 'sports', 'crafts',
    'gardening', 'games', 'sports & outdoors', 'crafts, hobbies & home', 'hobid', 'käsitöö', 'aiandus',
    'kodu ja aed', 'хобби', 'спорт', 'рукоделие'
  ]),
  ('art', 'A', 'ART ARC MUS PHO PER DES', array[
    'kunst ja muusika', 'art and music', 'искусство и музыка', 'music', 'architecture', 'photography',
    'design', 'fashion', 'arts & photography', 'kunst', 'muusika', 'arhitektuur', 'искусство', 'музыка',
    'архитектура'
  ]),
  ('travel', 'WT', 'TRV', array[
    'reisimine', 'путешествия', 'travel writing', 'travel guides', 'reisikirjad', 'reisijuhid', 'путеводители'
  ]),
  ('education', 'C G JN YP DS', 'EDU REF FOR LAN STU LIT', array[
    'õppimine ja teatmeteosed', 'study and reference', 'учёба и справочники', 'reference', 'dictionaries',
    'encyclopedias', 'textbooks', 'test preparation', 'teaching & education', 'language & communication',
    'õpikud', 'õppekirjandus', 'sõnaraamatud', 'teatmeteosed', 'учебники', 'словари', 'энциклопедии'
  ]);

insert into shop.subject_genres (subject, genre)
select unnest(subjects || genre), genre from starting_genres
union all
select 'thema:' || string_to_table(thema, ' '), genre from starting_genres
union all
select 'bisac:' || string_to_table(bisac, ' '), genre from starting_genres
on conflict do nothing;

drop table starting_genres;
