import { readOrder } from '@bookstore/api/features/orders/details';
import { orderStatuses } from '@bookstore/domain/api/orders';
import { describeDestination } from '@bookstore/domain/destination';
import { toDecimal } from '@bookstore/domain/money';
import { type Parcel, readOrderName, readParcels, readTrackingCode } from '@bookstore/feeds/parcels';
import { advanceOrders, type Step } from '@bookstore/staff/orders/advance';
import { findOrder } from '@bookstore/staff/orders/find';
import { listOrders, type ListedOrder } from '@bookstore/staff/orders/list';
import { type Command, Option } from '@commander-js/extra-typings';

import { listCommand, staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { eachOf, limitOption } from '../terminal/arguments';
import { print, table, warn } from '../terminal/output';
import { encodingOption, readAs, reading } from '../terminal/reading';
import { addRefundCommands } from './refunds';

const HELP = `
Examples:
  bookstore orders
  bookstore orders ship 100001=CE123456789EE 100002
  bookstore orders ready --file parcels.xlsx
  bookstore orders refund 100001 --line 9789949000005=1 --restock
  bookstore orders settle 100001 --note "Bank transfer of 5 January"`;

function ordersTable(orders: ListedOrder[]): string {
  return table(orders, {
    Order: ({ number, status, isGift }) => [number, status, ...(isGift ? ['gift'] : [])].join('\n'),
    Books: ({ lines }) =>
      lines
        .filter((line) => line.qty > line.refundedQty)
        .map((line) => `${line.qty - line.refundedQty} × ${line.isbn} ${line.title}`)
        .join('\n'),
    Delivery: ({ delivery, email }) =>
      [
        `${delivery.method}: ${describeDestination(delivery)}`,
        [delivery.recipientName, delivery.recipientPhone ?? email, delivery.trackingCode]
          .filter(Boolean)
          .join(', '),
      ].join('\n'),
    Total: ({ totalCents }) => toDecimal(totalCents),
  });
}

function addListing(orders: Command): void {
  listCommand(orders, 'list what to pack, oldest first')
    .addOption(
      new Option('--status <status>', 'list other orders')
        .choices([...orderStatuses, 'withdrawn'] as const)
        .default('paid' as const),
    )
    .addOption(limitOption(500))
    .action(async (options) => {
      const listed = await withShop(options, ({ db }) => listOrders(db, options.status, options.limit));
      print(options, listed, ordersTable);
      if (listed.length === options.limit) warn('There may be more; raise --limit to see them.');
    });

  staffCommand(orders, 'show', 'show an order and its timeline')
    .argument('<order>', 'its number')
    .action(async (name, options) => {
      const order = await withShop(options, async ({ db }) => {
        const { id, email } = await findOrder(db, name);
        return { ...(await readOrder(db, id)), email };
      });
      const timeline = table(order.timeline, {
        When: ({ at }) => new Date(at),
        Step: ({ kind }) => kind,
        Amount: ({ refundId }) =>
          order.refunds.filter(({ id }) => id === refundId).map((refund) => toDecimal(refund.amountCents))[0],
      });
      print(options, order, () => `${ordersTable([order])}\n${timeline}`);
    });
}

function readParcel(text: string): Parcel {
  const [order = '', tracking] = text.split('=');
  return { order: readOrderName(order), tracking: tracking && readTrackingCode(tracking) };
}

function addStep(orders: Command, name: string, step: Step, summary: string): void {
  staffCommand(orders, name, summary)
    .argument('[orders...]', 'each as NUMBER or NUMBER=TRACKING_CODE', eachOf(readAs(readParcel)))
    .option('--file <file>', 'a table with the columns "order" and, if needed, "tracking"')
    .addOption(encodingOption())
    .action(async (named = [], options) => {
      const parcels = [...named, ...(options.file ? await readParcels(options.file, reading(options)) : [])];
      if (parcels.length === 0) throw new Error('Name at least one order, or give a --file that does.');
      const result = await withShop(options, ({ db }) => advanceOrders(db, parcels, step));
      print(options, result, ({ done }) => `Marked ${step}: ${done.length} of ${parcels.length}.`);
      if (result.refused.length > 0) throw new Error(result.refused.map(({ reason }) => reason).join('\n'));
    });
}

export function addOrderCommands(program: Command): void {
  const orders = program
    .command('orders')
    .description('pack, ship and refund orders')
    .addHelpText('afterAll', HELP);
  addListing(orders);
  addStep(orders, 'ship', 'shipped', 'mark orders as having left the warehouse');
  addStep(orders, 'ready', 'ready', 'mark orders as ready to collect');
  addStep(orders, 'deliver', 'delivered', 'mark orders as handed over');
  addRefundCommands(orders);
}
