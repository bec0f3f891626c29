import { z } from 'zod';

import { getConfig } from '@/api/config';
import { currentI18n } from '@/i18n/use-i18n';

import type { Billing, StoreReceipt } from './billing-contract';

// A browser has no app store. A demo shop's settings name a stand-in for one, and any other shop sells nothing here.
const storeUrl = (): string | undefined => getConfig().storeUrl;
const APPROVAL_POLL_MS = 2000;
const unfinishedSchema = z.array(z.object({ id: z.string(), receipt: z.string() }));

let isAwaitingApproval = false;

async function unfinished(): Promise<StoreReceipt[]> {
  const purchases = unfinishedSchema.parse(await (await fetch(`${storeUrl()}/unfinished`)).json());
  return purchases.map(({ id, receipt }) => ({
    store: 'app_store',
    receipt,
    finish: async () => void (await fetch(`${storeUrl()}/unfinished/${id}`, { method: 'DELETE' })),
  }));
}

/** Gives the sheet's answer. Escape gives an empty one. */
function showSheet(query: Record<string, string>): Promise<string> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const frame = dialog.appendChild(document.createElement('iframe'));
  const fill =
    'width: 100%; height: 100%; max-width: none; max-height: none; margin: 0; padding: 0; border: 0';
  dialog.style.cssText = `${fill}; background: none; overflow: hidden`;
  frame.style.cssText = `${fill}; color-scheme: light`;
  frame.title = currentI18n().t('billing.storeSheet');
  frame.src = `${storeUrl()}/sheet?${new URLSearchParams(query)}`;

  const hear = ({ source, data }: MessageEvent<string>): void => {
    if (source === frame.contentWindow) dialog.close(data);
  };
  window.addEventListener('message', hear);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      window.removeEventListener('message', hear);
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const billing: Billing = {
  isAvailable: () => storeUrl() !== undefined,
  fetchPrices: null,
  unfinished,

  async purchase({ id, productId }, label) {
    const choice = await showSheet({
      ...label,
      productId,
      appAccountToken: id,
      locale: currentI18n().locale,
    });
    isAwaitingApproval ||= choice === 'defer';
    if (choice === 'defer') return 'pending';
    return (choice === 'buy' && (await unfinished()).at(-1)) || 'cancelled';
  },

  listen(listener) {
    const lookAgain = async (): Promise<void> => {
      for (const receipt of await unfinished().catch(() => [])) {
        isAwaitingApproval = false;
        listener(receipt);
      }
    };
    const timer = setInterval(() => isAwaitingApproval && void lookAgain(), APPROVAL_POLL_MS);
    return () => clearInterval(timer);
  },
};
