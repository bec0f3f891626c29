import { defineStrings } from '@/i18n/define-strings';

export const checkoutStrings = defineStrings({
  en: {
    pay: 'Pay {{total}}',
    payNothing: 'Pay',
    badTotal: 'An order with this total can’t be paid in the app. Please contact the shop.',
    choose: {
      pickup: 'Choose a store',
      locker: 'Choose a parcel locker',
      courier: 'Add the address',
      recipient: 'Add the recipient',
    },
    where: {
      pickup: 'Store',
      locker: 'Locker',
    },
    notChosen: 'Not chosen yet',
    notGiven: 'Not added yet',
    toFree: {
      locker: '{{amount}} more, and delivery to a locker is free',
      courier: '{{amount}} more, and the courier is free',
    },
    gift: 'This is a gift',
    giftDetail: 'Goes to someone else, and stays out of your recommendations',
    places: {
      search: 'Town, street or name',
      nearest: 'Show the nearest first',
      noLocation: 'Location is off, so the list is by name.',
      none: 'Nothing matches. Try the name of a town.',
      more: 'Search to see the others.',
    },
    recipient: {
      title: 'Recipient',
      giftTitle: 'Who is the gift for?',
      doorCode: 'The door code comes to this number.',
    },
    fields: {
      name: 'Full name',
      phone: 'Phone',
      mobile: 'Mobile number',
      street: 'Street, house and flat',
      postcode: 'Postcode',
      town: 'Town or parish',
    },
    invalid: {
      name: 'Enter the recipient’s name.',
      phone: 'Enter an Estonian number, such as 5555\u00a01234.',
      mobile: 'Enter an Estonian mobile number, such as 5555\u00a01234.',
      street: 'Enter the street and house, or the farm and village.',
      postcode: 'A postcode has five digits, such as 10123.',
      town: 'Enter the town or parish.',
    },
    page: {
      title: 'Payment',
      openInBrowser: 'Open in browser',
      noApp: 'That app isn’t on this phone. Try “Open in browser”.',
    },
    unfinished: 'You have an unfinished payment',
    heldUntil: 'Books for {{total}} are held for you until {{time}}.',
    continue: 'Continue payment',
    paidMeanwhile: 'Order {{number}} is paid',
    viewOrder: 'View order',
    keepBrowsing: 'Keep browsing',
    backToCart: 'Back to cart',
    outcomes: {
      paid: {
        title: 'Thank you!',
        message: 'Order {{number}} is paid. The receipt is on its way to your e-mail.',
      },
      confirming: {
        title: 'Confirming your payment',
        message: 'This takes a few seconds.',
      },
      waiting: {
        title: 'Waiting for your payment',
        message: 'If you have paid, it will show here as soon as the bank confirms it.',
      },
      silent: {
        title: 'No word from the bank yet',
        message: 'If you have paid, don’t pay again: we’ll e-mail you when the money arrives.',
      },
      refused: {
        title: 'The payment didn’t go through',
        message:
          'If you have since paid another way, it will show here. If not, try again: your cart is kept.',
      },
      closed: {
        title: 'This payment has closed',
        message:
          'No payment has reached us for order {{number}}. If you did pay, we’ll e-mail you. Your cart is kept.',
      },
      returned: {
        title: 'This order is closed',
        message: 'What you paid for order {{number}} goes back the way it came.',
      },
    },
  },
  et: {
    pay: 'Maksa {{total}}',
    payNothing: 'Maksa',
    badTotal: 'Sellise summaga tellimust ei saa rakenduses maksta. Palun võta poega ühendust.',
    choose: {
      pickup: 'Vali kauplus',
      locker: 'Vali pakiautomaat',
      courier: 'Lisa aadress',
      recipient: 'Lisa saaja',
    },
    where: {
      pickup: 'Kauplus',
      locker: 'Pakiautomaat',
    },
    notChosen: 'Pole veel valitud',
    notGiven: 'Pole veel lisatud',
    toFree: {
      locker: 'Osta veel {{amount}} eest ja tarne pakiautomaati on tasuta',
      courier: 'Osta veel {{amount}} eest ja kuller on tasuta',
    },
    gift: 'See on kingitus',
    giftDetail: 'Läheb kellelegi teisele ega mõjuta sinu soovitusi',
    places: {
      search: 'Linn, tänav või nimi',
      nearest: 'Näita lähimaid eespool',
      noLocation: 'Asukoht on välja lülitatud, seega on loend nime järgi.',
      none: 'Midagi ei leitud. Proovi linna nime.',
      more: 'Ülejäänute nägemiseks kasuta otsingut.',
    },
    recipient: {
      title: 'Saaja',
      giftTitle: 'Kellele kingitus läheb?',
      doorCode: 'Uksekood saadetakse sellele numbrile.',
    },
    fields: {
      name: 'Ees- ja perekonnanimi',
      phone: 'Telefon',
      mobile: 'Mobiilinumber',
      street: 'Tänav, maja ja korter',
      postcode: 'Sihtnumber',
      town: 'Linn või vald',
    },
    invalid: {
      name: 'Sisesta saaja nimi.',
      phone: 'Sisesta Eesti number, näiteks 5555\u00a01234.',
      mobile: 'Sisesta Eesti mobiilinumber, näiteks 5555\u00a01234.',
      street: 'Sisesta tänav ja maja või talu ja küla.',
      postcode: 'Sihtnumbris on viis numbrit, näiteks 10123.',
      town: 'Sisesta linn või vald.',
    },
    page: {
      title: 'Maksmine',
      openInBrowser: 'Ava brauseris',
      noApp: 'Seda rakendust pole telefonis. Proovi valikut „Ava brauseris“.',
    },
    unfinished: 'Sul on makse pooleli',
    heldUntil: 'Hoiame raamatuid summas {{total}} sinu jaoks kella {{time}}-ni.',
    continue: 'Jätka maksmist',
    paidMeanwhile: 'Tellimus {{number}} on makstud',
    viewOrder: 'Vaata tellimust',
    keepBrowsing: 'Jätka ostlemist',
    backToCart: 'Tagasi ostukorvi',
    outcomes: {
      paid: {
        title: 'Aitäh!',
        message: 'Tellimus {{number}} on makstud. Kviitungi saadame e-postiga.',
      },
      confirming: {
        title: 'Kinnitame makset',
        message: 'See võtab mõne sekundi.',
      },
      waiting: {
        title: 'Ootame sinu makset',
        message: 'Kui oled maksnud, näed seda siin kohe, kui pank makse kinnitab.',
      },
      silent: {
        title: 'Pank pole veel vastanud',
        message: 'Kui oled maksnud, ära maksa uuesti: saadame e-kirja, kui raha on kohal.',
      },
      refused: {
        title: 'Makse ei õnnestunud',
        message:
          'Kui maksid seejärel teisiti, näed seda peagi siin. Kui mitte, proovi uuesti: ostukorv on alles.',
      },
      closed: {
        title: 'See makse on suletud',
        message:
          'Tellimuse {{number}} eest pole makset laekunud. Kui siiski maksid, saadame e-kirja. Ostukorv on alles.',
      },
      returned: {
        title: 'See tellimus on suletud',
        message: 'Tagastame tellimuse {{number}} eest makstud raha samal viisil, nagu maksid.',
      },
    },
  },
  ru: {
    pay: 'Оплатить {{total}}',
    payNothing: 'Оплатить',
    badTotal: 'Заказ на такую сумму нельзя оплатить в приложении. Свяжитесь с магазином.',
    choose: {
      pickup: 'Выберите магазин',
      locker: 'Выберите постамат',
      courier: 'Укажите адрес',
      recipient: 'Укажите получателя',
    },
    where: {
      pickup: 'Магазин',
      locker: 'Постамат',
    },
    notChosen: 'Ещё не выбран',
    notGiven: 'Ещё не указан',
    toFree: {
      locker: 'Ещё {{amount}}, и доставка в постамат будет бесплатной',
      courier: 'Ещё {{amount}}, и доставка курьером будет бесплатной',
    },
    gift: 'Это подарок',
    giftDetail: 'Заказ для другого человека не влияет на ваши рекомендации',
    places: {
      search: 'Город или улица',
      nearest: 'Сначала ближайшие',
      noLocation: 'Геолокация выключена, список отсортирован по названию.',
      none: 'Ничего не найдено. Попробуйте название города.',
      more: 'Остальные можно найти через поиск.',
    },
    recipient: {
      title: 'Получатель',
      giftTitle: 'Кому подарок?',
      doorCode: 'На этот номер придёт код от ячейки.',
    },
    fields: {
      name: 'Имя и фамилия',
      phone: 'Телефон',
      mobile: 'Мобильный телефон',
      street: 'Улица, дом и квартира',
      postcode: 'Почтовый индекс',
      town: 'Город или волость',
    },
    invalid: {
      name: 'Введите имя получателя.',
      phone: 'Введите эстонский номер, например 5555\u00a01234.',
      mobile: 'Введите эстонский мобильный номер, например 5555\u00a01234.',
      street: 'Введите улицу и дом или хутор и деревню.',
      postcode: 'В индексе пять цифр, например 10123.',
      town: 'Введите город или волость.',
    },
    page: {
      title: 'Оплата',
      openInBrowser: 'Открыть в браузере',
      noApp: 'Этого приложения нет на телефоне. Попробуйте «Открыть в браузере».',
    },
    unfinished: 'У вас есть незавершённая оплата',
    heldUntil: 'Книги на {{total}} отложены для вас до {{time}}.',
    continue: 'Продолжить оплату',
    paidMeanwhile: 'Заказ {{number}} оплачен',
    viewOrder: 'Открыть заказ',
    keepBrowsing: 'Продолжить покупки',
    backToCart: 'Вернуться в корзину',
    outcomes: {
      paid: {
        title: 'Спасибо!',
        message: 'Заказ {{number}} оплачен. Квитанция придёт на вашу почту.',
      },
      confirming: {
        title: 'Подтверждаем оплату',
        message: 'Это займёт несколько секунд.',
      },
      waiting: {
        title: 'Ждём оплату',
        message: 'Если вы уже заплатили, заказ обновится, как только банк подтвердит платёж.',
      },
      silent: {
        title: 'Банк пока не ответил',
        message: 'Если вы уже оплатили, не платите снова: мы напишем, когда деньги поступят.',
      },
      refused: {
        title: 'Оплата не прошла',
        message:
          'Если вы уже заплатили другим способом, заказ скоро обновится. Если нет, попробуйте ещё раз: корзина сохранена.',
      },
      closed: {
        title: 'Этот платёж закрыт',
        message:
          'Оплата за заказ {{number}} не поступила. Если вы всё же заплатили, мы вам напишем. Корзина сохранена.',
      },
      returned: {
        title: 'Этот заказ закрыт',
        message: 'Деньги за заказ {{number}} вернутся тем же способом, каким вы платили.',
      },
    },
  },
});
