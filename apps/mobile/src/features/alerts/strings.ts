import { defineStrings } from '@/i18n/define-strings';

export const alertsStrings = defineStrings({
  en: {
    title: 'Alerts',
    unread_one: 'Alerts, {{count}} unread',
    unread_other: 'Alerts, {{count}} unread',
    new: 'New',
    empty: 'Nothing new',
    emptyMessage: 'Heart a book, and we’ll tell you here when it gets cheaper or is about to sell out.',
    priceNow: 'Now {{price}}',
    channels: {
      wishlist: 'Wish list',
      offers: 'Offers',
      orders: 'Orders',
    },
    toggles: {
      notifyWishlist: 'Wish list alerts',
      notifyOffers: 'New offers',
      notifyAtNight: 'Also at night',
    },
    details: {
      notifyWishlist: 'Price drops, last copies and back in stock',
      notifyOffers: 'When a new offer starts',
      notifyAtNight: 'From 22:00 to 08:00, Estonian time',
    },
    denied: 'Off in system settings',
    allow: 'Allow notifications',
  },
  et: {
    title: 'Teavitused',
    unread_one: 'Teavitused, {{count}} lugemata',
    unread_other: 'Teavitused, {{count}} lugemata',
    new: 'Uus',
    empty: 'Teavitusi veel pole',
    emptyMessage:
      'Märgi raamat südamega ja anname siin teada, kui selle hind langeb või see hakkab otsa saama.',
    priceNow: 'Praegu {{price}}',
    channels: {
      wishlist: 'Soovinimekiri',
      offers: 'Pakkumised',
      orders: 'Tellimused',
    },
    toggles: {
      notifyWishlist: 'Soovinimekirja teavitused',
      notifyOffers: 'Uued pakkumised',
      notifyAtNight: 'Ka öösel',
    },
    details: {
      notifyWishlist: 'Hinnalangus, viimased eksemplarid ja taas saadaval',
      notifyOffers: 'Kui algab kampaania',
      notifyAtNight: 'Kell 22:00–08:00 Eesti aja järgi',
    },
    denied: 'Süsteemi seadetes välja lülitatud',
    allow: 'Luba teavitused',
  },
  ru: {
    title: 'Уведомления',
    unread_one: 'Уведомления, {{count}} непрочитанное',
    unread_few: 'Уведомления, {{count}} непрочитанных',
    unread_many: 'Уведомления, {{count}} непрочитанных',
    unread_other: 'Уведомления, {{count}} непрочитанных',
    new: 'Новое',
    empty: 'Ничего нового',
    emptyMessage: 'Отметьте книгу сердечком, и мы сообщим, когда она подешевеет или будет заканчиваться.',
    priceNow: 'Сейчас {{price}}',
    channels: {
      wishlist: 'Список желаний',
      offers: 'Акции',
      orders: 'Заказы',
    },
    toggles: {
      notifyWishlist: 'О книгах из списка желаний',
      notifyOffers: 'О новых акциях',
      notifyAtNight: 'В том числе ночью',
    },
    details: {
      notifyWishlist: 'Скидки, последние экземпляры и поступления',
      notifyOffers: 'Когда начинается акция',
      notifyAtNight: 'С 22:00 до 08:00 по эстонскому времени',
    },
    denied: 'Выключено в настройках системы',
    allow: 'Разрешить уведомления',
  },
});
