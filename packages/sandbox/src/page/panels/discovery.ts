import { html } from 'hono/html';

import { appLink, type Panel } from '../panel';

export const discoveryPanel: Panel = {
  cards: [
    {
      check: 1,
      title: 'Shake for deals',
      steps: [
        html`Open ${appLink('/', 'Home')} as a guest.`,
        'Press “Shake the phone”, above the phone.',
        'Ten discounted books appear, each with its old and new price. Shake again for ten others.',
      ],
    },
    {
      check: 11,
      title: 'Stores without location',
      steps: [
        html`Open ${appLink('/stores', 'Stores')}, and block the browser’s request for your location.`,
        'The list is sorted by name, and the map still shows.',
      ],
    },
  ],
};
