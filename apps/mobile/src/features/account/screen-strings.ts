import { defineStrings } from '@/i18n/define-strings';

export const screenStrings = defineStrings({
  en: {
    home: {
      guestTitle: 'Make it your bookshop',
      guestMessage:
        'Sign in to keep a wish list, hear about price drops, and read your e-books on any device.',
      orders: 'Orders',
      library: 'Library',
      stores: 'Stores',
      settings: 'Settings',
      language: 'Language',
      deviceLanguage: 'Device language',
      help: 'Help',
      write: 'Write to us',
      call: 'Call us',
      terms: 'Terms of sale',
      privacy: 'Privacy policy',
      demo: 'This is a demo shop',
      demoMessage: 'Its news, quotes and reviews are invented. No money is taken, and nothing is shipped.',
    },
    profile: {
      title: 'Your details',
      nameHint:
        'Shown on your reviews and your gift link. After a change, an editor checks your reviews again.',
      nameSaved: 'Name saved',
      download: 'Download my data',
      downloadDetail: 'Everything we keep about you, in one file',
    },
    signOut: {
      button: 'Sign out',
      question: 'Sign out?',
      message: 'Downloaded e-books will be removed from this device. They stay in your library.',
      unsynced: 'Some changes aren’t synced',
      unsyncedMessage:
        'Hearts, notes or reading progress on this device haven’t reached your account yet. Go online first, or they will be lost.',
      anyway: 'Sign out anyway',
    },
    delete: {
      title: 'Delete account',
      removed: 'Your wish list, alerts, e-books, notes and unpublished reviews will be deleted for good.',
      kept: 'Published reviews and feedback stay, without your name. Orders stay in our bookkeeping without your details, and one that is on its way will still be delivered.',
      ebooks_one: 'You will lose {{count}} e-book',
      ebooks_other: 'You will lose {{count}} e-books',
      submit: 'Delete my account',
      question: 'Delete your account?',
      final: 'This can’t be undone.',
      done: 'Your account is deleted',
    },
  },
  et: {
    home: {
      guestTitle: 'Sinu oma raamatupood',
      guestMessage:
        'Logi sisse, et pidada soovinimekirja, kuulda hinnalangustest ja lugeda oma e-raamatuid igas seadmes.',
      orders: 'Tellimused',
      library: 'Raamatukogu',
      stores: 'Kauplused',
      settings: 'Seaded',
      language: 'Keel',
      deviceLanguage: 'Seadme keel',
      help: 'Abi',
      write: 'Kirjuta meile',
      call: 'Helista meile',
      terms: 'Müügitingimused',
      privacy: 'Privaatsuspoliitika',
      demo: 'See on näidispood',
      demoMessage: 'Uudised, tsitaadid ja arvustused on välja mõeldud. Raha ei võeta ja kaupa ei saadeta.',
    },
    profile: {
      title: 'Sinu andmed',
      nameHint:
        'Seda näeb sinu arvustuste ja kingilingi juures. Pärast muutmist vaatab toimetaja sinu arvustused uuesti üle.',
      nameSaved: 'Nimi on salvestatud',
      download: 'Laadi minu andmed alla',
      downloadDetail: 'Kõik, mida sinu kohta hoiame, ühes failis',
    },
    signOut: {
      button: 'Logi välja',
      question: 'Kas logid välja?',
      message: 'Allalaaditud e-raamatud eemaldatakse seadmest. Sinu raamatukokku jäävad need alles.',
      unsynced: 'Osa muudatusi on sünkroonimata',
      unsyncedMessage:
        'Selle seadme soovid, märkmed või lugemisjärg pole veel sinu kontole jõudnud. Loo enne võrguühendus, muidu lähevad need kaotsi.',
      anyway: 'Logi ikkagi välja',
    },
    delete: {
      title: 'Kustuta konto',
      removed:
        'Sinu soovinimekiri, teavitused, e-raamatud, märkmed ja avaldamata arvustused kustutatakse jäädavalt.',
      kept: 'Avaldatud arvustused ja tagasiside jäävad alles ilma sinu nimeta. Tellimused jäävad raamatupidamisse ilma sinu andmeteta ning teel olev tellimus jõuab kohale.',
      ebooks_one: 'Jääd ilma {{count}} e-raamatust',
      ebooks_other: 'Jääd ilma {{count}} e-raamatust',
      submit: 'Kustuta minu konto',
      question: 'Kas kustutad konto?',
      final: 'Seda ei saa tagasi võtta.',
      done: 'Sinu konto on kustutatud',
    },
  },
  ru: {
    home: {
      guestTitle: 'Ваш книжный магазин',
      guestMessage:
        'Войдите, чтобы вести список желаний, узнавать о скидках и читать свои книги на любом устройстве.',
      orders: 'Заказы',
      library: 'Библиотека',
      stores: 'Магазины',
      settings: 'Настройки',
      language: 'Язык',
      deviceLanguage: 'Как на устройстве',
      help: 'Помощь',
      write: 'Написать нам',
      call: 'Позвонить нам',
      terms: 'Условия продажи',
      privacy: 'Политика конфиденциальности',
      demo: 'Это демонстрационный магазин',
      demoMessage: 'Новости, цитаты и отзывы вымышлены. Деньги не списываются, заказы не отправляются.',
    },
    profile: {
      title: 'Ваши данные',
      nameHint:
        'Его видно в ваших отзывах и по ссылке для подарков. После смены имени редактор снова проверит ваши отзывы.',
      nameSaved: 'Имя сохранено',
      download: 'Скачать мои данные',
      downloadDetail: 'Всё, что мы храним о вас, в одном файле',
    },
    signOut: {
      button: 'Выйти',
      question: 'Выйти из аккаунта?',
      message: 'Скачанные книги будут удалены с устройства, но останутся в вашей библиотеке.',
      unsynced: 'Не все изменения сохранены',
      unsyncedMessage:
        'Список желаний, заметки или место в книге ещё не сохранены в аккаунте. Подключитесь к сети, иначе они пропадут.',
      anyway: 'Всё равно выйти',
    },
    delete: {
      title: 'Удалить аккаунт',
      removed:
        'Список желаний, уведомления, электронные книги, заметки и неопубликованные отзывы будут удалены навсегда.',
      kept: 'Опубликованные отзывы и обращения останутся без вашего имени. Заказы сохранятся в бухгалтерии без ваших данных, а заказ в пути будет доставлен.',
      ebooks_one: 'Вы потеряете {{count}} электронную книгу',
      ebooks_few: 'Вы потеряете {{count}} электронные книги',
      ebooks_many: 'Вы потеряете {{count}} электронных книг',
      ebooks_other: 'Вы потеряете {{count}} электронные книги',
      submit: 'Удалить мой аккаунт',
      question: 'Удалить аккаунт?',
      final: 'Это нельзя отменить.',
      done: 'Аккаунт удалён',
    },
  },
});
