import type { Locale, Localised } from './locales';

/** The steps of an order that its customer hears about, by push and by e-mail. */
export const orderNewsKinds = [
  'paid',
  'shipped',
  'ready',
  'delivered',
  'cancelled',
  'withdrawn',
  'refund_started',
  'refund_done',
] as const;

export type OrderNewsKind = (typeof orderNewsKinds)[number];

const headlines: Record<OrderNewsKind, Localised> = {
  paid: { et: 'Täname tellimuse eest', en: 'Thank you for your order', ru: 'Спасибо за заказ' },
  shipped: { et: 'Sinu tellimus on teel', en: 'Your order is on its way', ru: 'Ваш заказ в пути' },
  ready: {
    et: 'Sinu tellimus ootab sind',
    en: 'Your order is ready to collect',
    ru: 'Ваш заказ можно забрать',
  },
  delivered: { et: 'Sinu tellimus on kohal', en: 'Your order has arrived', ru: 'Ваш заказ доставлен' },
  cancelled: { et: 'Sinu tellimus on tühistatud', en: 'Your order is cancelled', ru: 'Ваш заказ отменён' },
  withdrawn: {
    et: 'Saime sinu taganemisavalduse kätte',
    en: 'We have received your withdrawal',
    ru: 'Мы получили ваш отказ от покупки',
  },
  refund_started: {
    et: 'Tagastame sinu raha',
    en: 'Your refund is on its way',
    ru: 'Мы возвращаем вам деньги',
  },
  refund_done: { et: 'Raha on tagastatud', en: 'Your refund has been paid', ru: 'Деньги возвращены' },
};

export function orderHeadline(kind: OrderNewsKind, locale: Locale): string {
  return headlines[kind][locale];
}
