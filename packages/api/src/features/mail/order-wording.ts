import type { Order } from '@bookstore/domain/api/orders';
import type { Localised } from '@bookstore/domain/locales';

type Reason = Order['refunds'][number]['reason'];

const en = {
  order: (number: number): string => `order ${number}`,
  view: 'View the order',
  receipt: (number: number, date: string): string => `Receipt ${number}, ${date}`,
  creditNote: (number: number, receipt: number): string => `Credit note ${number} for receipt ${receipt}`,
  delivery: 'Delivery',
  total: 'Total',
  net: 'Without VAT',
  vat: (percent: number): string => `Including VAT ${percent}%`,
  anyVat: 'Including VAT',
  refunded: 'Refund',
  registryCode: 'Registry code',
  vatNumber: 'VAT number',
  paid: 'We have your payment and are packing your books.',
  goesTo: (place: string): string => `Goes to: ${place}.`,
  arrives: (dates: string): string => `Expected: ${dates}.`,
  rights:
    'You can cancel in the app until the order ships, and withdraw from the purchase there for 14 days after you receive it.',
  tracking: (code: string): string => `Tracking code: ${code}`,
  collect: (place: string, number: number): string =>
    `Collect it here: ${place}. The order’s number is ${number}.`,
  delivered: 'Happy reading!',
  withdrawUntil: (date: string): string => `You can withdraw from the purchase until ${date}.`,
  cancelled: 'What you paid is going back the way it came.',
  withdrawn: (time: string): string => `You withdrew from this purchase on ${time}.`,
  sendBack: (address: string): string =>
    `Within 14 days, bring the books to any of our stores or send them to ${address}. We refund you when they arrive.`,
  refundStarted: (amount: string): string => `We are returning ${amount} the way you paid it.`,
  refundDone: (amount: string): string =>
    `We have returned ${amount}. Your bank may take a few days to show it.`,
  reasons: {
    sold_out: 'Your payment came after the order had expired, and a book had sold out by then.',
    order_closed: 'Your payment came after the order had been cancelled.',
    paid_twice: 'This order was paid twice.',
    wrong_amount: 'The payment did not match the order’s total.',
  } as Partial<Record<Reason, string>>,
};

export type Wording = typeof en;

const et: Wording = {
  order: (number) => `tellimus ${number}`,
  view: 'Vaata tellimust',
  receipt: (number, date) => `Arve-kviitung ${number}, ${date}`,
  creditNote: (number, receipt) => `Kreeditarve ${number} arvele ${receipt}`,
  delivery: 'Tarne',
  total: 'Kokku',
  net: 'Käibemaksuta',
  vat: (percent) => `Sh käibemaks ${percent}%`,
  anyVat: 'Sh käibemaks',
  refunded: 'Tagasimakse',
  registryCode: 'Registrikood',
  vatNumber: 'KMKR nr',
  paid: 'Saime makse kätte ja pakime sinu raamatuid.',
  goesTo: (place) => `Sihtkoht: ${place}.`,
  arrives: (dates) => `Eeldatav saabumine: ${dates}.`,
  rights:
    'Saad tellimuse rakenduses tühistada kuni selle teelepanekuni ja ostust taganeda 14 päeva jooksul pärast kättesaamist.',
  tracking: (code) => `Saadetise kood: ${code}`,
  collect: (place, number) => `Tule sellele järele: ${place}. Tellimuse number on ${number}.`,
  delivered: 'Head lugemist!',
  withdrawUntil: (date) => `Viimane päev ostust taganemiseks on ${date}.`,
  cancelled: 'Tagastame makstud summa samal viisil, nagu maksid.',
  withdrawn: (time) => `Taganesid sellest ostust ${time}.`,
  sendBack: (address) =>
    `Too raamatud 14 päeva jooksul ükskõik millisesse meie poodi või saada aadressile ${address}. Tagastame raha, kui need on kohal.`,
  refundStarted: (amount) => `Tagastame ${amount} samal viisil, nagu maksid.`,
  refundDone: (amount) => `Tagastasime ${amount}. Pangal võib selle näitamiseks kuluda mõni päev.`,
  reasons: {
    sold_out: 'Makse saabus pärast tellimuse aegumist ja üks raamat oli selleks ajaks läbi müüdud.',
    order_closed: 'Makse saabus pärast tellimuse tühistamist.',
    paid_twice: 'Selle tellimuse eest maksti kaks korda.',
    wrong_amount: 'Makse ei vastanud tellimuse summale.',
  },
};

const ru: Wording = {
  order: (number) => `заказ ${number}`,
  view: 'Открыть заказ',
  receipt: (number, date) => `Квитанция ${number}, ${date}`,
  creditNote: (number, receipt) => `Кредитный счёт ${number} к квитанции ${receipt}`,
  delivery: 'Доставка',
  total: 'Итого',
  net: 'Без НДС',
  vat: (percent) => `В том числе НДС ${percent}%`,
  anyVat: 'В том числе НДС',
  refunded: 'Возврат',
  registryCode: 'Регистрационный код',
  vatNumber: 'Номер плательщика НДС',
  paid: 'Мы получили оплату и упаковываем ваши книги.',
  goesTo: (place) => `Куда: ${place}.`,
  arrives: (dates) => `Ожидаемая дата: ${dates}`,
  rights:
    'До отправки заказ можно отменить в приложении, а в течение 14 дней после получения там же можно отказаться от покупки.',
  tracking: (code) => `Код отслеживания: ${code}`,
  collect: (place, number) => `Заберите его здесь: ${place}. Номер заказа: ${number}.`,
  delivered: 'Приятного чтения!',
  withdrawUntil: (date) => `Последний день для отказа от покупки: ${date}`,
  cancelled: 'Мы вернём деньги тем же способом, каким вы платили.',
  withdrawn: (time) => `Вы отказались от этой покупки ${time}.`,
  sendBack: (address) =>
    `В течение 14 дней принесите книги в любой наш магазин или отправьте по адресу ${address}. Мы вернём деньги, когда получим их.`,
  refundStarted: (amount) => `Мы возвращаем ${amount} тем же способом, каким вы платили.`,
  refundDone: (amount) =>
    `Мы вернули ${amount}. Банку может понадобиться несколько дней, чтобы показать возврат.`,
  reasons: {
    sold_out: 'Оплата поступила после истечения срока заказа, и одна из книг уже закончилась.',
    order_closed: 'Оплата поступила после отмены заказа.',
    paid_twice: 'Этот заказ был оплачен дважды.',
    wrong_amount: 'Сумма платежа не совпала с суммой заказа.',
  },
};

export const wordings: Localised<Wording> = { et, en, ru };
