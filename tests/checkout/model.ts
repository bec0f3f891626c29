/** What the shop should do, written apart from the SQL and as plainly as possible. */

export interface ModelBook {
  id: string;
  isbn: string;
  counted: number;
  priceCents: number;
}

export interface Wanted {
  book: ModelBook;
  qty: number;
}

export interface ModelOrder {
  id: string;
  paymentUrl: string;
  customer: number;
  /** `qty` falls as copies are refunded. */
  lines: (Wanted & { unitCents: number })[];
  state: 'holding' | 'released' | 'paid' | 'shipped' | 'closed';
  wasPaid: boolean;
}

const HOLDS_A_DAY = 5;
const PLENTY = 10;

export const totalOf = (lines: Wanted[]) =>
  lines.reduce((sum, { book, qty }) => sum + qty * book.priceCents, 0);

export class Model {
  readonly orders: ModelOrder[] = [];

  constructor(readonly books: ModelBook[]) {}

  copiesIn(state: ModelOrder['state'], book: ModelBook, orders = this.orders) {
    const lines = orders.filter((order) => order.state === state).flatMap((order) => order.lines);
    return lines.reduce((sum, line) => sum + (line.book === book ? line.qty : 0), 0);
  }

  available(book: ModelBook, customer?: number) {
    const others = this.orders.filter((order) => order.customer !== customer);
    return book.counted - this.copiesIn('holding', book, others) - this.copiesIn('paid', book);
  }

  /** The code that a checkout must be refused with, if any. */
  refusal(customer: number, lines: Wanted[], expectedTotalCents: number) {
    const unpaid = this.orders.filter((order) => order.customer === customer && !order.wasPaid);
    const holdsOf = (book: ModelBook) =>
      unpaid.filter((order) => order.lines.some((line) => line.book === book)).length;
    const left = ({ book, qty }: Wanted) => this.available(book, customer) - qty;

    if (lines.some((line) => left(line) < 0)) return 'out_of_stock';
    if (totalOf(lines) !== expectedTotalCents) return 'price_changed';
    return lines.some((line) => left(line) < PLENTY && holdsOf(line.book) >= HOLDS_A_DAY)
      ? 'too_many_holds'
      : undefined;
  }

  place(customer: number, wanted: Wanted[], { id, paymentUrl }: { id: string; paymentUrl: string }) {
    for (const order of this.orders) if (order.customer === customer) this.release(order);
    const lines = wanted.map((line) => ({ ...line, unitCents: line.book.priceCents }));
    this.orders.push({ id, paymentUrl, customer, lines, state: 'holding', wasPaid: false });
  }

  release(order: ModelOrder) {
    if (order.state === 'holding') order.state = 'released';
  }

  /** A successful payment is reported. It may be a repeat, or a second payment. */
  authorise(order: ModelOrder) {
    const canFill = order.lines.every(({ book, qty }) => qty <= this.available(book));
    if (order.state === 'released' && !canFill) order.state = 'closed';
    if (order.state === 'released' || order.state === 'holding')
      Object.assign(order, { state: 'paid', wasPaid: true });
  }

  ship(order: ModelOrder) {
    order.state = 'shipped';
    for (const { book, qty } of order.lines) book.counted = Math.max(0, book.counted - qty);
  }

  refundCopy(order: ModelOrder, line: Wanted, restock: boolean) {
    line.qty -= 1;
    if (order.state === 'shipped' && restock) line.book.counted += 1;
    if (order.state === 'paid' && !restock && line.book.counted > this.copiesIn('paid', line.book))
      line.book.counted -= 1;
    if (order.lines.every(({ qty }) => qty === 0)) order.state = 'closed';
  }

  /** The money that the shop should be left with. */
  earned({ state, lines }: ModelOrder) {
    return state === 'paid' || state === 'shipped'
      ? lines.reduce((sum, line) => sum + line.qty * line.unitCents, 0)
      : 0;
  }
}
