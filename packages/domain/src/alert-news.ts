import type { Alert, PushData } from './api/alerts';
import { inLocale, type Locale, type Localised } from './locales';
import { formatMoney } from './money';
import { orderHeadline } from './order-news';

export type AlertFacts = Omit<Alert, 'id' | 'book' | 'createdAt' | 'isRead'>;

/** How an alert is told: the same in a push, a banner and the inbox. */
export interface News {
  title: string;
  body: string;
  data: PushData;
}

interface Wording {
  discount(price: string): string;
  lowstock(copies: number): string;
  restock: string;
  offer(percent: number): string;
  order: string;
  several: string;
  more(count: number): string;
}

// Low stock is one to three copies, so Russian needs only two of its plural forms.
const wordings: Localised<Wording> = {
  en: {
    discount: (price) => `Price dropped to ${price}`,
    lowstock: (copies) => `Only ${copies} left`,
    restock: 'Back in stock',
    offer: (percent) => `New offer: ${percent}% off`,
    order: 'Order',
    several: 'News about your books',
    more: (count) => `and ${count} more`,
  },
  et: {
    discount: (price) => `Hind langes: nüüd ${price}`,
    lowstock: (copies) => `Alles ainult ${copies}`,
    restock: 'Jälle saadaval',
    offer: (percent) => `Uus pakkumine: ${percent}% soodsam`,
    order: 'Tellimus',
    several: 'Uudised sinu raamatute kohta',
    more: (count) => `ja veel ${count}`,
  },
  ru: {
    discount: (price) => `Цена снижена до ${price}`,
    lowstock: (copies) =>
      copies === 1 ? 'Остался последний экземпляр' : `Осталось всего ${copies} экземпляра`,
    restock: 'Снова в наличии',
    offer: (percent) => `Новая акция: скидка ${percent}%`,
    order: 'Заказ',
    several: 'Новости о ваших книгах',
    more: (count) => `и ещё ${count}`,
  },
};

const MOST_NAMED = 3;
/** Keeps a push well inside Expo's 4,096 bytes, however long a title is. */
const MOST_LETTERS = 120;

function clip(text: string): string {
  const letters = [...text];
  return letters.length > MOST_LETTERS ? `${letters.slice(0, MOST_LETTERS - 1).join('')}…` : text;
}

export function alertNews(alert: AlertFacts, locale: Locale): News {
  const words = wordings[locale];
  const { kind, orderEvent, orderNumber } = alert;
  const aboutBook = (title: string): News => ({
    title,
    body: clip(alert.bookTitle ?? ''),
    data: { kind, bookId: alert.bookId ?? undefined },
  });

  switch (kind) {
    case 'discount':
      return aboutBook(words.discount(formatMoney(alert.priceCents ?? 0, locale)));
    case 'lowstock':
      return aboutBook(words.lowstock(alert.stockQty ?? 1));
    case 'restock':
      return aboutBook(words.restock);
    case 'offer':
      return {
        title: words.offer(alert.percentOff ?? 0),
        body: clip(inLocale(alert.offerTitle ?? {}, locale)),
        data: { kind, offerId: alert.offerId ?? undefined },
      };
    case 'order':
      return {
        title: orderHeadline(orderEvent ?? 'paid', locale),
        body: `${words.order} ${orderNumber}`,
        data: { kind, orderId: alert.orderId ?? undefined },
      };
  }
}

/** Tells several alerts, given newest first, as one. Null for none. */
export function combinedNews(alerts: AlertFacts[], locale: Locale): News | null {
  const latestOfEach = new Map<string, News>();
  for (const alert of alerts) {
    const key = `${alert.kind} ${alert.bookId ?? alert.offerId ?? alert.orderId}`;
    if (!latestOfEach.has(key)) latestOfEach.set(key, alertNews(alert, locale));
  }

  const all = [...latestOfEach.values()];
  const [first] = all;
  if (!first) return null;
  if (all.length === 1) return first;
  if (first.data.bookId && all.every(({ data }) => data.bookId === first.data.bookId)) {
    return { ...first, title: all.map(({ title }) => title).join(' · ') };
  }

  const words = wordings[locale];
  const lines = all.slice(0, MOST_NAMED).map(({ title, body }) => `${body} – ${title}`);
  if (all.length > MOST_NAMED) lines.push(words.more(all.length - MOST_NAMED));
  return { title: words.several, body: lines.join('\n'), data: { kind: 'several' } };
}
