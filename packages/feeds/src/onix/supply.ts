import { withCode, type OnixElement } from './tags';
import { HOME_COUNTRY, OUTSIDE, territoryFit } from './territory';

export interface Market {
  /** The country whose price and supply are taken when a product has no price for Estonia. */
  country: string;
  now: Date;
  vatPercent: number;
  defaultCurrency?: string;
  defaultPriceType?: string;
}

export interface Supply {
  /** Whether the record prices the product at all, in any currency or country. */
  hasPrices: boolean;
  price: { amount: string; includesTax: boolean } | { missing: string };
  stockQty?: number;
  isWithdrawn: boolean;
}

/** Retail prices, the fixed and agency ones first. The other types are what we or others pay. */
const WITH_TAX = ['04', '42', '02'];
const WITHOUT_TAX = ['03', '41', '01'];
/** A promotion comes before the consumer price. Other qualifiers are for libraries, schools and clubs. */
const PUBLIC_QUALIFIERS = ['08', '05', '00'];

const PRICED_ELSEWHERE = 'its euro price is for other countries';
/** The markets to suggest for such a record, the nearest first. */
const EURO_MARKETS = ['FI', 'LV', 'LT', 'DE', 'AT', 'NL', 'FR', 'IE', 'IT', 'ES'];

const NOT_YET_OR_OUT = /^(?:09|1[0-2]|3[0-4]|NP|NY|TU|TP|RP|RU|UR)$/;
const GONE = /^(?:01|4[0-9]|5[0-2]|AB|OP|OI|OR|WS|RM)$/;

/** `20270105`, `20270105T1200` or either with a zone, as the first or the last moment that it covers. */
function momentOf(text: string, edge: 'first' | 'last'): number {
  const [, year, month, day, hour, minute, second = '00', zone = 'Z'] =
    /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(Z|[+-]\d{4})?)?/.exec(text) ?? [];
  const time = hour ? `${hour}:${minute}:${second}` : edge === 'first' ? '00:00:00' : '23:59:59';
  return Date.parse(`${year}-${month}-${day}T${time}${zone}`);
}

function validity(price: OnixElement): { from: number; until: number } {
  const dated = (role: string) =>
    withCode(price.all('PriceDate'), (date) => date.text('PriceDateRole'), role)[0]?.text('Date');
  const span = dated('24');
  const from = dated('14') ?? span?.slice(0, 8) ?? price.text('PriceEffectiveFrom');
  const until = dated('15') ?? span?.slice(8) ?? price.text('PriceEffectiveUntil');
  return { from: from ? momentOf(from, 'first') : 0, until: until ? momentOf(until, 'last') : Infinity };
}

function isOneCopyToKeep(price: OnixElement): boolean {
  const conditions = price.all('PriceCondition').map((condition) => condition.text('PriceConditionType'));
  return Number(price.text('MinimumOrderQuantity') ?? 1) <= 1 && conditions.every((type) => type === '00');
}

function choosePrice(everywhere: OnixElement[], here: OnixElement[], market: Market): Supply['price'] {
  const isInEuros = (price: OnixElement) =>
    (price.text('CurrencyCode') ?? market.defaultCurrency) === 'EUR' && price.text('PriceAmount');
  if (!everywhere.some(isInEuros)) return { missing: 'no price in euros' };

  const local = here.filter((price) => isInEuros(price) && territoryFit(price, market.country) !== OUTSIDE);
  if (local.length === 0) return { missing: PRICED_ELSEWHERE };

  const now = market.now.getTime();
  const ranked = local
    .filter(isOneCopyToKeep)
    .map((price) => ({
      ...validity(price),
      amount: price.text('PriceAmount') ?? '',
      fit: territoryFit(price, market.country),
      type: [...WITH_TAX, ...WITHOUT_TAX].indexOf(
        price.text('PriceType', 'PriceTypeCode') ?? market.defaultPriceType ?? '',
      ),
      qualifier: PUBLIC_QUALIFIERS.indexOf(price.text('PriceQualifier') ?? '00'),
    }))
    .filter(({ type, qualifier, from, until }) => type >= 0 && qualifier >= 0 && from <= now && now <= until)
    .map((price) => ({ ...price, includesTax: price.type < WITH_TAX.length }));
  type Ranked = (typeof ranked)[number];
  const order = (a: Ranked, b: Ranked) =>
    Number(b.includesTax) - Number(a.includesTax) ||
    b.fit - a.fit ||
    a.qualifier - b.qualifier ||
    a.type - b.type ||
    b.from - a.from;

  const [best] = ranked.sort(order);
  if (!best) return { missing: 'no retail price in euros that holds today' };
  const isDisputed = ranked.some(
    (other) => order(best, other) === 0 && !Object.is(Number(other.amount), Number(best.amount)),
  );
  return isDisputed ? { missing: 'several different euro prices hold at once' } : best;
}

function supplyIn(product: OnixElement, market: Market): Supply {
  const reaches = (element: OnixElement) => territoryFit(element, market.country) !== OUTSIDE;
  const supplies = [product, ...product.all('ProductSupply')];
  const details = supplies
    .filter((supply) => supply.all('Market').length === 0 || supply.all('Market').some(reaches))
    .flatMap((supply) => supply.all('SupplyDetail'))
    .filter(reaches);

  const prices = supplies
    .flatMap((supply) => supply.all('SupplyDetail'))
    .flatMap((detail) => detail.all('Price'));
  const codes = details.map((detail) => detail.text('ProductAvailability', 'AvailabilityCode') ?? '');
  const isUnavailable = (code: string) => NOT_YET_OR_OUT.test(code) || GONE.test(code);
  const counts = details
    .filter((_, index) => !isUnavailable(codes[index] ?? ''))
    .flatMap((detail) => detail.all('Stock'))
    .flatMap((stock) => stock.texts('OnHand'))
    .filter((count) => /^-?\d+$/.test(count));

  const isCounted = counts.length > 0 || (codes.length > 0 && codes.every(isUnavailable));
  return {
    hasPrices: prices.length > 0,
    price: choosePrice(
      prices,
      details.flatMap((detail) => detail.all('Price')),
      market,
    ),
    stockQty: isCounted ? counts.reduce((sum, count) => sum + Math.max(0, Number(count)), 0) : undefined,
    isWithdrawn: codes.length > 0 && codes.every((code) => GONE.test(code)),
  };
}

/** Another country's price is taken only when staff have named that market, and never over Estonia's own. */
export function readSupply(product: OnixElement, market: Market): Supply {
  const supplyFor = (country: string) => supplyIn(product, { ...market, country });
  const home = supplyFor(HOME_COUNTRY);
  if ('amount' in home.price || home.price.missing !== PRICED_ELSEWHERE) return home;

  const named = supplyFor(market.country);
  if ('amount' in named.price) return named;
  const suggested = EURO_MARKETS.find((country) => 'amount' in supplyFor(country).price);
  const mend = suggested ? `add --market ${suggested} to take it` : 'name one with --market';
  return { ...home, price: { missing: `${PRICED_ELSEWHERE}; ${mend}` } };
}
