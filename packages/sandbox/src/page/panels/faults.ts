import { html } from 'hono/html';
import { z } from 'zod';

import type { Fault } from '../../stand-ins/faults';
import { standInNames, type StandInName } from '../../stand-ins/registry';
import { button, type Panel } from '../panel';

const VENDORS: Record<StandInName, string> = {
  adyen: 'Adyen',
  appStore: 'App Store',
  expoPush: 'Expo Push',
  googleBooks: 'Google Books',
  googlePlay: 'Google Play',
  klevu: 'Klevu',
  omniva: 'Omniva',
  smtp: 'Mail',
  storage: 'Cloud Storage',
};

const STATES = {
  working: null,
  slow: { kind: 'slow', delayMs: 15_000 },
  down: { kind: 'down' },
  nonsense: { kind: 'nonsense' },
} satisfies Record<string, Fault | null>;

const stateNames = Object.keys(STATES) as (keyof typeof STATES)[];
const choice = z.object({ vendor: z.enum(standInNames), state: z.enum(stateNames) });

export const faultsPanel: Panel = {
  cards: [
    {
      title: 'Break a vendor',
      steps: ['The rest of the shop carries on, and waiting work is done once the vendor is back.'],
      render: ({ faults }) =>
        html`<ul class="rows">
          ${standInNames.map((vendor) => {
            const current = faults[vendor]?.kind ?? 'working';
            const states = stateNames.map((state) =>
              state === current ? html`<mark>${state}</mark>` : button('set-fault', state, { vendor, state }),
            );
            return html`<li><span class="grow">${VENDORS[vendor]}</span>${states}</li>`;
          })}
        </ul>`,
    },
  ],
  actions: {
    'set-fault'({ faults }, form) {
      const { vendor, state } = choice.parse(form);
      faults[vendor] = STATES[state];
      return `${VENDORS[vendor]}: ${state}.`;
    },
  },
};
