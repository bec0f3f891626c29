import { defineStrings } from '@/i18n/define-strings';

export const ordersStrings = defineStrings({
  "en": {
    "title": "Orders",
    "order": "Order {{number}}",
    "emptyTitle": "No orders yet",
    "emptyMessage": "Printed books that you buy will show here, with where they are.",
    "books": "Books",
    "delivery": "Delivery",
    "total": "Total",
    "vat": "Including VAT",
    "free": "Free",
    "receipt": "Receipt {{number}}",
    "refundedQty": "{{qty}} refunded",
    "gift": "Gift",
    "expected": "Expected {{dates}}",
    "tracking": "Tracking code",
    "collect": {
      "pickup": "Give the order’s number, {{number}}, at the counter.",
      "locker": "The door code is in Omniva’s text message."
    },
    "timeline": "Timeline",
    "methods": {
      "pickup": "Store pickup",
      "locker": "Omniva parcel locker",
      "courier": "Courier"
    },
    "statuses": {
      "created": "Awaiting payment",
      "failed": "Not paid",
      "paid": "Paid",
      "shipped": "On its way",
      "ready": "Ready to collect",
      "delivered": "Delivered",
      "cancelled": "Cancelled",
      "refunded": "Refunded"
    },
    "events": {
      "created": "Order placed",
      "paid": "Payment received",
      "shipped": "Left the warehouse",
      "ready": "Arrived for collection",
      "delivered": "Handed over",
      "cancelled": "Order cancelled",
      "withdrawn": "You withdrew from the purchase",
      "refund_started": "Refund of {{amount}} started",
      "refund_done": "{{amount}} refunded"
    },
    "refundDelayed": "Your refund of {{amount}} didn’t go through. Our staff can see this and will send it again.",
    "cancel": {
      "action": "Cancel order",
      "title": "Cancel this order?",
      "paid": "We’ll return {{total}} the way you paid it.",
      "unpaid": "The books go back on the shelf.",
      "keep": "Keep order"
    },
    "withdraw": {
      "action": "Withdraw from the purchase",
      "title": "Withdraw from this purchase?",
      "message": "We’ll confirm it by e-mail, and refund you when the books are back with us.",
      "confirm": "Confirm withdrawal",
      "until": "Last day to withdraw: {{date}}",
      "sendBack": "Within 14 days, bring the books to any of our stores or send them to {{address}}."
    }
  },
  "et": {
    "title": "Tellimused",
    "order": "Tellimus {{number}}",
    "emptyTitle": "Tellimusi veel pole",
    "emptyMessage": "Siin näed ostetud paberraamatuid ja seda, kus need parajasti on.",
    "books": "Raamatud",
    "delivery": "Tarne",
    "total": "Kokku",
    "vat": "Sh käibemaks",
    "free": "Tasuta",
    "receipt": "Kviitung {{number}}",
    "refundedQty": "{{qty}} tagastatud",
    "gift": "Kingitus",
    "expected": "Eeldatavasti {{dates}}",
    "tracking": "Saadetise kood",
    "collect": {
      "pickup": "Ütle kassas tellimuse number {{number}}.",
      "locker": "Uksekoodi leiad Omniva sõnumist."
    },
    "timeline": "Tellimuse käik",
    "methods": {
      "pickup": "Tulen poodi järele",
      "locker": "Omniva pakiautomaat",
      "courier": "Kuller"
    },
    "statuses": {
      "created": "Ootab makset",
      "failed": "Maksmata",
      "paid": "Makstud",
      "shipped": "Teel",
      "ready": "Ootab järeletulemist",
      "delivered": "Kätte saadud",
      "cancelled": "Tühistatud",
      "refunded": "Raha tagastatud"
    },
    "events": {
      "created": "Tellimus esitatud",
      "paid": "Makse laekus",
      "shipped": "Väljus laost",
      "ready": "Jõudis väljastuskohta",
      "delivered": "Üle antud",
      "cancelled": "Tellimus tühistatud",
      "withdrawn": "Taganesid ostust",
      "refund_started": "Tagasimakse {{amount}} algatatud",
      "refund_done": "{{amount}} tagastatud"
    },
    "refundDelayed": "Tagasimakse {{amount}} ei õnnestunud. Meie töötajad näevad seda ja saadavad selle uuesti.",
    "cancel": {
      "action": "Tühista tellimus",
      "title": "Kas tühistada tellimus?",
      "paid": "Tagastame {{total}} samal viisil, nagu maksid.",
      "unpaid": "Raamatud lähevad tagasi riiulile.",
      "keep": "Jäta alles"
    },
    "withdraw": {
      "action": "Tagane ostust",
      "title": "Kas taganeda sellest ostust?",
      "message": "Kinnitame selle e-kirjaga ja tagastame raha, kui raamatud on meie juures tagasi.",
      "confirm": "Kinnitan taganemise",
      "until": "Viimane päev taganemiseks: {{date}}",
      "sendBack": "Too raamatud 14 päeva jooksul ükskõik millisesse meie poodi või saada aadressile {{address}}."
    }
  },
  "ru": {
    "title": "Заказы",
    "order": "Заказ {{number}}",
    "emptyTitle": "Заказов пока нет",
    "emptyMessage": "Здесь появятся купленные бумажные книги и сведения о доставке.",
    "books": "Книги",
    "delivery": "Доставка",
    "total": "Итого",
    "vat": "В том числе НДС",
    "free": "Бесплатно",
    "receipt": "Квитанция {{number}}",
    "refundedQty": "возвращено: {{qty}}",
    "gift": "Подарок",
    "expected": "Ожидается {{dates}}",
    "tracking": "Код отслеживания",
    "collect": {
      "pickup": "Назовите на кассе номер заказа: {{number}}.",
      "locker": "Код дверцы указан в сообщении от Omniva."
    },
    "timeline": "История заказа",
    "methods": {
      "pickup": "Забрать в магазине",
      "locker": "Постамат Omniva",
      "courier": "Курьер"
    },
    "statuses": {
      "created": "Ожидает оплаты",
      "failed": "Не оплачен",
      "paid": "Оплачен",
      "shipped": "В пути",
      "ready": "Можно забрать",
      "delivered": "Получен",
      "cancelled": "Отменён",
      "refunded": "Деньги возвращены"
    },
    "events": {
      "created": "Заказ оформлен",
      "paid": "Оплата получена",
      "shipped": "Отправлен со склада",
      "ready": "Прибыл в пункт выдачи",
      "delivered": "Вручён",
      "cancelled": "Заказ отменён",
      "withdrawn": "Вы отказались от покупки",
      "refund_started": "Начат возврат {{amount}}",
      "refund_done": "Возвращено {{amount}}"
    },
    "refundDelayed": "Возврат {{amount}} не прошёл. Наши сотрудники видят это и отправят его снова.",
    "cancel": {
      "action": "Отменить заказ",
      "title": "Отменить этот заказ?",
      "paid": "Мы вернём {{total}} тем же способом, каким вы платили.",
      "unpaid": "Книги вернутся на полку.",
      "keep": "Оставить заказ"
    },
    "withdraw": {
      "action": "Отказаться от покупки",
      "title": "Отказаться от этой покупки?",
      "message": "Мы подтвердим отказ по почте и вернём деньги, когда получим книги.",
      "confirm": "Подтвердить отказ",
      "until": "Последний день для отказа: {{date}}",
      "sendBack": "В течение 14 дней принесите книги в любой наш магазин или отправьте по адресу {{address}}."
    }
  }
});
