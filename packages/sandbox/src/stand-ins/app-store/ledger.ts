import { randomInt, randomUUID } from 'node:crypto';

import type { StandInContext } from '../stand-in';
import { type Authority, signAs } from './authority';

export const BUNDLE_ID = 'ee.bookstore.sandbox';

interface Order {
  productId: string;
  appAccountToken?: string;
  /** A tester's free purchase. The others pose as paid ones. */
  isTest?: boolean;
  /** Waits for `approve`, as a child's purchase does. */
  needsApproval?: boolean;
  /** The browser that keeps hearing of the purchase until it finishes it. */
  device?: string;
  title?: string;
}

export interface Transaction extends Order {
  transactionId: string;
  purchaseDate: number;
  revocationDate?: number;
}

export interface Ledger {
  transactions: Transaction[];
  /** The notifications that the shop did not accept, oldest first. */
  undelivered: { sentAt: number; signedPayload: string }[];
  /** Set to false to lose notifications on the way. */
  delivery: { isOn: boolean };
  buy(order: Order): Promise<{ transactionId: string; receipt: string }>;
  approve(transactionId: string): Promise<void>;
  refund(transactionId: string): Promise<void>;
  reverseRefund(transactionId: string): Promise<void>;
  finish(transactionId: string): void;
  receiptOf(transaction: Transaction): Promise<string>;
}

function ourApp({ isTest }: Transaction): object {
  return { bundleId: BUNDLE_ID, environment: isTest ? 'Sandbox' : 'Production' };
}

export async function openLedger(context: StandInContext, authority: Authority): Promise<Ledger> {
  const saved = await context.saved('ledger', (): Pick<Ledger, 'transactions' | 'undelivered'> => ({
    transactions: [],
    undelivered: [],
  }));
  const { transactions, undelivered } = saved.value;
  const delivery = { isOn: true };

  function receiptOf(transaction: Transaction): Promise<string> {
    const { transactionId, productId, appAccountToken, purchaseDate, revocationDate } = transaction;
    return signAs(authority, {
      ...ourApp(transaction),
      ...{ transactionId, originalTransactionId: transactionId, productId, appAccountToken },
      ...{ purchaseDate, revocationDate, quantity: 1, type: 'Consumable', inAppOwnershipType: 'PURCHASED' },
    });
  }

  async function notify(notificationType: string, transaction: Transaction): Promise<void> {
    const signedPayload = await signAs(authority, {
      notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      data: { ...ourApp(transaction), signedTransactionInfo: await receiptOf(transaction) },
    });
    const request = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ signedPayload }),
    };
    const isAccepted =
      delivery.isOn &&
      (await fetch(`${context.apiUrl}/webhooks/app-store`, request).then(
        (response) => response.ok,
        () => false,
      ));
    if (!isAccepted) undelivered.push({ sentAt: Date.now(), signedPayload });
    saved.save();
  }

  function change(transactionId: string, changes: Partial<Transaction>): Transaction {
    const transaction = transactions.find((known) => known.transactionId === transactionId);
    if (!transaction) throw new Error(`The App Store stand-in has no transaction ${transactionId}.`);
    Object.assign(transaction, changes);
    saved.save();
    return transaction;
  }

  return {
    transactions,
    undelivered,
    delivery,
    receiptOf,
    async buy(order) {
      const transactionId = `20000${randomInt(1e10, 1e11)}`;
      const transaction = { ...order, transactionId, purchaseDate: Date.now() };
      transactions.push(transaction);
      saved.save();
      const receipt = await receiptOf(transaction);
      if (!order.needsApproval) await notify('ONE_TIME_CHARGE', transaction);
      return { transactionId, receipt };
    },
    approve: (id) =>
      notify('ONE_TIME_CHARGE', change(id, { needsApproval: false, purchaseDate: Date.now() })),
    refund: (id) => notify('REFUND', change(id, { revocationDate: Date.now() })),
    reverseRefund: (id) => notify('REFUND_REVERSED', change(id, { revocationDate: undefined })),
    finish: (id) => void change(id, { device: undefined }),
  };
}
