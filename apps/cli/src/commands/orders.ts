import { readOrder } from '@bookstore/api/features/orders/details';
import { MAX_LINE_QTY } from '@bookstore/domain/api/cart';
import { orderStatuses } from '@bookstore/domain/api/orders';
import { describeDestination } from '@bookstore/domain/destination';
import { parseIsbn } from '@bookstore/domain/isbn';
import { toDecimal } from '@bookstore/domain/money';
import { advanceOrders, readParcels, type Step } from '@bookstore/staff/orders/advance';
import { findOrder } from '@bookstore/staff/orders/find';
import { listOrders, type ListedOrder } from '@bookstore/staff/orders/list';
import { pauseCheckout, resumeCheckout } from '@bookstore/staff/orders/pause';
import { dismissPaymentProblem, listPaymentProblems } from '@bookstore/staff/orders/problems';
import { refundOrder, retryRefunds } from '@bookstore/staff/orders/refund';
import { type Command, Option } from '@commander-js/extra-typings';

import { listCommand, staffCommand, withShop } from '../staff-command';
import { encodingOption, limitOption, wholeNumber } from '../terminal/arguments';
import { print, table } from '../terminal/output';
import { problemsTable } from './bookkeeping';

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
      if (listed.length === options.limit) console.error('There may be more; raise --limit to see them.');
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

function addStep(orders: Command, name: string, step: Step, summary: string): void {
  staffCommand(orders, name, summary)
    .argument('[orders...]', 'order numbers, each with its tracking code if it has one: 100001=CE123456789EE')
    .option('--file <file>', 'a table with the columns "order" and, if needed, "tracking"')
    .addOption(encodingOption())
    .action(async (names, options) => {
      const parcels = [
        ...names.map((text) => text.split('=')).map(([order = '', tracking]) => ({ order, tracking })),
        ...(options.file ? await readParcels(options.file, options.encoding) : []),
      ];
      if (parcels.length === 0) throw new Error('Name at least one order, or give --file.');
      const result = await withShop(options, ({ db }) => advanceOrders(db, parcels, step));
      print(options, result, ({ done }) => `Marked ${step}: ${done.length} of ${parcels.length}.`);
      if (result.refused.length > 0) throw new Error(result.refused.map(({ reason }) => reason).join('\n'));
    });
}

function parseLine(text: string): { isbn: string; qty?: number } {
  const [isbn = '', qty] = text.split('=');
  return {
    isbn: parseIsbn(isbn) ?? isbn,
    qty: qty === undefined ? undefined : wholeNumber(1, MAX_LINE_QTY)(qty),
  };
}

function addRefunds(orders: Command): void {
  staffCommand(orders, 'refund', 'refund a whole order, or some of its copies, or its delivery fee')
    .argument('<order>', 'its number')
    .option('--line <books...>', 'only these books, each as ISBN or ISBN=QTY')
    .option('--delivery', 'the delivery fee, alone or with --line')
    .option('--restock', 'put the copies back on sale')
    .option('--no-restock', 'write the copies off')
    .action(async (name, options) => {
      const isWhole = !options.line && !options.delivery;
      if (options.restock === undefined && (isWhole || options.line)) {
        throw new Error('Say what becomes of the copies: --restock or --no-restock.');
      }
      const request = {
        lines: isWhole ? null : (options.line ?? []).map(parseLine),
        restock: options.restock ?? false,
        withDelivery: options.delivery ?? isWhole,
      };
      const refund = await withShop(options, ({ db }) => refundOrder(db, name, request));
      print(
        options,
        refund,
        () =>
          `Credit note ${refund.creditNoteNumber}: ${toDecimal(refund.amountCents)} goes back through Adyen.`,
      );
    });

  staffCommand(
    orders,
    'problems',
    'list failed refunds, chargebacks and payments that we do not know',
  ).action(async (options) =>
    print(options, await withShop(options, ({ db }) => listPaymentProblems(db)), problemsTable),
  );

  staffCommand(orders, 'retry', 'send an order’s failed refunds again')
    .argument('<order>', 'its number')
    .action(async (name, options) => {
      const retried = await withShop(options, ({ db }) => retryRefunds(db, name));
      print(options, { retried }, () => `Refunds to be sent again: ${retried}.`);
    });

  staffCommand(orders, 'dismiss', 'take a problem that has been dealt with off the list')
    .argument('<reference>', 'Adyen’s reference, as the list shows it')
    .action(async (reference, options) => {
      await withShop(options, ({ db }) => dismissPaymentProblem(db, reference));
      print(options, { dismissed: reference }, () => `Dismissed ${reference}.`);
    });
}

function addPause(checkout: Command): void {
  staffCommand(checkout, 'pause', 'take no new orders, with a notice in the cart')
    .option('--et <notice>', 'the notice in Estonian')
    .option('--en <notice>', 'the notice in English')
    .option('--ru <notice>', 'the notice in Russian')
    .action(async ({ et, en, ru, ...options }) => {
      await withShop(options, ({ db }) => pauseCheckout(db, { et, en, ru }));
      print(options, { isPaused: true }, () => 'Checkout is paused. Payment pages that are open still work.');
    });

  staffCommand(checkout, 'resume', 'take orders again').action(async (options) => {
    await withShop(options, ({ db }) => resumeCheckout(db));
    print(options, { isPaused: false }, () => 'Checkout is open.');
  });
}

export function addOrderCommands(program: Command): void {
  const orders = program.command('orders').description('pack, ship and refund orders');
  addListing(orders);
  addStep(orders, 'ship', 'shipped', 'mark orders as having left the warehouse');
  addStep(orders, 'ready', 'ready', 'mark orders as ready to collect');
  addStep(orders, 'deliver', 'delivered', 'mark orders as handed over');
  addRefunds(orders);
  addPause(program.command('checkout').description('pause and resume ordering'));
}
