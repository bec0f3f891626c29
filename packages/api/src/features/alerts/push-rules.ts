import type { Settings } from '../../settings';

export interface PushRules {
  /** By Estonian clocks. Only customers who allow it get a push in between. */
  quietHours: { from: string; until: string } | null;
  /** How long a push waits for more alerts, since an editor's changes often come one by one. */
  settleSeconds: number;
  /** Spreads a campaign out, so that its readers do not all open the app at once. Order pushes are exempt. */
  mostAMinute: number;
  receiptSeconds: number;
}

const LIVE: PushRules = {
  quietHours: { from: '22:00', until: '08:00' },
  settleSeconds: 60,
  mostAMinute: 3000,
  receiptSeconds: 15 * 60,
};

export function pushRulesFor({ SANDBOX }: Pick<Settings, 'SANDBOX'>): PushRules {
  return SANDBOX ? { ...LIVE, quietHours: null, settleSeconds: 0, receiptSeconds: 0 } : LIVE;
}
